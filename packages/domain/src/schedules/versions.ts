import { dateOf, shiftDate, timeOf, wallClockOf, type LocalDate } from '../calendar';
import type { Regimen, Schedule, ScheduleDraft, ScheduleVersion } from '../model/schedule';
import { slotsOf, wasForeseen } from '../occurrences/slots';
import { addedOn, hasBegun, hasEnded, versionOn, versionsOf } from './pattern';

/** The regimen alone, in one canonical form, so that two can be compared. */
function regimenOf(source: Regimen): Regimen {
  const { amount, unit, pattern, startDate } = source;
  return {
    amount,
    unit,
    pattern,
    weekdays: pattern === 'weekdays' ? [...new Set(source.weekdays)].sort() : [],
    intervalDays: pattern === 'everyNDays' ? source.intervalDays : null,
    times: [...source.times].sort(),
    startDate,
  };
}

export const newVersion = (
  regimen: Regimen,
  effectiveFrom: LocalDate | null,
  now: Date,
): ScheduleVersion => ({
  ...regimenOf(regimen),
  effectiveFrom,
  saved: wallClockOf(now),
  inherited: [],
});

function detached(version: ScheduleVersion): ScheduleVersion {
  const { effectiveFrom, saved, inherited } = version;
  return { ...regimenOf(version), effectiveFrom, saved, inherited };
}

/** The versions that govern the days before today, which an edit must leave as they were. */
function pastVersions(schedule: Schedule, draft: ScheduleDraft, now: Date): ScheduleVersion[] {
  const yesterday = shiftDate(dateOf(now), -1);
  const versions = versionsOf(schedule)
    .filter((version) => hasBegun(version, yesterday))
    .map(detached);

  // Days that a later end date brings back were not scheduled at the time, so none is missed.
  const revivedFrom = schedule.endDate && shiftDate(schedule.endDate, 1);
  if (!revivedFrom || revivedFrom > yesterday || hasEnded(draft, revivedFrom)) return versions;
  return [
    ...versions.filter((version) => hasBegun(version, shiftDate(revivedFrom, -1))),
    newVersion(versionOn(schedule, revivedFrom), revivedFrom, now),
    ...versions
      .filter((version) => !hasBegun(version, revivedFrom))
      .map((version) => newVersion(version, version.effectiveFrom, now)),
  ];
}

/** A schedule's version fields after an edit, which applies from today. */
export function reviseVersions(
  schedule: Schedule,
  draft: ScheduleDraft,
  now: Date,
): Partial<Schedule> {
  const today = dateOf(now);
  const sameRegimen = JSON.stringify(regimenOf(schedule)) === JSON.stringify(regimenOf(draft));
  const revived = hasEnded(schedule, today) && draft.endDate !== schedule.endDate;
  if (sameRegimen && !revived) return {};

  const createdToday = addedOn(schedule) >= today;
  const inherited = slotsOf(schedule, today)
    .filter((slot) => slot.time <= timeOf(now) && wasForeseen(slot))
    .map(({ date, time }) => ({ date, time }));
  return {
    ...newVersion(draft, createdToday ? null : today, now),
    inherited,
    earlierVersions: createdToday ? [] : pastVersions(schedule, draft, now),
  };
}
