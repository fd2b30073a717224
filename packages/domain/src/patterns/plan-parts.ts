import type { LocalDate } from '../calendar';
import type { Amounts, Regimen } from '../model/schedule';
import { amountAtTime, fromDate } from './amounts';

/** What a rate is made of, apart from its amounts. */
export const frequencyAndUnitOf = (regimen: Regimen) => {
  const { unit, pattern, weekdays, intervalDays, intervalMonths, cycle, times } = regimen;
  return [unit, pattern, weekdays.length, intervalDays, intervalMonths, cycle, times.length];
};

const amountsInOrder = (amounts: Amounts, { times }: Regimen) =>
  times.map((time) => amountAtTime(amounts, time));

export const STEP_PART = 'step ';

/** The plan from a date on, or the whole of it. */
export const planFrom = <Plan extends Regimen>(plan: Plan, date: LocalDate | null) =>
  date ? fromDate(plan, date) : plan;

/**
 * A plan in the parts that a merge can take from different sides. How much and how often are one
 * part, so that a merge never makes a rate that nobody entered.
 */
export function partsOfPlan(plan: Regimen): Record<string, unknown> {
  const steps = plan.steps.map((step) => [STEP_PART + step.from, amountsInOrder(step, plan)]);
  return {
    dosage: [amountsInOrder(plan, plan), frequencyAndUnitOf(plan)],
    times: plan.times,
    days: [plan.startDate, plan.weekdays],
    // No side supplies this one. It is logged for the doses that were taken early.
    dates: [
      plan.startDate,
      plan.pattern,
      plan.weekdays,
      plan.intervalDays,
      plan.intervalMonths,
      plan.cycle,
    ],
    ...Object.fromEntries(steps),
  };
}
