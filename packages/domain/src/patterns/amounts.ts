import { laterOf, type LocalDate, type LocalTime } from '../calendar';
import type { Amounts, Regimen } from '../model/schedule';

/** The amounts of the step that a date lies in. */
export const amountsOn = (regimen: Regimen, date: LocalDate): Amounts =>
  regimen.steps.findLast((step) => step.from <= date) ?? regimen;

export const amountAtTime = ({ amount, amountAt }: Amounts, time: LocalTime) =>
  amountAt[time] ?? amount;

/** The regimen as it stands from a date on: the step in force gives its amounts. */
export function fromDate<Plan extends Regimen>(regimen: Plan, date: LocalDate): Plan {
  const from = laterOf(date, regimen.startDate);
  const { amount, amountAt } = amountsOn(regimen, from);
  return { ...regimen, amount, amountAt, steps: regimen.steps.filter((step) => step.from > from) };
}
