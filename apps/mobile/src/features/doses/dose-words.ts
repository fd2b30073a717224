import {
  concentrationIn,
  DOSE_STATUSES,
  dateOf,
  historyOf,
  nearerOpenDose,
  nextUnrecorded,
  roundResult,
  volumeFor,
  type DoseAmount,
  type DoseEntry,
  type LocalDate,
  type Occurrence,
  type OccurrenceStatus,
  type Records,
  type Treatment,
} from '@treatment-log/domain';

import { t } from '@/i18n';
import { showAgo, showAmount, showDayTime, showEntryTime, showNumber, spoken } from '@/i18n/format';
import type { Tone } from '@/theme/tokens';

const STATUS_TONES: Record<OccurrenceStatus, Tone> = {
  upcoming: 'neutral',
  due: 'accent',
  overdue: 'warning',
  whilePaused: 'neutral',
  taken: 'success',
  skipped: 'neutral',
};

export const doseBadge = (status: OccurrenceStatus) => ({
  label: t(`doses.status.${status}`),
  tone: STATUS_TONES[status],
});

export const namesOf = (items: { name: string }[]) => items.map(({ name }) => name).join(', ');

export const showLastTaken = (last: DoseEntry | undefined, now: Date) =>
  last ? t('doses.lastTaken', { ago: showAgo(last.at, now) }) : t('doses.neverTaken');

export const showCloseDose = (dose: DoseEntry, today: LocalDate) =>
  t('doses.close', { amount: showAmount(dose), when: showEntryTime(dose, today) });

export function showNearerDose(records: Records, occurrence: Occurrence, at: Date, now: Date) {
  const nearer = nearerOpenDose(records, occurrence, at, now);
  return nearer && t('doses.nearer', { when: showDayTime(nearer, dateOf(now)) });
}

/** For a dose of an earlier day, so that the user knows how near the next one is. */
export function showNextScheduled(
  records: Records,
  { treatment, date }: Occurrence,
  today: LocalDate,
) {
  if (date >= today) return null;
  const next = nextUnrecorded(historyOf(records, treatment), today);
  return next
    ? t('doses.nextScheduled', { when: showDayTime(next, today) })
    : t('doses.noneScheduled');
}

/** An amount as a volume, at the concentration that the user gave. */
export function showVolume(dose: DoseAmount, treatment: Treatment) {
  const perMl = concentrationIn(treatment);
  const volume = perMl && volumeFor(dose, perMl, 1);
  if (!volume) return undefined;
  const inSyringe = treatment.form === 'injection' && !volume.overSyringe;
  return t(inSyringe ? 'doses.volumeInSyringe' : 'doses.volume', {
    ml: showNumber(roundResult(volume.ml)),
    units: showNumber(roundResult(volume.syringeUnits)),
    count: roundResult(volume.syringeUnits),
    concentration: showAmount(perMl),
  });
}

/** "6 taken, 2 skipped". */
export const showTally = (doses: readonly DoseEntry[]) =>
  spoken(
    ...DOSE_STATUSES.map((status) => {
      const count = doses.filter((dose) => dose.status === status).length;
      return count > 0 && t(`doses.tally.${status}`, { count });
    }),
  );
