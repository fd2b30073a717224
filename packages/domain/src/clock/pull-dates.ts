// The dates on the local clock that a wrong clock has left in pauses and versions.
import { dateOf, instantOf, laterOf, shiftDate, wallClockOf, type LocalDate } from '../calendar';
import type { Schedule, ScheduleVersion } from '../model/schedule';
import type { Treatment } from '../model/treatment';
import { planFrom, partsOfPlan } from '../patterns/plan-parts';
import { versionsOf } from '../patterns/versions';
import { isSame } from '../same';
import { newVersion } from '../schedules/revise';

/** A pause from the future starts today, and a resume has held for as much of today as it can. */
export function pullPauses({ pauses }: Treatment, pull: (stamp: string) => string, now: Date) {
  const today = dateOf(now);
  const dayStart = instantOf(today, '00:00').toISOString();
  return pauses.map(({ from, resumed }) => {
    const isAhead = resumed && pull(resumed.at) !== resumed.at;
    if (resumed && !isAhead) return { from, resumed };
    const at = resumed && laterOf(pull(resumed.at), dayStart);
    return {
      from: from > today ? today : from,
      resumed: at ? { ...wallClockOf(new Date(at)), at } : null,
    };
  });
}

/** Steps that only seemed to have passed are still to come, unless the edit changed the amount. */
function withStepsBack(ahead: ScheduleVersion, lastTrue: ScheduleVersion | undefined) {
  const hasKeptThem = ahead.steps.some(({ from }) => from <= (ahead.effectiveFrom ?? ''));
  if (!lastTrue || hasKeptThem) return ahead;
  const then = planFrom(lastTrue, ahead.effectiveFrom);
  if (!isSame(partsOfPlan(then).dosage, partsOfPlan(ahead).dosage)) return ahead;
  const moved = ({ amountAt }: Pick<ScheduleVersion, 'amountAt'>) =>
    Object.fromEntries(
      lastTrue.times.flatMap((time, at) =>
        amountAt[time] ? [[ahead.times[at], amountAt[time]]] : [],
      ),
    );
  const passed = lastTrue.steps
    .filter(({ from }) => from <= (ahead.effectiveFrom ?? '') && from > ahead.startDate)
    .map((step) => ({ ...step, amountAt: moved(step) }));
  const { amount } = lastTrue;
  return { ...ahead, amount, amountAt: moved(lastTrue), steps: [...passed, ...ahead.steps] };
}

/**
 * The last version saved in the future governs from today. A start or an end that was set to the
 * wrong clock's today, or the day before, follows. Any other date is the user's choice, and stays.
 */
export function pullVersions(
  schedule: Schedule,
  endSetOn: LocalDate | null,
  now: Date,
): Partial<Schedule> {
  const today = dateOf(now);
  const { endDate, startDate, saved } = schedule;
  const daysBack = [0, -1].find((days) => endSetOn && endDate === shiftDate(endSetOn, days));
  const end = (start: LocalDate) =>
    daysBack === undefined ? endDate : laterOf(start, shiftDate(today, daysBack));
  if (saved.date <= today) return { endDate: end(startDate) };

  const versions = versionsOf(schedule).filter((version) => version.saved.date <= today);
  const earlierVersions = schedule.earlierVersions.filter(
    (version) => versions.includes(version) && (version.effectiveFrom ?? '') < today,
  );
  const startsThen =
    startDate > today && versionsOf(schedule).some((one) => one.saved.date === startDate);
  const regimen = {
    ...withStepsBack(schedule, versions.at(-1)),
    startDate: startsThen ? today : startDate,
  };
  return {
    ...newVersion(regimen, earlierVersions.length > 0 ? today : null, now),
    earlierVersions,
    endDate: end(regimen.startDate),
  };
}
