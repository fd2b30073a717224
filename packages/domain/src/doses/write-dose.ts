import {
  accept,
  edited,
  followedBy,
  stampAfter,
  type Change,
  type Context,
  type Outcome,
} from '../change';
import { doseTimeProblem } from '../entry-time';
import { doseDetailsSchema, type DoseDetails, type DoseEntry } from '../model/dose';
import { findById, type Records } from '../model/records';
import { refuse, refuseInvalid } from '../problems';
import { settleStock } from '../supplies/settle-stock';

export interface DoseInput extends DoseDetails {
  /** Left out, a new dose is at the instant of saving and an edited one keeps its time. */
  at?: Date;
  /** Move stock even for a dose from before the latest count. */
  despiteCount?: boolean;
}

export type Placement = Omit<DoseEntry, keyof DoseDetails | 'takenAt' | 'draws'>;

/** Taking a scheduled dose that was skipped is a new recording in all but its id. */
export const isTakingSkipped = (dose: DoseEntry, status: DoseInput['status']) =>
  !dose.oneOff && dose.status === 'skipped' && status === 'taken';

/** The one way that a dose is written: checked, and together with its stock. */
export function writeDose(
  records: Pick<Records, 'treatments' | 'supplies'>,
  before: DoseEntry | null,
  placement: Placement,
  input: DoseInput,
  context: Context,
): Outcome {
  const details = doseDetailsSchema.safeParse(input);
  if (!details.success) return refuseInvalid(details.error);
  const treatment = findById(records.treatments, placement.treatmentId);
  if (!treatment) return refuse('notFound');

  const { at } = placement;
  const isTaken = input.status === 'taken';
  const timeIsNew =
    (at !== before?.at && (isTaken || input.at !== undefined)) ||
    (before !== null && isTakingSkipped(before, input.status));
  const problem = timeIsNew && doseTimeProblem(new Date(at), treatment, context.now);
  if (problem) return { ok: false, problem, field: 'at' };

  const site = isTaken ? details.data.site : null;
  const draft = { ...placement, takenAt: isTaken ? at : null, ...details.data, site, draws: [] };
  // By these, the rules of stock tell a time that a wrong clock left from one that is set now.
  const savedNow = {
    ...draft,
    draws: before?.draws ?? [],
    updatedAt: stampAfter(draft.updatedAt, context.now),
  };
  const stock = settleStock(
    records.supplies,
    before,
    savedNow,
    input.despiteCount ?? false,
    context,
  );
  const dose = { ...draft, draws: stock.draws };
  const doses = before ? { replace: [edited(before, dose, context)] } : { add: [dose] };
  return accept({ ...stock.change, doses }, { id: dose.id });
}

/**
 * Makes one change out of a write for each of many different doses. Only stock passes from one to
 * the next, so the history is not copied for each. The first refusal refuses them all.
 */
export function writeEach<Item>(
  records: Records,
  items: readonly Item[],
  write: (item: Item, withStock: Records) => Outcome,
): Outcome {
  let { supplies } = records;
  let moved: Change = {};
  const changes: Change[] = [];
  for (const item of items) {
    const outcome = write(item, { ...records, supplies });
    if (!outcome.ok) return outcome;
    const replace = outcome.change.supplies?.replace ?? [];
    supplies = supplies.map((supply) => findById(replace, supply.id) ?? supply);
    moved = followedBy(moved, { supplies: { replace } });
    changes.push(outcome.change);
  }
  const doses = {
    add: changes.flatMap((change) => change.doses?.add ?? []),
    replace: changes.flatMap((change) => change.doses?.replace ?? []),
    remove: changes.flatMap((change) => change.doses?.remove ?? []),
  };
  const adjustments = { add: changes.flatMap((change) => change.adjustments?.add ?? []) };
  return accept({ ...moved, doses, adjustments }, { id: doses.add[0]?.id });
}
