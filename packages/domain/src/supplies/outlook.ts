import { daysBetween, laterOf, shiftDate, type LocalDate } from '../calendar';
import type { Command } from '../change';
import { findById, type Records } from '../model/records';
import type { Schedule } from '../model/schedule';
import type { SupplyItem } from '../model/supply';
import { cycleDays, dosesPerCycle, hasEnded, nextDateOf } from '../schedules/pattern';
import { sum } from '../units';
import { stockNeeded } from './stock-needed';

export type StockLevel = 'enough' | 'low' | 'empty';

export function stockLevel({ quantity, lowThreshold }: SupplyItem): StockLevel {
  if (quantity === 0) return 'empty';
  return quantity <= lowThreshold ? 'low' : 'enough';
}

export const suppliesOf = (records: Records, treatmentId: string | null) =>
  records.supplies.filter((supply) => supply.treatmentId === treatmentId);

/** Supplies at or under their threshold. An archived treatment needs none. */
export const lowSupplies = (records: Records) =>
  records.supplies.filter(
    (supply) =>
      stockLevel(supply) !== 'enough' &&
      findById(records.treatments, supply.treatmentId)?.status !== 'archived',
  );

/** Rounds off binary noise first, so that 0.3 at 0.1 a day is 3 days and not 2. */
export const wholeDays = (quantity: number, dailyUse: number) =>
  Math.floor(Number((quantity / dailyUse).toPrecision(13)));

/**
 * The schedules running today, or else the first to start, and any that join them within one
 * cycle. A step that starts once another has ended never adds to it.
 */
function activeSchedules(records: Records, supply: SupplyItem, today: LocalDate): Schedule[] {
  if (findById(records.treatments, supply.treatmentId)?.status !== 'active') return [];
  const open = records.schedules.filter(
    (schedule) => schedule.treatmentId === supply.treatmentId && nextDateOf(schedule, today),
  );
  const [firstStart = today] = open.map(({ startDate }) => laterOf(startDate, today)).sort();
  return open.filter(
    (schedule) =>
      daysBetween(firstStart, schedule.startDate) < cycleDays(schedule) &&
      !open.some((other) => hasEnded(other, schedule.startDate)),
  );
}

const FURTHEST_DATE_DAYS = 36_500;

/** Null without an active schedule. A run-out date over a century away is left out. */
export function supplyOutlook(records: Records, supply: SupplyItem, today: LocalDate) {
  const dailyUse = sum(
    activeSchedules(records, supply, today).map(
      (schedule) => (stockNeeded(supply, schedule) * dosesPerCycle(schedule)) / cycleDays(schedule),
    ),
  );
  if (dailyUse === 0) return null;
  const daysLeft = wholeDays(supply.quantity, dailyUse);
  return { daysLeft, runsOutOn: daysLeft > FURTHEST_DATE_DAYS ? null : shiftDate(today, daysLeft) };
}

/** The supplies that a command moves only if told to, because a count stands in the way. */
export function suppliesHeldByCount(records: Records, despiteCount: Command, now: Date) {
  const outcome = despiteCount(records, { now, newId: () => 'preview' });
  const adjustments = (outcome.ok && outcome.change.adjustments?.add) || [];
  return adjustments
    .filter(({ detail }) => detail === 'beforeCount')
    .flatMap(({ supplyId }) => findById(records.supplies, supplyId) ?? []);
}
