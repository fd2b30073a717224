import * as fc from 'fast-check';

import * as domain from './domain';
import { doseInput, scheduleDraft, supplyDraft, treatmentDraft } from './drafts';
import { World } from './world';
import { ZONES } from './zones';

/** Raise it for a long search: FUZZ_RUNS=3000 FUZZ_SEED=7 npx jest properties */
const runs = Number(process.env.FUZZ_RUNS ?? 0);
export const fuzzing = (quickRuns: number) => ({
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: runs || quickRuns,
});

/** A long search has longer histories too. */
export const longest = (quickLength: number) => (runs ? 2 * quickLength : quickLength);

const HOURS = ['00:00', '02:30', '08:00', '09:00', '14:00', '20:00', '21:00'];

/** Every choice that any action makes. Each uses those that it needs. */
const choices = {
  pick: fc.nat(99),
  days: fc.constantFrom(0, 0, 0, 1, 1, -1, 2, -3),
  hours: fc.constantFrom(1, 3, 7, 20, 30),
  amount: fc.constantFrom(1, 1, 2, 0.3),
  flag: fc.boolean(),
  times: fc.subarray(HOURS, { minLength: 1, maxLength: 3 }),
  pattern: fc.constantFrom(
    'daily',
    'daily',
    'daily',
    'everyNDays',
    'everyNDays',
    'weekly',
    'weekdays',
    'monthly',
    'cycle',
  ),
};

const oneOf = (list, { pick }) => list[pick % list.length];
const dayOf = (world: World, { days }) => domain.shiftDate(world.today, days);
const ago = (world: World, { hours }) => new Date(world.now.getTime() - hours * domain.HOUR_MS);
const regimen = (world: World, c) => ({
  pattern: c.pattern,
  intervalDays: 2,
  intervalMonths: 1,
  cycle: { onDays: 2, offDays: 1 },
  weekdays: [c.pick % 7, 3],
  startDate: dayOf(world, c),
});

function record(world: World, c, status) {
  const open = world.agenda(dayOf(world, c)).occurrences.filter((o) => o.dose?.status !== 'taken');
  const occurrence = oneOf(open, c);
  return occurrence && domain.recordOccurrence(occurrence, doseInput({ status, amount: c.amount }));
}

/** An action on one of a collection's records, if it has any. */
const on = (collection, act) => (world: World, c) => {
  const item = oneOf(world.records[collection], c);
  return item && act(item, c, world);
};
const answers = ({ flag, pick }) => ({ endEarlier: flag, goOn: pick % 2 === 0 });
const editing = (fields) =>
  on('schedules', ({ id }, c, world) => ({ id, draft: world.draftOf(id, fields(world, c)) }));

/** What each action on the schedule form hands in. */
const SCHEDULE_FORMS = {
  addSchedule: (world, c) => ({
    id: null,
    draft: scheduleDraft(world.treatmentId, { ...regimen(world, c), times: c.times }),
  }),
  editTimes: editing((_world, { times }) => ({ times })),
  editPattern: editing(regimen),
  editStart: editing((world, { pick }) => ({ startDate: dayOf(world, { days: (pick % 9) - 2 }) })),
  editEndDate: editing((world, c) => ({ endDate: c.flag ? dayOf(world, c) : null })),
  stepUp: editing((_world, { amount, times }) => ({
    amount,
    amountAt: { [times[1] ?? '20:00']: 3 },
  })),
  addStep: editing((world, { amount, pick, times }) => ({
    steps: [
      { from: domain.shiftDate(world.today, 1 + (pick % 4)), amount, amountAt: { [times[0]]: 2 } },
    ],
  })),
};

/** The schedule that an action would save, with the answers that it would give. */
export function scheduleFormOf(world: World, action) {
  const form = SCHEDULE_FORMS[action.kind]?.(world, action);
  return form && { ...form, answers: answers(action) };
}

function saveSchedule(world: World, action) {
  const form = scheduleFormOf(world, action);
  return form && domain.saveSchedule(form.id, form.draft, form.answers);
}

const editDose = (fields) =>
  on('doses', (dose, c, world) =>
    domain.editDose(dose.id, {
      ...dose,
      at: undefined,
      despiteCount: c.flag,
      ...fields(c, dose, world),
    }),
  );

/** Each gives the command to run, or nothing if it only moves the clock or does not apply. */
const ACTIONS = {
  take: (world, c) => record(world, c, 'taken'),
  skip: (world, c) => record(world, c, 'skipped'),
  takeEarlyOrLate: (world, c) => {
    const next = domain.nextOnAgenda(world.records, domain.shiftDate(world.today, 1));
    const occurrence = c.flag ? next : domain.earlierOccurrences(world.records, world.now)[0];
    return occurrence && domain.recordOccurrence(occurrence, doseInput());
  },
  recordAll: (world, c) =>
    domain.recordMany(
      world
        .agenda(dayOf(world, c))
        .occurrences.map((one) => domain.asScheduled(one, c.pick % 4 ? 'taken' : 'skipped')),
    ),
  assignOneOff: on('doses', (dose, c, world) => {
    const occurrence = oneOf(world.agenda(dayOf(world, c)).occurrences, c);
    return occurrence && domain.assignDose(dose.id, occurrence);
  }),
  takeOneOff: (world, c) =>
    domain.recordOneOff(world.treatmentId, doseInput({ at: ago(world, c), despiteCount: c.flag })),
  editAmount: editDose(({ amount }) => ({ amount })),
  editStatus: editDose((_c, { status }) => ({ status: status === 'taken' ? 'skipped' : 'taken' })),
  editTime: editDose((c, _dose, world) => ({ at: ago(world, c) })),
  deleteDose: on('doses', ({ id }, c) => domain.deleteDose(id, { despiteCount: c.flag })),
  undo: (world, c) => oneOf(undosOf(world), c),
  pause: (world, c) =>
    (c.flag ? domain.archiveTreatment : domain.pauseTreatment)(world.treatmentId),
  resume: (world, c) =>
    (c.flag ? domain.restoreTreatment : domain.resumeTreatment)(world.treatmentId),
  editNotes: (world, { pick }) =>
    domain.editTreatment(world.treatmentId, treatmentDraft({ notes: `Note ${pick}` })),
  deleteTreatment: (world) => domain.deleteTreatment(world.treatmentId),
  addSchedule: saveSchedule,
  editTimes: saveSchedule,
  editPattern: saveSchedule,
  editStart: saveSchedule,
  editEndDate: saveSchedule,
  stepUp: saveSchedule,
  addStep: saveSchedule,
  countFromDose: on('treatments', (_treatment, c, world) => {
    const move = oneOf(domain.movesOnOffer(world.history, world.today), c);
    return move && domain.countFromDose(move.dose.id);
  }),
  endSchedule: on('schedules', ({ id }) => domain.endSchedule(id)),
  deleteSchedule: on('schedules', ({ id }, c) => domain.deleteSchedule(id, { runOn: c.flag })),
  restock: on('supplies', ({ id }, c) =>
    domain.restockSupply(id, c.amount, { coversShortfall: c.flag }),
  ),
  openNewOne: on('supplies', ({ id }, c, world) =>
    domain.openNewOne(id, { quantity: c.hours, openedOn: world.today, spareId: null }),
  ),
  count: on('supplies', ({ id }, c) => domain.countSupply(id, c.hours - 1)),
  editRate: on('supplies', (supply, c) =>
    domain.editSupply(supply.id, { ...supply, perDoseUse: c.amount }),
  ),
  addSupply: (world, c) => domain.addSupply(world.treatmentId, supplyDraft(), c.hours),
  deleteSupply: on('supplies', ({ id }) => domain.deleteSupply(id)),
  wait: (world, { hours }) => {
    world.now = new Date(world.now.getTime() + hours * domain.HOUR_MS);
  },
  travel: (_world, c) => setZone(oneOf(ZONES, c)),
};

export type Kind = keyof typeof ACTIONS;
export const KINDS = Object.keys(ACTIONS) as Kind[];
export interface Action {
  kind: Kind;
}

const WEIGHTS: Partial<Record<Kind, number>> = {
  take: 9,
  takeEarlyOrLate: 2,
  editTimes: 4,
  wait: 3,
  resume: 2,
  addSchedule: 2,
  undo: 2,
  countFromDose: 2,
  deleteDose: 2,
  // It leaves one device nothing to act on, so only the topics of several have it.
  deleteTreatment: 0,
};

export function actions(maxLength: number, without: Kind[] = []) {
  const kinds = KINDS.filter((kind) => !without.includes(kind)).flatMap((kind) =>
    Array(WEIGHTS[kind] ?? 1).fill(kind),
  );
  const action = fc.record({ kind: fc.constantFrom(...kinds), ...choices });
  return fc.array<Action>(action, { maxLength: longest(maxLength), size: 'max' });
}

const undos = new WeakMap<World, domain.Command[]>();
const undosOf = (world: World) => undos.get(world) ?? [];

/** Returns the outcome if something was saved. */
export function perform(world: World, action: Action) {
  const command = ACTIONS[action.kind](world, action);
  const outcome = command ? world.attempt(command) : null;
  if (!outcome?.ok) return null;
  if (outcome.undo) undos.set(world, [outcome.undo, ...undosOf(world)].slice(0, 2));
  return outcome;
}

/** Two doses a day from a vial, with needles, a day before New York's clocks change. */
export function startingWorld(stock = 4, schedule: Partial<domain.ScheduleDraft> = {}) {
  setZone('America/New_York');
  const world = new World('03-01 07:00');
  world.addSupply(stock);
  world.addSupply(stock, { perDoseUse: 0.25, perAmount: { amount: 1, unit: 'mg' } });
  world.at('03-13 07:00').addSchedule({ times: ['08:00', '20:00'], ...schedule });
  return world;
}
