import { shiftDate, type LocalDate } from '../calendar';
import type { Command } from '../change';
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
import { addSupply } from './commands';
import { impliedRate, rateCorrection, stockNeeded } from './rate';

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
  return [Math.max(weeksUse, twoDoses), twoDoses].find((threshold) => threshold < quantity) ?? 0;
}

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
