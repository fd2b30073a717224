import {
  editDose,
  occurrenceToOffer,
  recentDoses,
  recordOccurrence,
  recordOneOff,
  sitesLastUsed,
} from '../src';
import { doseInput } from './support/drafts';
import { day, local, World } from './support/world';
import { inEveryZone } from './support/zones';

const taking = (world: World, moment: string) =>
  recordOccurrence(world.occurrence(moment), doseInput());

inEveryZone(() => {
  test("Monday's dose recorded on Sunday shows as taken and has no reminder", () => {
    const world = new World('01-12 07:00');
    world.addSchedule({ pattern: 'weekly', startDate: day('01-18') });
    world.at('01-17 19:00').take('01-18 08:00');
    expect(world.rows('01-18')).toEqual(['08:00 taken']);
    expect([world.next(), world.reminders()[0]]).toEqual(['01-25 08:00', '01-25 08:00']);
  });

  test.each([
    ['01-04 07:05', null],
    ['01-04 07:05:00.001', 'futureTime'],
    ['01-05 07:00', 'futureTime'],
    ['2026-01-04 07:00', null],
    ['2026-01-04 06:59:59.999', 'tooLongAgo'],
  ])("at 07:00 on the treatment's first day, a dose at %s gets %s", (moment, code) => {
    const world = new World().at('01-04 07:00');
    const input = doseInput({ at: local(moment) });
    expect(world.refusal(recordOneOff(world.treatmentId, input))).toBe(code);
  });
});

describe('an occurrence', () => {
  test('tapped twice among saves that did not wait gives one entry', () => {
    const world = new World();
    world.addSupply(100);
    world.addSchedule();
    world.addSchedule();
    const [first, second] = world.agenda().occurrences.map((o) => recordOccurrence(o, doseInput()));
    const codes = [first, first, second].map((command) => world.refusal(command));
    expect(codes).toEqual([null, 'alreadyLogged', null]);
    const restarted = world.copy();
    expect([restarted.records.doses.length, restarted.stock()]).toEqual([2, 98]);
  });

  test('owns the dose whatever the time, which defaults to the instant of saving', () => {
    const world = new World();
    world.addSchedule({ times: ['08:00', '20:00'] });
    const id = world.at('01-04 20:01:30').take('01-04 08:00');
    expect(world.rows()).toEqual(['08:00 taken', '20:00 due']);
    expect(world.dose(id).takenAt).toBe(local('01-04 20:01:30').toISOString());
  });

  test("can be recorded early if it is today's or the schedule's next", () => {
    const world = new World();
    world.addSchedule({ times: ['08:00', '20:00'] });
    const moments = ['01-06 08:00', '01-05 20:00', '01-05 08:00', '01-04 20:00'];
    const codes = moments.map((moment) => world.refusal(taking(world, moment)));
    expect(codes).toEqual(['tooEarly', 'tooEarly', null, null]);
  });

  test('that was skipped and is then taken keeps its one entry', () => {
    const world = new World();
    world.addSupply(10);
    world.addSchedule();
    const id = world.at('01-04 09:00').skip('01-04 08:00');
    expect([world.dose(id).takenAt, world.stock()]).toEqual([null, 10]);
    const skipAgain = doseInput({ status: 'skipped' });
    expect(world.refusal(recordOccurrence(world.occurrence('01-04 08:00'), skipAgain))).toBe(
      'alreadyLogged',
    );
    world.at('01-04 10:00').take('01-04 08:00');
    const takenAt = local('01-04 10:00').toISOString();
    expect(world.records.doses).toMatchObject([{ id, status: 'taken', takenAt }]);
    expect(world.stock()).toBe(9);
  });

  test('that an edit removed while its sheet was open is refused', () => {
    const world = new World();
    const id = world.addSchedule();
    const save = taking(world, '01-04 08:00');
    world.editSchedule(id, { times: ['09:00'] });
    expect(world.refusal(save)).toBe('notScheduled');
  });
});

describe('a dose', () => {
  test.each([
    [0, false],
    [-1, false],
    [NaN, false],
    [100_000.01, false],
    [0.001, true],
    [100_000, true],
  ])('of %d is accepted: %s', (amount, ok) => {
    const world = new World();
    const outcome = world.attempt(recordOneOff(world.treatmentId, doseInput({ amount })));
    expect(outcome).toMatchObject(ok ? { ok } : { ok, field: 'amount' });
  });

  test('keeps its instant, unchecked, through an edit that leaves the time alone', () => {
    const world = new World('01-04 10:00:45');
    const id = world.takeOneOff();
    const before = world.dose(id);
    world.at('01-03 10:00').editDose(id, { note: 'The clock was wrong' });
    expect(world.dose(id).takenAt).toBe(before.takenAt);
    expect(world.dose(id).updatedAt > before.updatedAt).toBe(true);
  });

  test('that is a one-off keeps its date when edited to skipped', () => {
    const world = new World();
    const id = world.takeOneOff();
    world.at('01-09 10:00').editDose(id, { status: 'skipped' });
    expect(world.agenda('01-04').otherDoses).toMatchObject([{ id, takenAt: null }]);
  });

  test('that is a one-off takes its stock along to another treatment', () => {
    const world = new World();
    const first = world.addSupply(10);
    const id = world.takeOneOff();
    const from = world.treatmentId;
    world.treatmentId = world.addTreatment();
    const second = world.addSupply(10, { perDoseUse: 2 });
    world.editDose(id, { treatmentId: world.treatmentId });
    expect([world.stock(first), world.stock(second)]).toEqual([10, 8]);
    expect(recentDoses(world.records, from, 5)).toEqual([]);
  });

  test('that is scheduled cannot change treatment', () => {
    const world = new World();
    world.addSchedule();
    const id = world.take('01-04 08:00');
    const moved = editDose(id, { ...doseInput(), treatmentId: world.addTreatment() });
    expect(world.attempt(moved)).toMatchObject({ ok: false, field: 'treatmentId' });
  });

  test('sorts by time, and by creation within the same time', () => {
    const world = new World();
    const at = local('01-04 06:00');
    const [first, second] = [world.takeOneOff({ at }), world.takeOneOff({ at })];
    const oldest = world.takeOneOff();
    world.editDose(first, { note: 'Edited' });
    world.editDose(oldest, { at: local('01-03 06:00') });
    expect(world.records.doses.map(({ id }) => id)).toEqual([oldest, first, second]);
  });
});

test('a one-off dose is offered an unrecorded occurrence of Today or tomorrow, never given it', () => {
  const world = new World();
  world.addSchedule({ pattern: 'weekly', startDate: day('01-06') });
  const offered = (moment: string) =>
    occurrenceToOffer(world.records, world.history.treatment, local(moment), local(moment))?.date;
  const moments = ['01-04 20:00', '01-05 20:00', '01-06 20:00', '01-08 20:00'];
  expect(moments.map(offered)).toEqual(Array(4).fill(day('01-06')));
  world.at('01-06 08:00').takeOneOff();
  expect(world.unrecorded()).toEqual(['08:00']);
});

test('each injection site knows when it was last used, by any treatment', () => {
  const world = new World();
  world.takeOneOff({ site: 'Left thigh' });
  world.treatmentId = world.addTreatment();
  world.at('01-05 08:00').takeOneOff({ site: ' left THIGH ' });
  world.editDose(world.takeOneOff({ site: 'Abdomen' }), { status: 'skipped' });
  expect(sitesLastUsed(world.records, 'injection')).toEqual([
    { site: 'left THIGH', at: local('01-05 08:00').toISOString() },
  ]);
});
