import { earlierOf, laterOf } from '../calendar';
import { timesRecordedFor } from '../cover/keep-apart';
import { apartFromAll, changedAt, vaguelyChangedAt } from '../edit-log';
import { isScheduled, type DoseEntry } from '../model/dose';
import { isSame } from '../same';
import { byEntryTime, compareText } from '../sorted';
import { combineFields, jointIdentity, lastToChange } from './combine';
import { best, rank } from './copies';

const DRAWS_DEPEND_ON = ['status', 'amount', 'unit', 'treatmentId'] as const;

/** One dose from copies that were edited apart. Without fitting draws, the recount draws anew. */
export function combineDoseCopies(copies: readonly DoseEntry[]): DoseEntry {
  const dose = combineFields(copies, [
    ['amount', 'unit'],
    ['treatmentId', 'scheduleId', 'scheduledFor', 'occurrence', 'oneOff'],
  ]);
  // The time of a skip is not when the dose was taken.
  const sameStatus = copies.filter(({ status }) => status === dose.status);
  const { at, takenAt, utcOffset } = lastToChange(sameStatus, ['at', 'utcOffset']);
  const fitting = copies.filter((copy) => DRAWS_DEPEND_ON.every((key) => copy[key] === dose[key]));
  return {
    ...dose,
    ...apartFromAll(copies),
    at,
    takenAt,
    utcOffset,
    site: dose.status === 'taken' ? dose.site : null,
    draws: fitting.length > 0 ? lastToChange(fitting, ['draws']).draws : [],
  };
}

const FACTS = ['status', 'at', 'amount', 'unit'];

const correctedAt = (dose: DoseEntry) =>
  laterOf(
    changedAt(dose, (field) => FACTS.includes(field)),
    vaguelyChangedAt(dose),
  );

/** Once an edit has dropped the copies, only these times tell the entry from its twins' neighbours. */
function withTwinTimes(kept: DoseEntry, twins: readonly DoseEntry[]): DoseEntry {
  if (!isScheduled(kept)) return kept;
  const [, ...twinTimes] = [kept, ...twins.filter(isScheduled)]
    .filter(({ occurrence }) => occurrence.date === kept.occurrence.date)
    .flatMap(timesRecordedFor)
    .filter((time, at, all) => all.findIndex((one) => isSame(one, time)) === at);
  return twinTimes.length > 0 ? { ...kept, occurrence: { ...kept.occurrence, twinTimes } } : kept;
}

/**
 * One entry for a dose that both sides recorded: the corrected one, or else a taken one before a
 * skip, or else the earlier. It gains a note or site that only the other has.
 */
export function combineDoseTwins(twins: readonly DoseEntry[]): DoseEntry {
  const inTime = [...twins].sort((a, b) => byEntryTime(a, b) || compareText(a.id, b.id));
  const kept = best(inTime, (dose) => rank(correctedAt(dose), dose.status === 'taken' ? '1' : ''));
  // The reason for a skip is no note for a taken dose.
  const alike = [kept, ...inTime].filter(({ status }) => status === kept.status);
  const sourceOf = (detail: 'note' | 'site') =>
    best(alike, (dose) =>
      rank(
        changedAt(dose, (field) => field === detail),
        dose[detail] ? '1' : '',
      ),
    );
  // Whatever one side added after recording it, such as a schedule, came after this entry.
  const createdAt = alike.map((dose) => dose.createdAt).reduce(earlierOf);
  return {
    ...withTwinTimes(kept, inTime),
    ...apartFromAll(twins),
    ...jointIdentity(twins, { ...kept, createdAt }),
    createdAt,
    note: sourceOf('note').note,
    site: sourceOf('site').site,
  };
}
