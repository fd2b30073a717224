import { instantOf, isAfterOnClock, type LocalDate, type LocalTime } from '../calendar';
import type { ScheduledDose } from '../model/dose';
import type { Schedule, ScheduleVersion } from '../model/schedule';
import { isScheduledOn, versionOn } from '../schedules/pattern';

/** What identifies an occurrence, in any zone. */
export interface OccurrenceRef {
  scheduleId: string;
  date: LocalDate;
  time: LocalTime;
}

/** An occurrence as its schedule alone defines it. */
export interface Slot extends OccurrenceRef {
  key: string;
  /** Its instant in the current zone. */
  at: Date;
  /** The version that governs its date, and so gives its amount and unit. */
  version: ScheduleVersion;
}

export const keyOf = ({ scheduleId, date, time }: OccurrenceRef) => `${date} ${time} ${scheduleId}`;

/** The occurrence that a dose was recorded for, which an edit may since have moved. */
export const recordedKeyOf = ({ scheduleId, occurrence }: ScheduledDose) =>
  keyOf({ scheduleId, date: occurrence.date, time: occurrence.time });

export function slotsOf(schedule: Schedule, date: LocalDate): Slot[] {
  if (!isScheduledOn(schedule, date)) return [];
  const version = versionOn(schedule, date);
  const scheduleId = schedule.id;
  return version.times.map((time) => {
    const key = keyOf({ scheduleId, date, time });
    return { scheduleId, date, time, key, at: instantOf(date, time), version };
  });
}

/** Whether its time came after the version that added it was saved. */
export const wasForeseen = ({ date, time, version }: Slot) =>
  isAfterOnClock({ date, time }, version.saved) ||
  version.inherited.some((kept) => kept.date === date && kept.time === time);
