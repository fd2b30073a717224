// A merge tells by the plan which doses are one. A change of plan must not part or join them again.
import type { LocalDate } from '../calendar';
import { edited, followedBy, type Change, type Context } from '../change';
import { dosesOf } from '../history/dose-index';
import { isScheduled, type DoseEntry, type ScheduledDose } from '../model/dose';
import type { Records } from '../model/records';
import { recordedKeyOf } from '../patterns/slots';
import { keepingApart } from './keep-apart';

const isJoinedByPlan = (dose: ScheduledDose & { mergedFrom?: DoseEntry[] }) =>
  dose.mergedFrom?.some((copy) => isScheduled(copy) && recordedKeyOf(copy) !== recordedKeyOf(dose));

/** Settles a treatment's entries as they are shown, for a change of its plan from a date on. */
export function keepingEntries(
  before: Records,
  treatmentId: string,
  from: LocalDate,
  context: Context,
): Change {
  const { byOccurrence } = dosesOf(before.doses, treatmentId);
  const joined = byOccurrence.filter(isJoinedByPlan).map((dose) => edited(dose, {}, context));
  const affected = byOccurrence.filter(({ occurrence }) => occurrence.date >= from);
  const saving = followedBy({ doses: { replace: affected } }, { doses: { replace: joined } });
  const stored = new Set<DoseEntry>(affected);
  const replace = keepingApart(before, saving, context).doses?.replace?.filter(
    (dose) => !stored.has(dose),
  );
  return replace?.length ? { doses: { replace } } : {};
}
