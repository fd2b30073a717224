import { shiftDate, type LocalDate } from '../calendar';
import type { Command } from '../change';
import { historyOf } from '../history/history';
import { lastTakenDose } from '../history/lookups';
import { findById, type Records } from '../model/records';
import type { SupplyItem } from '../model/supply';
import { nextUnrecorded } from '../occurrences/search';
import { tryOut } from '../sequence';
import { exact, sum, type DoseAmount } from '../units';
import { doseUnitNamed, spellsUnit, stockNeeded } from './rate';
import { isEnoughFor } from './stock-rules';

export const suppliesOf = (records: Pick<Records, 'supplies'>, treatmentId: string | null) =>
  records.supplies.filter((supply) => supply.treatmentId === treatmentId);

/** Whole vials or pens that doses leave alone, from which a new one of `supply` could be taken. */
export const sparesFor = (records: Records, supply: SupplyItem) =>
  suppliesOf(records, supply.treatmentId).filter(
    ({ id, perDoseUse, unit }) => id !== supply.id && perDoseUse === 0 && !doseUnitNamed(unit),
  );

const CONTENTS = ['dose', 'mL', 'mg', 'mcg', 'g', 'IU', 'pump', 'drop', 'click'];

/** Whether it counts what is left in one vial, pen or bottle, rather than separate items. */
export const isOneContainer = ({ unit, perDoseUse, openedOn, useWithinDays }: SupplyItem) =>
  openedOn !== null ||
  useWithinDays !== null ||
  (perDoseUse > 0 && CONTENTS.some((name) => spellsUnit(unit, name)));

const isTooLittleFor = (dose: DoseAmount, supply: SupplyItem) =>
  !isEnoughFor(stockNeeded(supply, dose), supply.quantity);

export type TreatmentDose = DoseAmount & { treatmentId: string };

/** The supplies that cannot cover these doses together, each with what they need of it. */
export const suppliesTooLowFor = (records: Records, doses: readonly TreatmentDose[]) =>
  records.supplies.flatMap((supply) => {
    const own = doses.filter(({ treatmentId }) => treatmentId === supply.treatmentId);
    const needed = exact(sum(own.map((dose) => stockNeeded(supply, dose))));
    return isEnoughFor(needed, supply.quantity) ? [] : [{ supply, needed }];
  });

export type StockLevel = 'enough' | 'low' | 'empty';

/** Too little for the next dose is low, whatever the threshold. */
export function stockLevel(records: Records, supply: SupplyItem, today: LocalDate): StockLevel {
  if (supply.quantity === 0) return 'empty';
  // At the threshold, but for what rounding left.
  if (isEnoughFor(supply.quantity, supply.lowThreshold)) return 'low';
  const treatment = findById(records.treatments, supply.treatmentId);
  if (!treatment) return 'enough';
  const history = historyOf(records, treatment);
  const next = treatment.asNeeded
    ? lastTakenDose(records, treatment.id)
    : nextUnrecorded(history, today);
  return next && isTooLittleFor(next, supply) ? 'low' : 'enough';
}

/** The last day of the period on the user's label. */
export const lastUsableDay = ({
  openedOn,
  useWithinDays,
}: Pick<SupplyItem, 'openedOn' | 'useWithinDays'>): LocalDate | null =>
  openedOn && useWithinDays ? shiftDate(openedOn, useWithinDays) : null;

/** The supplies that a command moves only if told to, because a count stands in the way. */
export const suppliesHeldByCount = (records: Records, despiteCount: Command, now: Date) =>
  (tryOut(records, despiteCount, now)?.change.adjustments?.add ?? [])
    .filter(({ detail }) => detail === 'beforeCount')
    .flatMap(({ supplyId }) => findById(records.supplies, supplyId) ?? []);
