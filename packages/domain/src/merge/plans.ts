import { earlierOf } from '../calendar';
import { changedAt, editsOf, PLAN } from '../edit-log';
import { LIMITS, type Tracked } from '../model/fields';
import type { Amounts, Regimen, Schedule, ScheduleVersion, Step } from '../model/schedule';
import { amountAtTime } from '../patterns/amounts';
import { frequencyAndUnitOf, planFrom, STEP_PART } from '../patterns/plan-parts';
import { isSame } from '../same';
import { regimenOf, versionsBy } from '../schedules/revise';
import { compareText, groupBy } from '../sorted';
import { best, rank, withoutOlder } from './copies';

const LAST_DATE = '9999-12-31';

const planEditsOf = (copy: Tracked) => editsOf(copy).filter(({ fields }) => fields?.includes(PLAN));
const partChangedAt = (copy: Schedule, part: string) => changedAt(copy, (field) => field === part);

/** An edit can move the first version's start date back, which does not save that version anew. */
function backdated(first: ScheduleVersion, others: readonly ScheduleVersion[]): ScheduleVersion {
  const alike = others.filter((one) => isSame({ ...one, startDate: first.startDate }, first));
  return { ...first, startDate: alike.map((one) => one.startDate).reduce(earlierOf) };
}

/** Every side's versions. Of two for one day, the later saved stands. */
function allVersions(copies: readonly Schedule[]): ScheduleVersion[] {
  const versions = copies.flatMap((copy) =>
    versionsBy(copy, LAST_DATE).map((version) => ({ version, copy })),
  );
  return [...groupBy(versions, ({ version }) => version.effectiveFrom ?? '')]
    .sort(([a], [b]) => compareText(a, b))
    .map(([from, sameDay]) => {
      const { version } = best(sameDay, ({ version: { saved }, copy }) =>
        rank(saved.date, saved.time, partChangedAt(copy, PLAN)),
      );
      // One that is still current was replaced outright, and then its later start date stands.
      const past = sameDay.filter(({ copy }) => copy.earlierVersions.length > 0);
      return from ? version : backdated(version, [version, ...past.map((one) => one.version)]);
    });
}

/** The amounts of a day's first, second and further doses, moved to other times of day. */
function movedTo(times: string[], amounts: Amounts, from: Regimen): Amounts {
  const moved = from.times.map((time, index) => [times[index], amountAtTime(amounts, time)]);
  return { amount: amounts.amount, amountAt: Object.fromEntries(moved) };
}

/** The plan from a date on, with each part from the side that changed it last, if it fits. */
function combineRegimens(copies: readonly Schedule[], from: string | null): Regimen {
  const sides = copies.map((copy) => ({ copy, plan: regimenOf(planFrom(copy, from)) }));
  const hasPassed = (part: string) =>
    part.startsWith(STEP_PART) && part <= STEP_PART + (from ?? '');
  const dosage = best(sides, ({ copy }) =>
    rank(
      changedAt(copy, (part) => part === 'dosage' || hasPassed(part)),
      partChangedAt(copy, PLAN),
    ),
  );
  const lastToChange = (part: string, fits: (plan: Regimen) => unknown) =>
    best(
      [dosage, ...sides].filter(({ plan }) => isSame(fits(plan), fits(dosage.plan))),
      ({ copy }) => partChangedAt(copy, part),
    ).plan;

  const { times } = lastToChange('times', (plan) => plan.times.length);
  const { startDate, weekdays } = lastToChange('days', (plan) => [
    plan.pattern,
    plan.weekdays.length,
  ]);
  const stepDates = new Set(sides.flatMap(({ plan }) => plan.steps.map((step) => step.from)));
  const steps = [...stepDates].sort().flatMap((date): Step[] => {
    const plan = lastToChange(STEP_PART + date, frequencyAndUnitOf);
    const step = plan.steps.find((one) => one.from === date);
    return step ? [{ ...movedTo(times, step, plan), from: date }] : [];
  });
  const combined = { ...dosage.plan, ...movedTo(times, dosage.plan, dosage.plan) };
  // A step from before a later start date becomes the amount that it starts with.
  const plan = planFrom({ ...combined, times, startDate, weekdays, steps }, startDate);
  return regimenOf({ ...plan, steps: plan.steps.slice(0, LIMITS.steps) });
}

/** The versions of one schedule's copies: the past as each side had it, the present from all. */
export function combinePlans(copies: readonly Schedule[]) {
  const contenders = withoutOlder(copies, planEditsOf);
  const versions = allVersions(contenders);
  const current = best(versions, ({ effectiveFrom }) => effectiveFrom ?? '');
  const earlierVersions = versions.slice(0, -1);
  if (contenders.length === 1) return { ...current, earlierVersions };

  const { waivedOn, countsFrom } = best(contenders, (copy) =>
    rank(copy.waivedOn ?? '', copy.countsFrom ?? ''),
  );
  const regimen = combineRegimens(contenders, current.effectiveFrom);
  return { ...current, ...regimen, waivedOn, ...(countsFrom && { countsFrom }), earlierVersions };
}
