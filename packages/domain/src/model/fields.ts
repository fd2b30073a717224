import { z } from 'zod';

import { flag } from '../problems';

export const LIMITS = {
  nameLength: 120,
  unitLength: 30,
  noteLength: 5000,
  amount: 100_000,
  typedQuantity: 1_000_000,
  /** Six decimals of this still fit a double exactly. */
  storedQuantity: 1_000_000_000,
  timesPerDay: 6,
  intervalDays: 365,
  intervalMonths: 12,
  steps: 52,
  useWithinDays: 3650,
} as const;

/** Every form offers these. */
export const COMMON_DOSE_UNITS = ['mg', 'mcg', 'mL', 'IU', 'tablet'] as const;
export const DOSE_UNITS = [...COMMON_DOSE_UNITS, 'capsule', 'patch', 'pump', 'drop', 'g'] as const;
export type DoseUnit = (typeof DOSE_UNITS)[number];

export const idSchema = z.string().min(1).max(100);
/** Always as `toISOString` writes it, so that instants compare as text. */
export const instantSchema = z.iso.datetime({ precision: 3 });
export const EARLIEST_DATE = '1970-01-01';
export const dateSchema = z.iso
  .date({ abort: true })
  .refine((date) => date >= EARLIEST_DATE && date < '2200', flag({ code: 'implausibleYear' }));
export const timeSchema = z.iso.time({ precision: -1 });
/** A date that the clock gave. One that was reset to 1970 shows the day before, west of Greenwich. */
export const clockDateSchema = z.union([dateSchema, z.literal('1969-12-31')]);
export const wallClockSchema = z.object({ date: clockDateSchema, time: timeSchema });

export const nameSchema = z.string().trim().min(1).max(LIMITS.nameLength);
export const unitNameSchema = z.string().trim().min(1).max(LIMITS.unitLength);
export const noteSchema = z.string().max(LIMITS.noteLength);
export const doseUnitSchema = z.enum(DOSE_UNITS);
export const amountSchema = z.number().positive().max(LIMITS.amount);
export const quantitySchema = z.number().min(0).max(LIMITS.storedQuantity);

const loggedEditSchema = z.object({
  at: instantSchema,
  /** What it changed, if that is known. */
  fields: z.array(z.string().max(LIMITS.nameLength)).optional(),
  /** The time by which other copies know it, if `at` has been corrected. */
  stampedAt: instantSchema.optional(),
});
export type LoggedEdit = z.infer<typeof loggedEditSchema>;

export const identity = {
  id: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  edits: z.array(loggedEditSchema).optional(),
  /** The ids of the records that a merge found to be this same one. */
  mergedIds: z.array(idSchema).optional(),
};

/** Any record that can change. */
export type Tracked = z.infer<z.ZodObject<typeof identity>> & {
  mergedFrom?: readonly object[];
  sources?: object;
};

/** When one device had last used a treatment, a supply, or a treatment and its supply. */
const useSchema = z.array(z.object({ id: idSchema, at: instantSchema })).max(2);
export type Use = z.infer<typeof useSchema>;

/** Which devices a merge had a record's copies from. It lapses once anything is used again. */
const sourcesOf = <Schema extends z.ZodType>(schema: Schema) =>
  z.object({
    latestUseAt: instantSchema,
    /** Each is the place of one of the record's copies, or an older copy in full. */
    copies: z.array(z.object({ copy: z.union([z.int().min(0), schema]), use: useSchema })),
  });

type Sourced<Schema extends z.ZodType> = z.infer<Schema> & {
  sources?: z.infer<ReturnType<typeof sourcesOf<Schema>>>;
};

export function sourced<Schema extends z.ZodObject>(schema: Schema) {
  const extended = (schema as z.ZodObject).safeExtend({ sources: sourcesOf(schema).optional() });
  return extended as z.ZodType as z.ZodType<Sourced<Schema>>;
}

/**
 * A record that a merge put together keeps the copies that it was made from, until it is next
 * edited. A later merge starts from those, so the order of merges does not matter.
 */
export function mergeable<Schema extends z.ZodObject>(schema: Schema) {
  const extended = (schema as z.ZodObject).safeExtend({
    mergedFrom: z.array(schema).min(1).optional(),
    sources: sourcesOf(schema).optional(),
  });
  return extended as z.ZodType as z.ZodType<Sourced<Schema> & { mergedFrom?: z.infer<Schema>[] }>;
}

export const entryTimeShape = {
  at: instantSchema,
  /** Minutes east of UTC where the entry was made. Without it, the entry shows the local time. */
  utcOffset: z.number().min(-1440).max(1440).optional(),
};
