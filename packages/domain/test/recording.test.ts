import {
  clockOf,
  countSupply,
  editDose,
  instantOnClock,
  isFromElsewhere,
  recentDoses,
  recordOccurrence,
  recordOneOff,
  sitesLastUsed,
} from './support/domain';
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

describe('the 20:00 dose, skipped at 09:00 with a reason, and 25 counted at 12:00', () => {
  function skipped() {
    const world = new World();
    const supply = world.addSupply(30);
    world.addSchedule({ times: ['20:00'] });
    const reason = { status: 'skipped', note: 'Feeling sick', site: 'Abdomen' } as const;
    const id = world.at('01-04 09:00').take('01-04 20:00', reason);
    world.at('01-04 12:00').run(countSupply(supply, 25));
    return { world: world.at('01-04 20:05'), id };
  }

  test('has its reason and no site', () => {
    const { world, id } = skipped();
    expect(world.dose(id)).toMatchObject({ note: 'Feeling sick', site: null });
  });

  test.each([
    ['its row', (world) => world.take('01-04 20:00')],
    ['its form', (world, id) => world.editDose(id, { status: 'taken' })],
  ])('is taken at 20:05 from %s, and drawn, without the reason', (_route, take) => {
    const { world, id } = skipped();
    take(world, id);
    const takenAt = local('01-04 20:05').toISOString();
    expect([world.records.doses, world.stock()]).toMatchObject([[{ id, takenAt, note: '' }], 24]);
  });

  test('is the skip that it was when taking it is undone', () => {
    const { world, id } = skipped();
    const { at, note, status } = world.dose(id);
    world.run(world.run(taking(world, '01-04 20:00')).undo);
    expect([world.dose(id), world.stock()]).toMatchObject([{ at, note, status }, 25]);
  });
});

test("taking a skipped dose checks its time, even if that is the skip's own", () => {
  const world = new World();
  world.addSchedule({ startDate: '2025-01-01' });
  world.skip('2025-01-01 08:00');
  const input = doseInput({ at: local('2025-01-01 08:00') });
  const take = recordOccurrence(world.occurrence('2025-01-01 08:00'), input);
  expect(world.refusal(take)).toBe('tooLongAgo');
});

test('undoing a recording reopens its occurrence and returns its stock', () => {
  const world = new World();
  world.addSupply(10);
  world.addSchedule();
  const { undo } = world.run(taking(world, '01-04 08:00'));
  world.takeOneOff();
  world.run(undo);
  expect([world.unrecorded(), world.stock()]).toEqual([['08:00'], 9]);
});

describe('an entry made at 21:05 in New York', () => {
  function readInTokyo() {
    setZone('America/New_York');
    const world = new World('01-04 21:05');
    const id = world.takeOneOff();
    expect(isFromElsewhere(world.dose(id))).toBe(false);
    setZone('Asia/Tokyo');
    return { world, id };
  }

  test("reads 21:05 on its own day in Tokyo, marked as another zone's time", () => {
    const { world, id } = readInTokyo();
    expect(clockOf(world.dose(id))).toEqual({ date: day('01-04'), time: '21:05' });
    expect(isFromElsewhere(world.dose(id))).toBe(true);
    expect(world.agenda('01-04').otherDoses).toHaveLength(1);
    expect(world.agenda('01-05').otherDoses).toEqual([]);
  });

  test("is corrected on New York's clock", () => {
    const { world, id } = readInTokyo();
    world.editDose(id, {
      at: instantOnClock({ date: day('01-04'), time: '20:00' }, world.dose(id)),
    });
    expect(world.dose(id).takenAt).toBe('2027-01-05T01:00:00.000Z');
    expect(clockOf(world.dose(id)).time).toBe('20:00');
  });

  test('is not marked in New York in summer', () => {
    const { world, id } = readInTokyo();
    setZone('America/New_York');
    expect(isFromElsewhere(world.at('07-01 12:00').dose(id))).toBe(false);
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
