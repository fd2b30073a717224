import {
  dateOf,
  daysBetween,
  laterOf,
  shiftDate,
  timeOf,
  wallClockOf,
  type LocalDate,
} from '../calendar';
import type { Amounts, Regimen, Schedule, ScheduleDraft, ScheduleVersion } from '../model/schedule';
import { amountAtTime, fromDate } from '../patterns/amounts';
import { fallsOn, frequencyOf } from '../patterns/pattern';
import { slotsOf, wasForeseen } from '../patterns/slots';
import { addedOn, hasBegun, hasEnded, versionOn, versionsOf } from '../patterns/versions';

/** `amount` is that of the day's first time, and only times that differ from it are listed. */
function tidyAmounts(amounts: Amounts, times: string[]): Amounts {
  const amount = amountAtTime(amounts, times[0] ?? '');
  const all = times.map((time) => [time, amountAtTime(amounts, time)] as const);
  return { amount, amountAt: Object.fromEntries(all.filter(([, own]) => own !== amount)) };
}

/** The regimen alone, in one canonical form, so that two can be compared. */
export function regimenOf(source: Regimen): Regimen {
  const { unit, pattern, startDate, cycle } = source;
  const times = [...source.times].sort();
  return {
    ...tidyAmounts(source, times),
    unit,
    pattern,
    weekdays: pattern === 'weekdays' ? [...new Set(source.weekdays)].sort() : [],
    intervalDays: pattern === 'everyNDays' ? source.intervalDays : null,
    intervalMonths: pattern === 'monthly' ? source.intervalMonths : null,
    cycle: pattern === 'cycle' && cycle ? { onDays: cycle.onDays, offDays: cycle.offDays } : null,
    times,
    startDate,
    steps: source.steps.map((step) => ({ ...tidyAmounts(step, times), from: step.from })),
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
  waivedOn: null,
});

/** The versions that had begun by a date, apart from their schedule. */
export const versionsBy = (schedule: Schedule, date: LocalDate): ScheduleVersion[] =>
  versionsOf(schedule)
    .filter((version) => hasBegun(version, date))
    .map((version) => {
      const { effectiveFrom, saved, inherited, waivedOn, countsFrom } = version;
      const fields = {
        effectiveFrom,
        saved,
        inherited,
        waivedOn,
        ...(countsFrom && { countsFrom }),
      };
      return { ...regimenOf(version), ...fields };
    });

/** A schedule created today is replaced outright by an edit, unless a move has given it a past. */
export const isNew = (schedule: Schedule, today: LocalDate) =>
  addedOn(schedule) >= today && schedule.earlierVersions.length === 0;

/** What an edit starts from. Steps that have passed are history, which an edit leaves alone. */
export function editablePart<Plan extends Regimen>(
  schedule: Schedule,
  today: LocalDate,
  plan: Plan,
): Plan {
  if (isNew(schedule, today)) return plan;
  // A step whose date passed after the end never came into force.
  const steps = plan.steps.filter(({ from }) => from > today || !hasEnded(schedule, from));
  return fromDate({ ...plan, steps }, today);
}

/** The date after which a form's first step begins: an edit cannot reach back to a start long past. */
export const firstStepAfter = (
  schedule: Schedule | undefined,
  startDate: LocalDate,
  today: LocalDate,
) => (schedule && !isNew(schedule, today) ? laterOf(startDate, today) : startDate);

/**
 * An earlier start date on the same rhythm adds days before the first, for paper history. They lie
 * before the first version was saved, so none is missed.
 */
function reachingBack(first: ScheduleVersion, { startDate }: Regimen): ScheduleVersion {
  if (startDate >= first.startDate || first.startDate > first.saved.date) return first;
  const earlier = { ...first, startDate };
  const { periodDays } = frequencyOf(first);
  const keepsRhythm =
    first.pattern === 'monthly'
      ? fallsOn(earlier, first.startDate) && startDate.slice(8) === first.startDate.slice(8)
      : first.pattern === 'weekdays' || daysBetween(startDate, first.startDate) % periodDays === 0;
  return keepsRhythm ? earlier : first;
}

/** The versions that govern the days before today, which an edit must leave as they were. */
function pastVersions(schedule: Schedule, draft: ScheduleDraft, now: Date): ScheduleVersion[] {
  const yesterday = shiftDate(dateOf(now), -1);
  const versions = versionsBy(schedule, yesterday).map((version, place) =>
    place === 0 ? reachingBack(version, draft) : version,
  );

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

/** A schedule's version fields after an edit, which applies from today. Null if they are the same. */
export function reviseVersions(schedule: Schedule, draft: ScheduleDraft, now: Date) {
  const today = dateOf(now);
  const textOf = (plan: Regimen) => JSON.stringify(regimenOf(editablePart(schedule, today, plan)));
  const revived = hasEnded(schedule, today) && draft.endDate !== schedule.endDate;
  if (textOf(schedule) === textOf(draft) && !revived) return null;

  const outright = isNew(schedule, today);
  const inherited = slotsOf(schedule, today)
    .filter((slot) => slot.time <= timeOf(now) && wasForeseen(slot))
    .map(({ date, time }) => ({ date, time }));
  return {
    ...newVersion(draft, outright ? null : today, now),
    inherited,
    waivedOn: schedule.waivedOn === today ? today : null,
    earlierVersions: outright ? [] : pastVersions(schedule, draft, now),
  };
}
