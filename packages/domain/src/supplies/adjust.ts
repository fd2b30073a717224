import type { LocalDate } from '../calendar';
import { accept, edited, type Command, type Context } from '../change';
import { dosesOfTreatment } from '../history/lookups';
import type { DoseEntry } from '../model/dose';
import { dateSchema, LIMITS, noteSchema } from '../model/fields';
import { findById, type Records } from '../model/records';
import { positiveQuantitySchema, typedQuantitySchema, type SupplyItem } from '../model/supply';
import { refuse } from '../problems';
import { exact } from '../units';
import { moveStock, type Movement } from './ledger';
import { doseMovement } from './settle-stock';
import { drawOn, isBeforeCount, shortfallOf, takenFrom } from './stock-rules';

const isValidNote = (note: string) => noteSchema.safeParse(note).success;
const noted = (note: string) => (note.trim() === '' ? {} : { note });

/** The doses that found too little stock since the last restock or count, oldest first. */
export function dosesThatFellShort(records: Records, supply: SupplyItem) {
  const since =
    records.adjustments.findLast(
      ({ supplyId, reason, counted }) =>
        supplyId === supply.id && (reason === 'restock' || counted !== undefined),
    )?.at ?? '';
  return dosesOfTreatment(records, supply.treatmentId ?? '').flatMap((dose) => {
    const isRecent = (dose.createdAt >= since || dose.at >= since) && !isBeforeCount(dose, supply);
    const draw = isRecent && drawOn(supply, dose);
    return draw && shortfallOf(dose, draw) > 0 ? [{ dose, draw }] : [];
  });
}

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

    let left = exact(added);
    const movements: Movement[] = [{ supply, delta: left, reason: 'restock', ...noted(note) }];
    const doses: DoseEntry[] = [];
    for (const { dose, draw: old } of coversShortfall ? dosesThatFellShort(records, supply) : []) {
      const more = takenFrom(left, shortfallOf(dose, old));
      if (more === 0) break;
      left = exact(left - more);
      const draw = { ...old, used: exact(old.used + more) };
      const draws = dose.draws.map((one) => (one === old ? draw : one));
      doses.push(edited(dose, { draws }, context));
      movements.push(doseMovement(supply, dose, 'cameOutOfRestock', { draw, delta: -more }));
    }
    return accept({ ...moveStock(movements, context), doses: { replace: doses } });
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

/** What the supply held when it was last opened, or else when it was added. */
export function fullQuantityOf(records: Records, supply: SupplyItem): number | undefined {
  return records.adjustments.findLast(
    ({ supplyId, detail }) =>
      supplyId === supply.id && (detail === 'opened' || detail === 'opening'),
  )?.delta;
}

interface NewOne {
  quantity: number;
  openedOn: LocalDate;
  /** The supply of spares that it was taken from. */
  spareId: string | null;
}

/** Logs what is left as thrown away, and counts the new one. */
export const openNewOne =
  (id: string, { quantity, openedOn, spareId }: NewOne): Command =>
  (records, context) => {
    const [old, spares] = [findById(records.supplies, id), findById(records.supplies, spareId)];
    if (!old || (spareId !== null && (!spares || spares === old))) return refuse('notFound');
    if (!positiveQuantitySchema.safeParse(quantity).success) return refuse('invalid', 'quantity');
    if (!dateSchema.safeParse(openedOn).success) return refuse('invalid', 'openedOn');

    const emptied = { ...edited(old, { openedOn }, context), quantity: 0 };
    const movements: Movement[] = [
      { supply: old, delta: -old.quantity, reason: 'correction', detail: 'discarded' },
      { ...count(emptied, quantity, context), detail: 'opened' },
    ];
    if (spares) {
      const delta = -takenFrom(spares.quantity, 1);
      movements.push({ supply: spares, delta, reason: 'correction', detail: 'spareTaken' });
    }
    const moving = movements.filter(({ delta }) => delta !== 0);
    return accept(moveStock(moving, context));
  };
