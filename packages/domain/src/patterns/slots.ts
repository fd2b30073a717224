import { isAfterOnClock, type LocalDate, type LocalTime } from '../calendar';
import type { ScheduledDose } from '../model/dose';
import type { Schedule, ScheduleVersion } from '../model/schedule';
import { fallsOn } from './pattern';
import { hasEnded, versionOn } from './versions';

/** What identifies an occurrence, in any zone. */
export interface OccurrenceRef {
  scheduleId: string;
  date: LocalDate;
  time: LocalTime;
}

/** A scheduled time on a date. */
export interface Slot extends OccurrenceRef {
  key: string;
  /** The version that governs its date. */
  version: ScheduleVersion;
  /** The dose that covers it, which the cover folder fills in. */
  dose: ScheduledDose | null;
}

export const keyOf = ({ scheduleId, date, time }: OccurrenceRef) => `${date} ${time} ${scheduleId}`;

/** The occurrence that a dose was recorded for, which an edit may since have moved. */
export const recordedKeyOf = ({ scheduleId, occurrence }: ScheduledDose) =>
  keyOf({ scheduleId, date: occurrence.date, time: occurrence.time });

export function slotsOf(schedule: Schedule, date: LocalDate): Slot[] {
  const version = versionOn(schedule, date);
  if (hasEnded(schedule, date) || !fallsOn(version, date)) return [];
  const scheduleId = schedule.id;
  return version.times.map((time) => ({
    scheduleId,
    date,
    time,
    key: keyOf({ scheduleId, date, time }),
    version,
    dose: null,
  }));
}

export const isWaived = ({ date, version }: Slot) => version.waivedOn === date;

/** Whether its time came after the version that added it was saved. */
export const wasForeseen = ({ date, time, version: { saved, inherited } }: Slot) =>
  isAfterOnClock({ date, time }, saved) ||
  inherited.some((kept) => kept.date === date && kept.time === time);
