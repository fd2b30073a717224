import {
  changeSettings,
  dateOf,
  hasRemindersOn,
  needsSheet,
  occurrencesOfReminder,
  pauseTreatment,
  planReminders,
  readReminder,
  remainderOf,
  reminderId,
  resumeTreatment,
  snoozeDoses,
  timeOf,
  type Reminder,
} from './support/domain';
import { day, local, World } from './support/world';
import { inEveryZone } from './support/zones';

const plan = (world: World, capacity = 60, pending: Reminder[] = []) =>
  planReminders(world.records, world.now, capacity, pending);

/** Such as "01-04 08:30 followUp 2". */
const lines = (...args: Parameters<typeof plan>) =>
  plan(...args).reminders.map(
    ({ at, kind, doses }) => `${dateOf(at).slice(5)} ${timeOf(at)} ${kind} ${doses.length}`,
  );

const today = (...args: Parameters<typeof plan>) =>
  lines(...args).flatMap((line) => (line.startsWith(args[0].today.slice(5)) ? line.slice(6) : []));

function withDoses(count: number, fields = {}) {
  const world = new World();
  world.addSchedule(fields);
  while (--count) world.addSchedule({ treatmentId: world.addTreatment(), ...fields });
  return world;
}

const snooze = (world: World) => world.run(snoozeDoses(world.agenda().occurrences));

inEveryZone(() => {
  test('three doses a day fill the plan, which ends at the first dose left out', () => {
    const world = withDoses(1, { times: ['08:00', '14:00', '20:00'] });
    const all = lines(world);
    expect(all).toHaveLength(61);
    expect(all.filter((line) => line.includes('followUp'))).toEqual(
      ['01-04', '01-05'].flatMap((date) =>
        ['08:30', '14:30', '20:30'].map((time) => `${date} ${time} followUp 1`),
      ),
    );
    expect(all.slice(-2)).toEqual(['01-21 20:00 due 1', '01-22 08:00 last 1']);
    expect(plan(world).reachesUntil).toBe(day('01-21'));
  });

  test('with room, the plan reaches a year ahead at the same time on the clock', () => {
    const world = withDoses(1);
    expect(plan(world, 400).reachesUntil).toBe('2028-01-05');
    expect(world.reminders().map((moment) => moment.slice(6))).toEqual(Array(367).fill('08:00'));
  });

  test('a dose 84 days away has its reminder', () => {
    const world = withDoses(1, { pattern: 'everyNDays', intervalDays: 84 });
    world.takeOnTime('01-04 08:00');
    expect(lines(world).slice(0, 2)).toEqual(['03-29 08:00 due 1', '06-21 08:00 due 1']);
  });

  test("last night's dose keeps its follow-up after midnight", () => {
    const world = withDoses(1, { times: ['23:45'] });
    expect(lines(world.at('01-05 00:05'))[0]).toBe('01-05 00:15 followUp 1');
  });
});

test('recording at 19:00 cancels the 20:00 reminder, and deleting at 19:30 brings it back', () => {
  const world = withDoses(1, { times: ['20:00'] });
  const dose = world.at('01-04 19:00').take('01-04 20:00');
  expect(today(world)).toEqual([]);
  world.at('01-04 19:30').deleteDose(dose);
  expect(today(world)).toEqual(['20:00 due 1', '20:30 followUp 1']);
});

test('doses of one minute share a reminder, unless theirs is off', () => {
  const world = withDoses(2);
  world.addSchedule({ treatmentId: world.addTreatment(), reminders: false });
  expect(today(world)).toEqual(['08:00 due 2', '08:30 followUp 2']);
});

test('a course that ends needs no closing reminder', () => {
  const world = withDoses(1, { endDate: day('01-05') });
  expect(lines(world.at('01-04 09:00'))).toEqual(['01-05 08:00 due 1', '01-05 08:30 followUp 1']);
});

test('a start more than a year away still gets a reminder', () => {
  expect(lines(withDoses(1, { startDate: '2028-06-01' }))).toEqual(['06-01 08:00 last 1']);
});

test('reminders are on only for a running schedule of an active treatment', () => {
  const world = withDoses(1, { endDate: day('01-05') });
  world.addSchedule({ treatmentId: world.addTreatment(), reminders: false });
  const on = (date: string) => hasRemindersOn(world.records, day(date));
  expect([on('01-05'), on('01-06')]).toEqual([true, false]);
  world.run(pauseTreatment(world.treatmentId));
  expect([on('01-05'), plan(world)]).toEqual([false, { reminders: [], reachesUntil: null }]);
});

test('a reminder reads back from JSON, and nothing else does', () => {
  const [reminder] = plan(withDoses(2)).reminders;
  expect(readReminder(JSON.stringify(reminder))).toEqual(reminder);
  const others = ['', '{}', JSON.stringify({ ...reminder, doses: [] })];
  expect(others.map(readReminder)).toEqual([null, null, null]);
});

test('reminders that fall on one instant as the clocks go forward have ids of their own', () => {
  setZone('America/New_York');
  const world = withDoses(1, { times: ['02:30', '03:30'] }).at('03-14 00:00');
  const ids = plan(world).reminders.map(reminderId);
  expect(new Set(ids).size).toBe(61);
});

describe('a follow-up', () => {
  test('is for the doses still unrecorded', () => {
    const world = withDoses(3);
    world.at('01-04 08:10').take('01-04 08:00');
    expect(today(world)).toEqual(['08:30 followUp 2']);
    expect(today(world.at('01-04 08:30'))).toEqual([]);
  });

  test('follows the settings', () => {
    const world = withDoses(1);
    world.run(changeSettings({ reminderInterval: 10 }));
    expect(today(world)).toEqual(['08:00 due 1', '08:10 followUp 1']);
    world.run(changeSettings({ followUps: false }));
    expect(today(world)).toEqual(['08:00 due 1']);
  });

  test('never costs a dose of the next 48 hours its first reminder', () => {
    const world = withDoses(1, { times: ['08:00', '14:00', '20:00'] });
    expect(lines(world, 7).map((line) => line.split(' ')[2])).toEqual([
      'due',
      'followUp',
      ...Array(5).fill('due'),
      'last',
    ]);
  });

  test('does not follow a time that had passed when the schedule was saved', () => {
    const world = new World('01-04 08:10');
    world.addSchedule();
    expect(today(world)).toEqual([]);
  });
});

describe('a snooze', () => {
  test('takes the place of the follow-up, for the doses still unrecorded', () => {
    const world = withDoses(2).at('01-04 08:05');
    snooze(world);
    expect([today(world), world.rows()]).toEqual([['08:35 snooze 2'], ['08:00 due', '08:00 due']]);
    world.at('01-04 08:10').take('01-04 08:00');
    expect(today(world)).toEqual(['08:35 snooze 1']);
  });

  test('is not lengthened while it runs, and can be repeated once it has come', () => {
    const world = withDoses(1).at('01-04 08:05');
    snooze(world);
    snooze(world.at('01-04 08:06'));
    expect(today(world)).toEqual(['08:35 snooze 1']);
    snooze(world.at('01-04 08:40'));
    expect(today(world)).toEqual(['09:10 snooze 1']);
  });

  test('does not come after a pause, even one that has ended', () => {
    const world = withDoses(1).at('01-04 08:00');
    snooze(world);
    world.at('01-04 08:10').run(pauseTreatment(world.treatmentId));
    expect(lines(world)).toEqual([]);
    world.at('01-04 08:20').run(resumeTreatment(world.treatmentId));
    expect(today(world)).toEqual([]);
  });

  test('is forgotten after a day', () => {
    const world = withDoses(1);
    for (const date of ['01-04', '01-06', '01-08']) snooze(world.at(`${date} 08:00`));
    expect(world.records.settings.snoozes).toMatchObject([{ date: day('01-08') }]);
  });

  test('set while the clock was ahead does not govern that day when it comes', () => {
    const world = withDoses(1);
    snooze(world.at('01-05 11:00'));
    expect(today(world.at('01-05 07:00'))).toEqual(['08:00 due 1', '08:30 followUp 1']);
  });
});

describe('a reminder that is late', () => {
  test('stays planned for its unrecorded doses, for a day', () => {
    const world = withDoses(2);
    const [late] = plan(world).reminders;
    expect(plan(world.at('01-04 08:05'), 60, [late]).reminders[0]).toEqual(late);
    world.take('01-04 08:00');
    expect(today(world, 60, [late])).toEqual(['08:00 due 1', '08:30 followUp 1']);
    expect(lines(world.at('01-05 08:01'), 60, [late])[0]).toBe('01-05 08:30 followUp 2');
  });

  test('gives way to a snooze, and to an edit that removes its time', () => {
    const world = withDoses(1);
    const [late] = plan(world).reminders;
    const edited = world.at('01-04 08:05').copy();
    edited.editSchedule(world.records.schedules[0].id, { times: ['20:00'] });
    snooze(world);
    const left = ({ records, now }: World) => remainderOf(records, late, now);
    expect([left(world), left(edited)]).toEqual([null, null]);
  });

  test('is replaced after a flight west, where its dose lies ahead again', () => {
    setZone('America/New_York');
    const world = withDoses(1);
    const { reminders } = plan(world);
    setZone('America/Los_Angeles');
    expect(today(world.at('01-04 06:00'), 60, reminders)).toEqual([
      '08:00 due 1',
      '08:30 followUp 1',
    ]);
  });
});

describe('Taken opens the sheet', () => {
  let world: World;
  let reminder: Reminder;
  beforeEach(() => {
    world = withDoses(1);
    [reminder] = plan(world).reminders;
  });
  const asksAt = (moment: string, shownAt = reminder.at) => {
    const doses = occurrencesOfReminder(world.records, reminder);
    return needsSheet(world.records, { reminder, shownAt }, doses, local(moment));
  };

  test('only once the reminder is over four hours old, however late it came', () => {
    expect([asksAt('01-04 08:00'), asksAt('01-04 12:00')]).toEqual([false, false]);
    expect(asksAt('01-04 12:01', local('01-04 12:00'))).toBe(true);
  });

  test('for a close dose', () => {
    world.takeOneOff();
    expect(asksAt('01-04 08:00')).toBe(true);
  });

  test.each([{ amount: 2 }, { unit: 'mcg' as const }])('after a change of %j', (fields) => {
    world.editSchedule(world.records.schedules[0].id, fields);
    expect(asksAt('01-04 08:00')).toBe(true);
  });

  test("when an alarm on another zone's clock comes before its dose", () => {
    expect(asksAt('01-04 05:00', local('01-04 05:00'))).toBe(true);
  });
});
