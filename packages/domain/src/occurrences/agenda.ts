import { dateOf, type LocalDate } from '../calendar';
import { historiesOf, type TreatmentHistory } from '../history/history';
import { entriesOn } from '../history/lookups';
import type { DoseEntry } from '../model/dose';
import type { Records } from '../model/records';
import { byEntryTime, groupBy } from '../sorted';
import {
  inTimeOrder,
  isMissed,
  isOpen,
  occurrencesOn,
  resolveDay,
  statusOf,
  type Occurrence,
} from './occurrences';
import { nextUnrecorded } from './search';

export const occurrencesOfAll = (histories: readonly TreatmentHistory[], date: LocalDate) =>
  histories.flatMap((history) => occurrencesOn(history, date)).sort(inTimeOrder);

export interface DayAgenda {
  occurrences: Occurrence[];
  /** One-off doses, doses taken for another day, and those whose occurrence has gone. */
  otherDoses: DoseEntry[];
}

export function agendaOf(histories: readonly TreatmentHistory[], date: LocalDate): DayAgenda {
  const occurrences = occurrencesOfAll(histories, date);
  const inRows = new Set<DoseEntry | null>(occurrences.map(({ dose }) => dose));
  const otherDoses = histories.flatMap((history) => [
    ...resolveDay(history, date).otherDoses,
    ...entriesOn(history.doses.byTime, date).filter(
      (dose) => (dose.oneOff || dose.status === 'taken') && !inRows.has(dose),
    ),
  ]);
  return { occurrences, otherDoses: [...new Set(otherDoses)].sort(byEntryTime) };
}

export const agendaFor = (records: Records, date: LocalDate) =>
  agendaOf(historiesOf(records), date);

/** The first open occurrence of any treatment from a date on. */
export const nextOnAgenda = (records: Records, from: LocalDate) =>
  historiesOf(records)
    .flatMap((history) => nextUnrecorded(history, from) ?? [])
    .sort(inTimeOrder)[0] ?? null;

/** Occurrences in time order, gathered under their date and time. */
export const byTimeOfDay = (occurrences: readonly Occurrence[]) => [
  ...groupBy(occurrences, ({ date, time }) => `${date} ${time}`).values(),
];

/** `ahead` also marks a past day that only a backdated start has given doses. */
export type DayMark = 'none' | 'ahead' | 'missed' | 'partial' | 'complete';

/** How far some occurrences have been recorded. */
export function tallyOf(occurrences: readonly Occurrence[], now: Date) {
  const open = occurrences.filter(isOpen);
  const recorded = occurrences.filter(({ dose }) => dose).length;
  const waiting = open.filter((occurrence) => statusOf(occurrence, now) !== 'upcoming').length;
  return { recorded, total: recorded + open.length, waiting };
}

export function markOf(occurrences: readonly Occurrence[], now: Date): DayMark {
  const recorded = occurrences.some(({ dose }) => dose);
  const open = occurrences.filter(isOpen);
  if (open.length === 0) return recorded ? 'complete' : 'none';
  if (recorded) return 'partial';
  return open.some((one) => isMissed(one, now) && one.date < dateOf(now)) ? 'missed' : 'ahead';
}
