import { Platform } from 'react-native';

import { press, records } from '../support/app';
import { pickers } from '../support/doubles';
import { answer, deliverAt } from '../support/reminders';
import { launchWithRoutine, open, sees } from '../support/routine';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', decimalSeparator: '.' }],
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1 }],
}));

beforeEach(() => launchWithRoutine({ schedule: { times: ['21:00'] } }));

it('words reminders by a 12-hour clock on a phone that has one', async () => {
  expect(await deliverAt('2027-01-04T21:00')).toEqual(['1 dose scheduled for 9:00 PM']);
  await answer('Snooze');
  sees(/^Snoozed until 9:30\sPM$/);
});

if (Platform.OS === 'android') {
  it("opens the time picker's dialog on that clock too", async () => {
    await open(`/schedules/${records().schedules[0].id}`);
    await press(/^Time 1, 9:00\sPM/);
    expect(pickers.dialog.props.is24Hour).toBe(false);
  });
}
