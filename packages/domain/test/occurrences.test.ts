import * as fc from 'fast-check';
import { RRule } from 'rrule';

import {
  datesBackFrom,
  datesBetween,
  datesFrom,
  editTreatment,
  findOccurrence,
  firstOf,
  frequencyOf,
  questionBeforeSaving,
  saveSchedule,
  shiftDate,
} from './support/domain';
import { scheduleDraft, treatmentDraft } from './support/drafts';
import { day, World } from './support/world';
import { inEveryZone } from './support/zones';

const dateIn = (utc: Date) => utc.toISOString().slice(0, 10);
const datesOf = (world: World, id: string, count: number) =>
  firstOf(datesFrom([world.schedule(id)], world.today), count).map((date) => date.slice(5));

describe('when the clocks change', () => {
  test.each([
    ['America/New_York', '08:00', '03-13', '2027-03-13T13:00'],
    ['America/New_York', '08:00', '03-14', '2027-03-14T12:00'],
    ['America/New_York', '02:30', '03-14', '2027-03-14T07:30'],
    ['America/New_York', '01:30', '11-07', '2027-11-07T05:30'],
    ['Australia/Lord_Howe', '01:45', '04-04', '2027-04-03T14:45'],
    ['Australia/Lord_Howe', '02:15', '10-03', '2027-10-02T15:45'],
    ['America/Santiago', '23:30', '04-03', '2027-04-04T02:30'],
    ['America/Santiago', '00:00', '09-05', '2027-09-05T04:00'],
    ['Asia/Kolkata', '08:00', '03-14', '2027-03-14T02:30'],
  ])('%s, daily at %s, has one occurrence on %s, at %sZ', (zone, time, date, instant) => {
    setZone(zone);
    const world = new World();
    world.addSchedule({ times: [time] });
    const instants = world.agenda(date).occurrences.map(({ at }) => at.toISOString());
    expect(instants).toEqual([`${instant}:00.000Z`]);
  });

  test('a dose taken in Tokyo is still taken in New York, with no reminder', () => {
    setZone('Asia/Tokyo');
    const world = new World('02-20 07:00');
    world.addSchedule();
    const id = world.takeOnTime('02-20 08:00');
    setZone('America/New_York');
    expect(world.at('02-20 07:00').reminders()[0]).toBe('02-21 08:00');
    expect(world.at('02-20 10:00').rows()).toEqual(['08:00 taken']);
    expect(world.dose(id).scheduledFor).toBe('2027-02-19T23:00:00.000Z');
  });
});

inEveryZone(() => {
  test('every 84 days from 4 January, with its next dose beyond 30 days', () => {
    const world = new World();
    const id = world.addSchedule({ pattern: 'everyNDays', intervalDays: 84 });
    expect(datesOf(world, id, 3)).toEqual(['01-04', '03-29', '06-21']);
    world.takeOnTime('01-04 08:00');
    expect(world.at('01-05 09:00').next()).toBe('03-29 08:00');
    expect(world.plan('01-05', '02-04')).toEqual([]);
  });

  test('weekday 0 is Sunday, weekly follows the start date, and the end date is included', () => {
    const world = new World();
    const sundays = world.addSchedule({ pattern: 'weekdays', weekdays: [0] });
    const [startDate, endDate] = [day('01-06'), day('01-20')];
    const weekly = world.addSchedule({ pattern: 'weekly', startDate, endDate });
    expect(datesOf(world, sundays, 2)).toEqual(['01-10', '01-17']);
    expect(datesOf(world, weekly, 9)).toEqual(['01-06', '01-13', '01-20']);
  });

  test('recording late never moves a schedule', () => {
    const world = new World();
    world.addSchedule({ pattern: 'everyNDays', intervalDays: 3 });
    world.at('01-06 21:00').take('01-04 08:00');
    expect(world.next()).toBe('01-07 08:00');
  });

  test('monthly dates agree with rrule', () => {
    const start = fc.tuple(fc.nat(23), fc.constantFrom(1, 15, 28, 29, 30, 31));
    const property = fc.property(start, fc.integer({ min: 1, max: 12 }), ([month, date], every) => {
      const dtstart = new Date(Date.UTC(2027, month, date));
      const own = dtstart.getUTCDate();
      // The latest day that the month has, up to the start date's own.
      const bymonthday = [28, 29, 30, own].filter((one) => one <= own);
      const rule = { freq: RRule.MONTHLY, interval: every, bymonthday, bysetpos: -1, count: 14 };
      const expected = new RRule({ ...rule, dtstart }).all().map(dateIn);

      const world = new World();
      const [startDate, endDate] = [expected[0], expected[13]];
      world.addSchedule({ pattern: 'monthly', intervalMonths: every, startDate, endDate });
      const { schedules } = world.records;
      expect([...datesFrom(schedules, '2026-12-01')]).toEqual(expected);
      expect([...datesBackFrom(schedules, '2050-01-01')].reverse()).toEqual(expected);
      expect(expected.flatMap((one) => world.unrecorded(one))).toHaveLength(14);
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('dates agree with rrule', () => {
    const { SU, MO, TU, WE, TH, FR, SA, DAILY, WEEKLY } = RRule;
    const regimen = fc.record({
      pattern: fc.constantFrom('daily', 'weekdays', 'everyNDays', 'weekly'),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      intervalDays: fc.integer({ min: 1, max: 90 }),
      start: fc.nat(364),
      length: fc.nat(200),
    });
    const property = fc.property(regimen, ({ start, length, ...fields }) => {
      const [dtstart, until] = [start, start + length].map(
        (days) => new Date(Date.UTC(2027, 0, 1 + days)),
      );
      const byweekday = fields.weekdays.map((weekday) => [SU, MO, TU, WE, TH, FR, SA][weekday]);
      const rule = {
        daily: { freq: DAILY },
        weekdays: { freq: WEEKLY, byweekday },
        everyNDays: { freq: DAILY, interval: fields.intervalDays },
        weekly: { freq: WEEKLY },
      }[fields.pattern];
      const expected = new RRule({ ...rule, dtstart, until }).all().map(dateIn);

      const world = new World();
      const [startDate, endDate] = [dateIn(dtstart), dateIn(until)];
      const id = world.addSchedule({ ...fields, startDate, endDate });
      const around = datesBetween(shiftDate(startDate, -8), shiftDate(endDate, 8));
      expect(around.filter((date) => world.rows(date).length > 0)).toEqual(expected);
      expect([...datesFrom([world.schedule(id)], '2026-12-01')]).toEqual(expected);
    });
    fc.assert(property, { seed: 1, numRuns: 20 });
  });
});

describe('a schedule', () => {
  test.each([
    [{ pattern: 'everyNDays', intervalDays: 0 }, 'intervalDays'],
    [{ pattern: 'everyNDays', intervalDays: 366 }, 'intervalDays'],
    [{ pattern: 'everyNDays', intervalDays: 1.5 }, 'intervalDays'],
    [{ pattern: 'everyNDays' }, 'intervalDays'],
    [{ pattern: 'weekdays' }, 'weekdays'],
    [{ pattern: 'monthly' }, 'intervalMonths'],
    [{ pattern: 'monthly', intervalMonths: 0 }, 'intervalMonths'],
    [{ pattern: 'monthly', intervalMonths: 13 }, 'intervalMonths'],
    [{ pattern: 'cycle' }, 'cycle'],
    [{ pattern: 'cycle', cycle: { onDays: 0, offDays: 1 } }, 'cycle'],
    [{ pattern: 'cycle', cycle: { onDays: 1, offDays: 366 } }, 'cycle'],
    [{ amountAt: { '08:00': 0 } }, 'amountAt'],
    [{ steps: [{ from: '2027-01-04', amount: 2, amountAt: {} }] }, 'steps'],
    [{ steps: [{ from: '2027-02-01', amount: 0, amountAt: {} }] }, 'steps'],
    [{ steps: [3, 2].map((n) => ({ from: `2027-0${n}-01`, amount: n, amountAt: {} })) }, 'steps'],
    [{ pattern: undefined }, 'pattern'],
    [{ times: [] }, 'times'],
    [{ times: ['08:00', '08:00'] }, 'times'],
    [{ times: ['24:00'] }, 'times'],
    [{ times: [1, 2, 3, 4, 5, 6, 7].map((hour) => `0${hour}:00`) }, 'times'],
    [{ amount: 0 }, 'amount'],
    [{ startDate: '2027-02-30' }, 'startDate'],
    [{ endDate: '2027-01-03' }, 'endDate'],
  ])('with %j is refused at %s', (fields, field) => {
    const world = new World();
    const outcome = world.attempt(saveSchedule(null, scheduleDraft(world.treatmentId, fields)));
    expect(outcome).toMatchObject({ ok: false, field });
  });

  test.each([
    [1, '01-05'],
    [365, '01-04'],
  ])('can repeat every %i days', (intervalDays, second) => {
    const world = new World();
    const id = world.addSchedule({ pattern: 'everyNDays', intervalDays });
    expect(datesOf(world, id, 2)).toEqual(['01-04', second]);
  });

  test('knows its rate: 4 doses a week', () => {
    const world = new World();
    const times = ['08:00', '20:00'];
    const id = world.addSchedule({ pattern: 'weekdays', weekdays: [1, 4, 4], times });
    expect(frequencyOf(world.schedule(id))).toEqual({ doseDays: 2, periodDays: 7 });
  });

  test('keeps its unit, as its doses do, when the treatment changes from mcg to mg', () => {
    const world = new World();
    world.run(editTreatment(world.treatmentId, treatmentDraft({ unit: 'mcg' })));
    world.addSchedule({ amount: 250, unit: 'mcg' });
    const dose = world.take('01-04 08:00', { amount: 250, unit: 'mcg' });
    world.run(editTreatment(world.treatmentId, treatmentDraft({ unit: 'mg' })));
    expect(world.occurrence('01-05 08:00').version).toMatchObject({ amount: 250, unit: 'mcg' });
    expect(world.dose(dose)).toMatchObject({ amount: 250, unit: 'mcg' });
  });

  test.each(['soon', '', '2027-01-1', '2027-01-32'])('has no occurrence on "%s"', (date) => {
    const world = new World();
    const scheduleId = world.addSchedule();
    expect(findOccurrence(world.records, { scheduleId, date, time: '08:00' })).toBeNull();
  });
});

describe('a second schedule', () => {
  const february = { startDate: day('02-01'), times: ['09:00'] };

  test('can run alongside the first', () => {
    const world = new World();
    world.addSchedule();
    world.addSchedule(february);
    expect(world.unrecorded('02-01')).toEqual(['08:00', '09:00']);
  });

  test('can end the first on the day before it starts', () => {
    const world = new World();
    world.addSchedule();
    world.addSchedule(february, { endEarlier: true });
    expect([world.unrecorded('01-31'), world.unrecorded('02-01')]).toEqual([['08:00'], ['09:00']]);
  });

  test('overlaps only those of its treatment that still run', () => {
    const world = new World();
    const running = world.addSchedule({ endDate: day('02-01') });
    world.addSchedule({ endDate: day('01-31') });
    world.addSchedule({ startDate: day('03-01') });
    world.addSchedule({ treatmentId: world.addTreatment() });
    const draft = scheduleDraft(world.treatmentId, { ...february, endDate: day('02-28') });
    expect(questionBeforeSaving(world.records, null, draft, {}, world.now)?.about).toMatchObject([
      { id: running },
    ]);
  });
});
