import {
  assignDose,
  closeDoseTo,
  concentrationIn,
  likelyTimeOf,
  needsTimeChosen,
  occurrenceToOffer,
  oneOffAmount,
  oneOffTime,
  rivalOn,
  volumeOf,
} from './support/domain';
import { day, local, World } from './support/world';

const closeTo = (world: World, moment: string, at = moment) =>
  closeDoseTo(world.records, world.occurrence(moment), local(at))?.id;

describe('weekly on Mondays, with a one-off dose on Sunday at 19:00', () => {
  function withOneOff() {
    const world = new World();
    world.addSupply(10);
    world.addSchedule({ pattern: 'weekly' });
    const id = world.at('01-10 19:00').takeOneOff({ amount: 2 });
    return { world: world.at('01-11 08:00'), id };
  }

  test("Monday's sheet names it, and next Monday's does not", () => {
    const { world, id } = withOneOff();
    expect([closeTo(world, '01-11 08:00'), closeTo(world, '01-18 08:00')]).toEqual([id, undefined]);
  });

  test('"That was this dose" leaves one entry, drawn once, and Monday taken', () => {
    const { world, id } = withOneOff();
    const { takenAt, amount, draws } = world.dose(id);
    const { undo } = world.run(assignDose(id, world.occurrence('01-11 08:00')));
    expect(world.records.doses).toMatchObject([{ id, takenAt, amount, draws, oneOff: false }]);
    expect([world.rows(), world.stock()]).toEqual([['08:00 taken'], 9]);
    world.run(undo);
    expect([world.rows(), world.dose(id).oneOff, world.stock()]).toEqual([['08:00 due'], true, 9]);
  });

  test('it cannot become a recorded dose, a far one, two doses or that of another treatment', () => {
    const { world, id } = withOneOff();
    world.take('01-04 08:00');
    world.addSchedule({ treatmentId: world.addTreatment(), times: ['09:00'] });
    const moments = ['01-04 08:00', '01-25 08:00', '01-11 09:00', '01-11 08:00', '01-18 08:00'];
    expect(moments.map((one) => world.refusal(assignDose(id, world.occurrence(one))))).toEqual([
      'alreadyLogged',
      'tooEarly',
      'notScheduled',
      null,
      'alreadyLogged',
    ]);
  });
});

describe('a close dose', () => {
  test.each([
    ['09:30', false],
    ['14:00', false],
    ['14:01', true],
  ])('at 20:00, with the 08:00 dose taken at %s: %s', (time, isClose) => {
    const world = new World();
    world.addSchedule({ times: ['08:00', '20:00'] });
    const id = world.at(`01-04 ${time}`).take('01-04 08:00');
    expect(closeTo(world, '01-04 20:00')).toBe(isClose ? id : undefined);
  });

  test('is measured from the time being recorded, on either side, and is never a skip', () => {
    const world = new World();
    world.addSchedule();
    const id = world.takeOnTime('01-06 08:00');
    world.skip('01-04 08:00');
    const times = ['01-04 09:00', '01-05 08:00', '01-05 21:00', '01-06 09:00'];
    expect(times.map((at) => closeTo(world, '01-05 08:00', at))).toEqual([
      undefined,
      undefined,
      id,
      id,
    ]);
  });

  test.each(['08:00', '09:00'])(
    "is not the dose of the treatment's other schedule, at %s",
    (time) => {
      const world = new World();
      world.addSchedule();
      world.addSchedule({ times: [time] });
      world.takeOnTime('01-04 08:00');
      const [, second] = world.agenda().occurrences;
      expect(closeDoseTo(world.records, second, second.at)).toBeNull();
    },
  );

  test("of a replacement's first dose goes by the gap after it", () => {
    const world = new World();
    world.addSchedule({ pattern: 'weekly' });
    const monday = world.takeOnTime('01-11 08:00');
    world.addSchedule({ pattern: 'weekly', startDate: day('01-12') }, { endEarlier: true });
    expect(closeTo(world, '01-12 08:00')).toBe(monday);
  });

  test('is not one from weeks before a new course', () => {
    const world = new World();
    world.addSchedule({ endDate: day('01-05') });
    world.at('05-01 08:00').takeOneOff();
    world.at('06-01 07:00').addSchedule();
    expect(closeTo(world, '06-01 08:00')).toBeUndefined();
  });
});

describe('daily at 22:00', () => {
  function nightly(now: string) {
    const world = new World();
    world.addSchedule({ times: ['22:00'] });
    return world.at(now);
  }

  test("a one-off dated 8 January is offered that day's dose, and is never given it", () => {
    const world = nightly('01-12 10:00');
    const at = local('01-08 22:00');
    const offer = occurrenceToOffer(world.records, world.history.treatment, at, world.now);
    expect(offer.date).toBe(day('01-08'));
    world.takeOneOff({ at });
    expect([world.unrecorded('01-08'), world.unrecorded()]).toEqual([['22:00'], ['22:00']]);
  });

  test.each([
    ['01-08 09:00', true, '01-08'],
    ['01-08 09:00', false, '01-07'],
    ['01-12 09:00', true, '01-11'],
    ['01-13 09:00', true, undefined],
  ])('a one-off at %s, with only its date chosen: %s, is offered %s', (at, dateOnly, offered) => {
    const { records, history, now } = nightly('01-12 09:00');
    const offer = occurrenceToOffer(records, history.treatment, local(at), now, { dateOnly });
    expect(offer?.date.slice(5)).toBe(offered);
  });

  test("tonight's dose, set to yesterday, asks which it was only while yesterday's is open", () => {
    const world = nightly('01-06 07:00');
    const rival = (date: string) =>
      rivalOn(world.records, world.occurrence('01-06 22:00'), {
        date: day(date),
        at: local(`${date} 22:00`),
      })?.date;
    expect([rival('01-05'), rival('01-06')]).toEqual([day('01-05'), undefined]);
    world.skip('01-05 22:00');
    expect(rival('01-05')).toBeUndefined();
  });

  test.each([
    ['01-05 21:00', false, '01-05 22:00'],
    ['01-06 00:30', false, '01-06 00:30'],
    ['01-06 02:00', true, '01-05 22:00'],
  ])("at %s, 5 January's time has to be chosen: %s", (now, chosen, likely) => {
    const world = nightly(now);
    const occurrence = world.occurrence('01-05 22:00');
    expect(needsTimeChosen(occurrence, world.now)).toBe(chosen);
    expect(likelyTimeOf(occurrence, world.now)).toEqual(local(likely));
  });
});

test.each([
  ['01-07 19:00', undefined],
  ['01-07 20:00', '01-11'],
  ['01-11 23:00', '01-11'],
  ['01-14 19:00', '01-11'],
  ['01-14 21:00', '01-18'],
])('weekly with 4 January taken, a one-off at %s is offered %s', (moment, date) => {
  const world = new World();
  world.addSchedule({ pattern: 'weekly' });
  world.takeOnTime('01-04 08:00');
  const { records, history, now } = world.at(moment);
  expect(occurrenceToOffer(records, history.treatment, now, now)?.date.slice(5)).toBe(date);
});

describe('a one-off dose starts with', () => {
  test("the latest taken dose's amount and unit, or else the treatment's unit", () => {
    const world = new World();
    world.treatmentId = world.addTreatment({ unit: 'IU' });
    const defaults = () => oneOffAmount(world.records, world.history.treatment);
    expect(defaults()).toEqual({ amount: null, unit: 'IU' });
    world.takeOneOff({ amount: 25, unit: 'mcg' });
    world.takeOneOff({ amount: 3, at: local('01-03 08:00') });
    world.editDose(world.takeOneOff({ amount: 9 }), { status: 'skipped' });
    expect(defaults()).toEqual({ amount: 25, unit: 'mcg' });
  });

  test('the day that Today is showing, unless that is today or ahead', () => {
    const starts = ['01-08', '01-12', '01-13'].map((date) =>
      oneOffTime(day(date), local('01-12 08:55')),
    );
    expect(starts).toEqual([{ date: day('01-08'), time: '08:55' }, null, null]);
  });
});

test.each([
  [0.25, 'mg', 2.5, 'mg/mL', 0.1],
  [250, 'mcg', 2.5, 'mg/ml', 0.1],
  [0.5, 'mg', 250, ' MCG / ML', 2],
  [50, 'mcg', 100, 'µg per ml', 0.5],
  [500, 'IU', 1000, 'iu/ml', 0.5],
  [500, 'IU', 2.5, 'MG/ML', null],
  [1, 'mg', 1000, 'IU/mL', null],
  [1, 'mg', 2.5, 'mg/5 mL', null],
  [1, 'mg', 2.5, null, null],
] as const)('%d %s at %d %s is %s mL', (amount, unit, concentration, concentrationUnit, volume) => {
  const world = new World();
  world.treatmentId = world.addTreatment({ concentration, concentrationUnit });
  const perMl = concentrationIn(world.history.treatment);
  expect(perMl && volumeOf({ amount, unit }, perMl)).toBe(volume);
});
