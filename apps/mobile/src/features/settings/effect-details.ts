import {
  clockOf,
  findById,
  fromDate,
  type DoseEntry,
  type ImportEffect,
  type KindEffect,
  type LocalDate,
  type Records,
  type Schedule,
  type SupplyItem,
  type Treatment,
} from '@treatment-log/domain';

import { showAmounts, showRegimen, showSpan, showSteps } from '@/features/schedules/schedule-words';
import { showStock } from '@/features/supplies/supply-words';
import { t } from '@/i18n';
import { asLines, dotted, showAmount, showDate, showNumber, showTime } from '@/i18n/format';

/** Everything about a schedule that decides a dose from today on. */
export function showPlan(schedule: Schedule, today: LocalDate) {
  const plan = fromDate(schedule, today);
  return dotted(
    showAmounts(plan, plan),
    showRegimen(plan),
    ...showSteps(plan),
    showSpan(schedule, today),
    !schedule.reminders && t('schedules.remindersOff'),
  );
}

const showTreatment = ({ name, status, concentration, concentrationUnit }: Treatment) =>
  dotted(
    name,
    t(`treatments.status.${status}`),
    concentration !== null && `${showNumber(concentration)} ${concentrationUnit ?? ''}`,
  );

const showDose = (dose: DoseEntry) =>
  dose.status === 'taken'
    ? dotted(showAmount(dose), showTime(clockOf(dose).time))
    : t('doses.status.skipped');

/** It is worded only once it is shown, as there can be thousands. */
export type Detail = () => { title: string; text: string };

function detailsOf<Item>(
  { added, changed, lost }: KindEffect<Item>,
  titleOf: (item: Item) => string,
  stateOf: (item: Item) => string,
  keyOf: (item: Item) => string = stateOf,
): Detail[] {
  const line = (how: 'added' | 'before' | 'after' | 'lost', item: Item) =>
    t(`backup.details.${how}`, { state: stateOf(item) });
  const detail = (item: Item, text: () => string) => () => ({ title: titleOf(item), text: text() });
  return [
    ...changed
      .filter(({ before, after }) => keyOf(before) !== keyOf(after))
      .map(({ before, after }) =>
        detail(before, () => asLines(line('before', before), line('after', after))),
      ),
    ...added.map((item) => detail(item, () => line('added', item))),
    ...lost.map((item) => detail(item, () => line('lost', item))),
  ];
}

/** What would change in the plans, stock and doses that are here now, in the user's words. */
export function listDetails(effect: ImportEffect, { treatments }: Records, today: LocalDate) {
  const nameOf = (part: Schedule | DoseEntry) => findById(treatments, part.treatmentId)?.name ?? '';
  const ownName = ({ name }: Treatment | SupplyItem) => name;
  return [
    ...detailsOf({ ...effect.treatments, added: [] }, ownName, showTreatment),
    ...detailsOf(
      { ...effect.schedules, added: effect.schedules.added.filter(nameOf) },
      (schedule) => t('backup.details.schedule', { name: nameOf(schedule) }),
      (schedule) => showPlan(schedule, today),
    ),
    ...detailsOf({ ...effect.supplies, added: [] }, ownName, (one) => showStock(one.quantity, one)),
    ...detailsOf(
      { ...effect.doses, added: [] },
      (dose) =>
        t('backup.details.dose', { name: nameOf(dose), date: showDate(clockOf(dose).date) }),
      showDose,
      ({ status, amount, unit, at }) => [status, amount, unit, at.slice(0, 16)].join(),
    ),
  ];
}
