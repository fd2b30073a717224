import { recordOneOff } from '@treatment-log/domain';

import { control, press, records, screen } from '../support/app';
import { given, launchWithRoutine, moveClockTo, open, sees, TAKEN } from '../support/routine';

// Here a date ends in a digit, and a time starts with one.
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', decimalSeparator: '.' }],
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1 }],
}));

const ticked = () => screen.queryAllByRole('checkbox', { checked: true });
const takeOneOff = (at: string) =>
  given(recordOneOff(records().treatments[0].id, { ...TAKEN, at: new Date(at) }));

beforeEach(async () => {
  await launchWithRoutine({ at: '2027-01-04T07:00', schedule: { times: ['08:00', '20:00'] } });
  await moveClockTo('2027-01-07T07:00');
  await open('/doses/gaps');
});

it('keeps the day of a dose apart from its time', () => {
  sees(/^Mon,\sJan\s4,\s8:00\sAM/);
});

it('does not record a day again after its Undo', async () => {
  await press('Select all, Mon');
  await press('Taken at the scheduled times');
  await press('Undo');
  expect(ticked()).toHaveLength(0);
  await press('Select all, Tue');
  await press('Taken at the scheduled times');
  expect(records().doses.map(({ occurrence }) => occurrence.date)).toEqual(
    Array(2).fill('2027-01-05'),
  );
});

it('ticks a close dose only by hand, and offers "Select all" only where it ticks one', async () => {
  for (const at of ['04T09:00', '04T21:00', '05T09:00']) await takeOneOff(`2027-01-${at}`);
  expect(control('Select all, Mon')).toBeDisabled();
  expect(control('Select all, Tue')).toBeEnabled();
  await press('Select all, all days');
  expect(ticked()).toHaveLength(3);
  await press(/^Semaglutide, Mon.*PM ·/, 'checkbox');
  expect(ticked()).toHaveLength(4);
  await press('Untick all, Mon');
  expect(ticked()).toHaveLength(3);
});
