import { dateOf, type LocalDate } from '../calendar';
import { accept, edited, type Command, type Context } from '../change';
import { changedAt } from '../edit-log';
import { dateSchema, LIMITS, noteSchema } from '../model/fields';
import { findById, type Records } from '../model/records';
import {
  openedOnProblem,
  positiveQuantitySchema,
  typedQuantitySchema,
  type SupplyItem,
} from '../model/supply';
import { refuse } from '../problems';
import { exact } from '../units';
import { keepingDraws } from './keep-draws';
import { moveStock, type Movement } from './ledger';
import { coveringShortfalls, dosesThatFellShort } from './shortfalls';
import { takenFrom } from './stock-rules';

const isValidNote = (note: string) => noteSchema.safeParse(note).success;
const noted = (note: string) => (note.trim() === '' ? {} : { note });

interface RestockOptions {
  note?: string;
  /** The doses that found too little stock really came out of this restock. */
  coversShortfall?: boolean;
}

export const restockSupply =
  (id: string, added: number, { note = '', coversShortfall }: RestockOptions = {}): Command =>
  (records, context) => {
    const supply = findById(records.supplies, id);
    if (!supply) return refuse('notFound');
    if (!positiveQuantitySchema.safeParse(added).success) return refuse('invalid', 'quantity');
    if (!isValidNote(note)) return refuse('invalid', 'note');
    if (supply.quantity + added > LIMITS.storedQuantity / 2) return refuse('tooMuchStock');

    const restock: Movement = { supply, delta: exact(added), reason: 'restock', ...noted(note) };
    const short = coversShortfall ? dosesThatFellShort(records, supply) : [];
    return accept(keepingDraws(records, coveringShortfalls([restock], short, context), context));
  };

function count(supply: SupplyItem, quantity: number, { now }: Context): Movement {
  const counted = exact(quantity);
  return {
    supply: { ...supply, countedAt: now.toISOString() },
    delta: exact(counted - supply.quantity),
    reason: 'correction',
    counted,
  };
}

/** A correction is a count: the user types what is there, and that stands. */
export const countSupply =
  (id: string, quantity: number, { note = '' } = {}): Command =>
  (records, context) => {
    const supply = findById(records.supplies, id);
    if (!supply) return refuse('notFound');
    if (!typedQuantitySchema.safeParse(quantity).success) return refuse('invalid', 'quantity');
    if (!isValidNote(note)) return refuse('invalid', 'note');
    return accept(moveStock([{ ...count(supply, quantity, context), ...noted(note) }], context));
  };

/** What the supply held when it was last opened or added, unless that was in another unit. */
export function fullQuantityOf(records: Records, supply: SupplyItem): number | undefined {
  const unitSince = changedAt(supply, (field) => field === 'unit');
  return records.adjustments.findLast(
    ({ supplyId, detail, at }) =>
      supplyId === supply.id && at > unitSince && (detail === 'opened' || detail === 'opening'),
  )?.delta;
}

interface NewOne {
  quantity: number;
  openedOn: LocalDate;
  /** The supply of spares that it was taken from. */
  spareId: string | null;
  /** The doses that found too little stock really came out of the new one. */
  coversShortfall?: boolean;
}

/** Logs what is left as thrown away, and counts the new one. */
export const openNewOne =
  (id: string, { quantity, openedOn, spareId, coversShortfall }: NewOne): Command =>
  (records, context) => {
    const [old, spares] = [findById(records.supplies, id), findById(records.supplies, spareId)];
    if (!old || (spareId !== null && (!spares || spares === old))) return refuse('notFound');
    if (!positiveQuantitySchema.safeParse(quantity).success) return refuse('invalid', 'quantity');
    if (!dateSchema.safeParse(openedOn).success) return refuse('invalid', 'openedOn');
    if (openedOnProblem(openedOn, dateOf(context.now))) return refuse('futureDate', 'openedOn');

    const emptied = { ...edited(old, { openedOn }, context), quantity: 0 };
    const fromSpares: Movement[] = spares
      ? [
          {
            supply: spares,
            delta: -takenFrom(spares.quantity, 1),
            reason: 'correction',
            detail: 'spareTaken',
          },
        ]
      : [];
    const movements: Movement[] = [
      ...fromSpares,
      { supply: old, delta: -old.quantity, reason: 'correction', detail: 'discarded' },
      { ...count(emptied, quantity, context), detail: 'opened' },
    ];
    const moving = movements.filter(({ delta }) => delta !== 0);
    return accept(
      coveringShortfalls(moving, coversShortfall ? dosesThatFellShort(records, old) : [], context),
    );
  };
