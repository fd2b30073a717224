import { instantOf, MINUTE_MS, wallClockOf } from '@treatment-log/domain';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { CHANNEL_ID } from './channel';

const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;

/** The time that a call may take to reach the system, which refuses or drops a date that has passed. */
const MARGIN_MS = 2000;

/** Not so for the second passing of an hour that the clocks repeat. */
function isNamedByClock(date: Date) {
  const clock = wallClockOf(date);
  return instantOf(clock.date, clock.time).getTime() === date.getTime();
}

export function triggerFor(
  date: Date,
  followsClock: boolean,
): Notifications.NotificationTriggerInput {
  const wait = date.getTime() - Date.now();
  const atInstant = (at: Date | number) =>
    ({ type: DATE, date: at, channelId: CHANNEL_ID }) as const;
  if (wait <= 0) return atInstant(Date.now() + MINUTE_MS);
  if (wait < MARGIN_MS) return atInstant(Date.now() + MARGIN_MS);

  // Only iOS has a trigger for one date on the local clock.
  if (Platform.OS !== 'ios' || !followsClock || !isNamedByClock(date)) return atInstant(date);
  return {
    type: CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}
