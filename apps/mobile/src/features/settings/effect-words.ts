import {
  amountsOn,
  clockOf,
  findById,
  laterOf,
  SHOWN_KINDS,
  type DoseEntry,
  type ImportEffect,
  type KindEffect,
  type LocalDate,
  type Records,
  type Schedule,
  type ShownKind,
  type SupplyItem,
  type Treatment,
} from '@treatment-log/domain';

import { showRegimen, showSpan } from '@/features/schedules/schedule-words';
import { showStockUnit } from '@/features/supplies/supply-words';
import { t } from '@/i18n';
import { showAmount, showDate, showNumber, showTime, spoken } from '@/i18n/format';

export const showCounts = (counts: Partial<Record<ShownKind, number>>) =>
  spoken(
    ...SHOWN_KINDS.map((name) => {
      const count = counts[name] ?? 0;
      return (
        count > 0 && t('backup.counted', { count, kind: t(`backup.kinds.${name}`, { count }) })
      );
    }),
  );

/** Such as "Added: 2 doses, 1 symptom". */
export const summarise = (effect: ImportEffect) =>
  (['added', 'changed', 'lost'] as const).flatMap((how) => {
    const list = showCounts(
      Object.fromEntries(SHOWN_KINDS.map((name) => [name, effect[name][how].length])),
    );
    return list ? [t(`backup.effect.${how}`, { list })] : [];
  });

/** Everything about a schedule that decides a dose from today on. */
export function showPlan(schedule: Schedule, today: LocalDate) {
  const { unit, steps, startDate, reminders } = schedule;
  const amountsFrom = (date: LocalDate) => {
    const { amount, amountAt } = amountsOn(schedule, date);
    const amounts = new Set(schedule.times.map((time) => amountAt[time] ?? amount));
    return [...amounts].map((one) => showAmount({ amount: one, unit })).join(' / ');
  };
  const later = steps.filter(({ from }) => from > today);
  return spoken(
    amountsFrom(laterOf(today, startDate)),
    showRegimen(schedule),
    ...later.map(({ from }) =>
      t('backup.details.step', { amount: amountsFrom(from), date: showDate(from) }),
    ),
    showSpan(schedule, today),
    !reminders && t('schedules.remindersOff'),
  );
}

export const showStock = (quantity: number, supply: SupplyItem) =>
  `${showNumber(quantity)} ${showStockUnit(quantity, supply)}`;

interface Wording<Item> {
  name(item: Item): string;
  /** What a change to it is shown by. */
  state(item: Item): string;
  what(item: Item): string;
}

/** A line is worded only once it is shown, as there can be thousands. */
export type Detail = () => string;

function detailsOf<Item>(
  { changed, lost }: KindEffect<Item>,
  { name, state, what }: Wording<Item>,
  differs = (a: Item, b: Item) => state(a) !== state(b),
): Detail[] {
  return [
    ...changed
      .filter(({ before, after }) => differs(before, after))
      .map(
        ({ before, after }) =>
          () =>
            t('backup.details.changed', {
              name: name(before),
              before: state(before),
              after: state(after),
            }),
      ),
    ...lost.map((item) => () => t('backup.details.lost', { name: name(item), what: what(item) })),
  ];
}

/** What would change in the plans, doses and stock that are here now, in the user's words. */
export function listDetails(
  effect: ImportEffect,
  { treatments }: Records,
  today: LocalDate,
): Detail[] {
  const nameOf = (part: Schedule | DoseEntry) => findById(treatments, part.treatmentId)?.name ?? '';
  const schedules: Wording<Schedule> = {
    name: nameOf,
    state: (schedule) => showPlan(schedule, today),
    what: (schedule) => t('backup.details.schedule', { plan: showPlan(schedule, today) }),
  };
  const doseState = (dose: DoseEntry) =>
    dose.status === 'taken'
      ? `${showAmount(dose)}, ${showTime(clockOf(dose).time)}`
      : t('doses.status.skipped');
  const doses: Wording<DoseEntry> = {
    name: (dose) =>
      t('backup.details.doseChanged', { name: nameOf(dose), when: showDate(clockOf(dose).date) }),
    state: doseState,
    what: (dose) => t('backup.details.dose', { what: doseState(dose) }),
  };
  return [
    ...detailsOf<Treatment>(effect.treatments, {
      name: ({ name }) => name,
      state: ({ status }) => t(`treatments.status.${status}`),
      what: () => t('backup.details.treatment'),
    }),
    ...effect.schedules.added
      .filter(nameOf)
      .map(
        (one) => () => t('backup.details.added', { name: nameOf(one), what: schedules.what(one) }),
      ),
    ...detailsOf(effect.schedules, schedules),
    ...detailsOf<SupplyItem>(effect.supplies, {
      name: ({ name }) => name,
      state: (supply) => showStock(supply.quantity, supply),
      what: () => t('backup.details.supply'),
    }),
    ...detailsOf(
      effect.doses,
      doses,
      (a, b) =>
        a.status !== b.status ||
        a.amount !== b.amount ||
        a.unit !== b.unit ||
        a.at.slice(0, 16) !== b.at.slice(0, 16),
    ),
  ];
}
