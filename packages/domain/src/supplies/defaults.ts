import { dateOf, shiftDate, type LocalDate } from '../calendar';
import { accept, type Command } from '../change';
import { concentrationIn, volumeOf } from '../concentration';
import { historyOf, type TreatmentHistory } from '../history/history';
import type { DoseUnit } from '../model/fields';
import { findById, type Records } from '../model/records';
import type { SupplyItem, UseRate } from '../model/supply';
import type { Treatment } from '../model/treatment';
import { occurrencesBetween } from '../occurrences/search';
import { amountAtTime, fromDate } from '../patterns/amounts';
import { datesFrom, firstOf, hasEnded } from '../patterns/versions';
import { refuse } from '../problems';
import { exact, sum, type DoseAmount } from '../units';
import { addSupply, editSupply } from './commands';
import { suppliesOf } from './levels';
import { impliedRate, rateCorrection, spellsUnit, stockNeeded } from './rate';
import { isEnoughFor } from './stock-rules';

/** The amounts that the schedules ask for from today on, the present one first. */
const plannedDoses = ({ schedules }: TreatmentHistory, today: LocalDate): DoseAmount[] =>
  schedules
    .filter((schedule) => !hasEnded(schedule, today))
    .sort((a, b) => Number(a.startDate > today) - Number(b.startDate > today))
    .map((schedule) => fromDate(schedule, today))
    .flatMap((schedule) =>
      [schedule, ...schedule.steps].flatMap((amounts) =>
        schedule.times.map((time) => ({
          amount: amountAtTime(amounts, time),
          unit: schedule.unit,
        })),
      ),
    );

/** The doses that a supply's rate has to suit: the planned ones, or else the latest taken. */
export function expectedDoses(history: TreatmentHistory, today: LocalDate): DoseAmount[] {
  const planned = plannedDoses(history, today);
  const last = history.doses.byTime.findLast(({ status }) => status === 'taken');
  return planned.length > 0 || !last ? planned : [{ amount: last.amount, unit: last.unit }];
}

export const usualDose = (history: TreatmentHistory, today: LocalDate): DoseAmount | null =>
  expectedDoses(history, today)[0] ?? null;

/** The correction to offer for a stored supply's rate, if its treatment's entries call for one. */
export function offeredRate(records: Records, supply: SupplyItem, today: LocalDate) {
  const treatment = findById(records.treatments, supply.treatmentId);
  if (!treatment) return null;
  return rateCorrection(supply, treatment, expectedDoses(historyOf(records, treatment), today));
}

const COUNTED_AS: Partial<Record<DoseUnit, string>> = {
  tablet: 'tablets',
  capsule: 'capsules',
  patch: 'patches',
  pump: 'pumps',
  drop: 'drops',
};

const UNITS_BY_FORM: Record<Treatment['form'], string[]> = {
  injection: ['doses', 'mL', 'mg', 'vials', 'pens', 'syringes', 'needles'],
  tablet: ['tablets', 'doses'],
  capsule: ['capsules', 'doses'],
  topical: ['doses', 'patches', 'pumps', 'g', 'mL'],
  liquid: ['doses', 'mL', 'drops'],
  other: ['doses', 'tablets', 'capsules', 'patches', 'mL', 'mg'],
};

export const SPARE_UNITS = ['vials', 'pens', 'bottles', 'boxes'];

/** Whether it names something that may well hold several doses. */
export const isPackUnit = (unit: string) =>
  ['vial', 'pen', 'bottle', 'box'].some((name) => spellsUnit(unit, name));

/** What a treatment's spares are likeliest to be. */
export function spareUnitFor(records: Records, { id, form }: Treatment) {
  if (form !== 'injection') return form === 'liquid' ? 'bottles' : 'boxes';
  const words = suppliesOf(records, id).flatMap(({ name, unit }) => [unit, ...name.split(' ')]);
  return words.some((word) => spellsUnit(word, 'pen')) ? 'pens' : 'vials';
}

/** The units in which a treatment's supply could be counted, the likeliest first. */
export function supplyUnitsFor(treatment: Treatment | undefined, doseUnit = treatment?.unit) {
  if (!treatment || !doseUnit) return ['needles', 'syringes', 'vials', 'patches', 'mL'];
  const concentration = concentrationIn(treatment);
  const isMeasured =
    doseUnit === 'mL' ||
    (concentration && volumeOf({ amount: 1, unit: doseUnit }, concentration) !== null);
  const likeliest = isMeasured ? 'mL' : COUNTED_AS[doseUnit];
  const asDosed = COUNTED_AS[doseUnit] ?? doseUnit;
  return [
    ...new Set([...(likeliest ? [likeliest] : []), ...UNITS_BY_FORM[treatment.form], asDosed]),
  ];
}

/** Rounds a threshold such as 0.666666 up, as far as the stock still reaches it at the same dose. */
function tidied(threshold: number, quantity: number, oneDose: number): number {
  if (threshold === Number(threshold.toFixed(3))) return threshold;
  const remainder = (quantity - threshold) % oneDose;
  // How far above it the stock stands one dose before it is low.
  const room = remainder > oneDose / 100 ? remainder : oneDose;
  const roundedUp = [100, 1000, 10_000].map((scale) => Math.ceil(threshold * scale - 0.05) / scale);
  return roundedUp.find((tidy) => tidy > 0 && !isEnoughFor(threshold + room, tidy)) ?? threshold;
}

/** A week's use, and at least two doses' worth, where that is under the quantity. */
export function usualThreshold(
  history: TreatmentHistory,
  rate: UseRate,
  quantity: number,
  today: LocalDate,
): number {
  const [first] = firstOf(datesFrom(history.schedules, today), 1);
  const week = first ? occurrencesBetween(history, first, shiftDate(first, 6)) : [];
  const usual = usualDose(history, today);
  const oneDose = usual ? stockNeeded(rate, usual) : rate.perDoseUse;
  const weeksUse = exact(sum(week.map((dose) => stockNeeded(rate, dose))));
  const twoDoses = exact(2 * oneDose);
  const fitting = [Math.max(weeksUse, twoDoses), twoDoses].find(
    (threshold) => !isEnoughFor(quantity, threshold),
  );
  return tidied(fitting ?? 0, quantity, oneDose);
}

/** The threshold to offer a supply that has none, once it holds enough for one. Otherwise 0. */
export function offeredThreshold(records: Records, supply: SupplyItem, today: LocalDate) {
  const treatment = findById(records.treatments, supply.treatmentId);
  if (!treatment || supply.lowThreshold > 0) return 0;
  return usualThreshold(historyOf(records, treatment), supply, supply.quantity, today);
}

export const takeOfferedThreshold =
  (id: string): Command =>
  (records, context) => {
    const supply = findById(records.supplies, id);
    const lowThreshold = supply && offeredThreshold(records, supply, dateOf(context.now));
    return lowThreshold ? editSupply(id, { lowThreshold })(records, context) : accept({});
  };

/** The unit and rate that a treatment's own entries imply for its supply. */
export function usualUse(treatment: Treatment, usual: DoseAmount | null) {
  const [unit = 'doses'] = supplyUnitsFor(treatment, usual?.unit);
  return { unit, ...impliedRate(unit, treatment, usual) };
}

/** Adds that supply, with nothing but its quantity given. */
export const addUsualSupply =
  (treatmentId: string, quantity: number, today: LocalDate): Command =>
  (records, context) => {
    const treatment = findById(records.treatments, treatmentId);
    if (!treatment) return refuse('notFound');
    const history = historyOf(records, treatment);
    const use = usualUse(treatment, usualDose(history, today));
    const lowThreshold = usualThreshold(history, use, quantity, today);
    const draft = {
      name: treatment.name,
      ...use,
      lowThreshold,
      openedOn: null,
      useWithinDays: null,
    };
    return addSupply(treatmentId, draft, quantity)(records, context);
  };
