import { z } from 'zod';

import { dateOf, type LocalDate } from '../calendar';
import { dateSchema, instantSchema } from '../model/fields';
import { findById, type CollectionName, type Collections } from '../model/records';

/** How a refusal names a record, from whatever of it can be read. */
export interface RecordPlace {
  collection: CollectionName;
  /** Counted from 1. */
  position: number;
  /** Its own name, or that of its treatment or supply. */
  name?: string;
  date?: LocalDate;
}

const NAME_LENGTH = 40;
const ifValid = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);
const dayOfInstant = instantSchema.transform((at) => dateOf(at)).pipe(dateSchema);

const cluesSchema = z
  .object({
    name: ifValid(z.string().min(1)),
    treatmentId: ifValid(z.string()),
    supplyId: ifValid(z.string()),
    at: ifValid(dayOfInstant),
    startDate: ifValid(dateSchema),
    createdAt: ifValid(dayOfInstant),
  })
  .catch({});

export function placeOf(
  owners: Pick<Collections, 'treatments' | 'supplies'>,
  collection: CollectionName,
  index: number,
  record: unknown,
): RecordPlace {
  const { name, treatmentId, supplyId, at, startDate, createdAt } = cluesSchema.parse(record);
  const owner = findById(owners.treatments, treatmentId) ?? findById(owners.supplies, supplyId);
  return {
    collection,
    position: index + 1,
    name: (name ?? owner?.name)?.slice(0, NAME_LENGTH),
    date: at ?? startDate ?? createdAt,
  };
}
