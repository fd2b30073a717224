import { hasRemindersOn, isReminderOpen, pauseTreatment, planReminders } from '../src';
import { day, local, World } from './support/world';
import { inEveryZone } from './support/zones';

const plan = (world: World, capacity = 60) => planReminders(world.records, world.now, capacity);

inEveryZone(() => {
  test('three doses a day get their soonest 60, then a notice at the first one left out', () => {
    const world = new World();
    world.addSchedule({ times: ['08:00', '14:00', '20:00'] });
    const { reminders, reachesUntil } = plan(world);
    expect(reminders.map(({ doseCount }) => doseCount)).toEqual([...Array(60).fill(1), 0]);
    expect([0, 59, 60].map((index) => reminders[index].at)).toEqual(
      ['01-04 08:00', '01-23 20:00', '01-24 08:00'].map(local),
    );
    expect(reachesUntil).toBe(day('01-23'));
  });

  test('the plan covers 30 days, and opening on day 29 extends it', () => {
    const world = new World('03-10 07:00');
    world.addSchedule();
    expect(plan(world).reachesUntil).toBe(day('04-09'));
    expect(plan(world.at('04-08 07:00')).reachesUntil).toBe(day('05-08'));
    expect(world.reminders().filter((moment) => !moment.endsWith('08:00'))).toEqual([]);
  });

  test('a dose 84 days away has its reminder, and the one after gets the notice', () => {
    const world = new World();
    world.addSchedule({ pattern: 'everyNDays', intervalDays: 84 });
    world.takeOnTime('01-04 08:00');
    expect(plan(world).reminders).toMatchObject([
      { at: local('03-29 08:00'), doseCount: 1 },
      { at: local('06-21 08:00'), doseCount: 0 },
    ]);
  });
});

test('recording at 19:00 cancels the 20:00 reminder, and deleting at 19:30 brings it back', () => {
  const world = new World();
  world.addSchedule({ times: ['20:00'] });
  const before = plan(world.at('01-04 19:00'));
  const dose = world.take('01-04 20:00');
  expect(plan(world).reminders).toEqual(before.reminders.slice(1));
  world.at('01-04 19:30').deleteDose(dose);
  expect(plan(world)).toEqual(before);
});

test('doses of one minute share a reminder, whose id changes with their count', () => {
  const world = new World();
  world.addSchedule();
  world.addSchedule({ treatmentId: world.addTreatment() });
  world.addSchedule({ reminders: false });
  const [both] = plan(world).reminders;
  world.skip('01-04 08:00');
  const [one] = plan(world).reminders;
  expect([both.doseCount, one.doseCount, one.at]).toEqual([2, 1, both.at]);
  expect(one.id).not.toBe(both.id);
});

test('a time that has come gets none, and a course that ends gets no notice', () => {
  const world = new World();
  world.addSchedule({ endDate: day('01-05') });
  expect(plan(world.at('01-04 08:00'))).toMatchObject({
    reminders: [{ at: local('01-05 08:00'), doseCount: 1 }],
    reachesUntil: day('01-05'),
  });
});

test('after travel, reminders follow the local clock', () => {
  setZone('America/New_York');
  const world = new World();
  world.addSchedule();
  setZone('Asia/Tokyo');
  expect(plan(world).reminders[0].at.toISOString()).toBe('2027-01-04T23:00:00.000Z');
});

test('a delivered reminder stays open until all of its doses are recorded', () => {
  const world = new World();
  world.addSchedule();
  world.addSchedule({ times: ['08:00', '20:00'] });
  const [{ id }] = plan(world).reminders;
  world.takeOnTime('01-04 08:00');
  expect(isReminderOpen(world.records, id)).toBe(true);
  world.editSchedule(world.records.schedules[1].id, { times: ['20:00'] });
  expect(isReminderOpen(world.records, id)).toBe(false);
  expect(isReminderOpen(world.records, 'not ours')).toBe(false);
});

test('reminders are on only for a running schedule of an active treatment', () => {
  const world = new World();
  world.addSchedule({ reminders: false });
  world.addSchedule({ endDate: day('01-05') });
  const on = (date: string) => hasRemindersOn(world.records, day(date));
  expect([on('01-05'), on('01-06')]).toEqual([true, false]);
  world.run(pauseTreatment(world.treatmentId));
  expect([on('01-05'), plan(world)]).toEqual([false, { reminders: [], reachesUntil: null }]);
});
