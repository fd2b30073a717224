// Reminders after each kind of change to the records.
import { mergeRecords, saveSchedule, writeBackup } from '@treatment-log/domain';

import { launch, press, records } from '../support/app';
import { files, notifications } from '../support/doubles';
import { addAlongside, answer, comingToday, deliverAt, doseReminders } from '../support/reminders';
import { given, launchWithRoutine, openTreatment, take } from '../support/routine';

const BEFORE_DOSE = { at: '2027-01-04T07:00' };

it('a batch takes its doses out of the follow-up, and its undo puts them back', async () => {
  await launchWithRoutine(BEFORE_DOSE);
  await addAlongside('Metformin', 'Vitamin D');
  await deliverAt('2027-01-04T08:05');
  await press('Record all');
  await press('Save');
  expect([records().doses.length, comingToday(), notifications.delivered]).toEqual([3, [], []]);
  await press('Undo');
  expect(comingToday()).toEqual(['08:30 Not recorded yet: 3 doses scheduled for 08:00']);
});

it("a step's reminder records the step's amount", async () => {
  await launchWithRoutine({ schedule: { pattern: 'weekly' } });
  const [schedule] = records().schedules;
  const steps = [{ from: '2027-01-11', amount: 0.5, amountAt: {} }];
  await given(saveSchedule(schedule.id, { ...schedule, steps }));
  expect(await deliverAt('2027-01-11T08:00')).toEqual(['1 dose scheduled for 08:00']);
  await answer('Taken');
  expect(records().doses).toMatchObject([{ amount: 0.5, occurrence: { date: '2027-01-11' } }]);
});

it('an edited time moves them, except for a dose already taken', async () => {
  await launchWithRoutine({ schedule: { times: ['08:00', '20:00'] } });
  await take();
  const [schedule] = records().schedules;
  await given(saveSchedule(schedule.id, { ...schedule, times: ['10:00', '21:00'] }));
  expect(doseReminders().slice(0, 2)).toEqual(['2027-01-04 21:00', '2027-01-05 10:00']);
});

it('counting from a late dose moves them to its weekday', async () => {
  await launchWithRoutine({ ...BEFORE_DOSE, schedule: { pattern: 'weekly' } });
  await deliverAt('2027-01-06T09:00');
  await press('Taken, Semaglutide');
  await press('Now', 'radio');
  await press('Save');
  expect(doseReminders()[0]).toBe('2027-01-11 08:00');
  await press('Count from this dose');
  await press('Count from this dose');
  expect(doseReminders().slice(0, 2)).toEqual(['2027-01-13 08:00', '2027-01-20 08:00']);
});

it.each([
  ['a pause', ['Pause'], 'Resume'],
  ['archiving', ['Delete', 'Keep history as archived'], 'Undo'],
  ['deleting the treatment', ['Delete', 'Delete everything'], 'Undo'],
])('%s cancels and dismisses them, until it is taken back', async (_change, buttons, back) => {
  await launchWithRoutine(BEFORE_DOSE);
  await deliverAt('2027-01-04T09:00');
  const before = doseReminders().slice(0, 30);
  expect(before[0]).toBe('2027-01-05 08:00');
  await openTreatment();
  for (const name of buttons) await press(name);
  expect([notifications.pending(), notifications.delivered]).toEqual([[], []]);
  await press(back);
  expect(doseReminders().slice(0, 30)).toEqual(before);
});

it('a merge drops the reminder of a dose that another phone recorded', async () => {
  await launchWithRoutine(BEFORE_DOSE);
  const shared = records();
  await take();
  const theirs = writeBackup(records(), new Date());

  await launch(BEFORE_DOSE);
  await given(mergeRecords(shared));
  expect(doseReminders()[0]).toBe('2027-01-04 08:00');
  await press('Settings');
  files.willPick(theirs);
  await press('Import');
  await press('Merge');
  expect([comingToday(), doseReminders()[0]]).toEqual([[], '2027-01-05 08:00']);
});
