import { z } from 'zod';

import { flag } from '../problems';
import {
  amountSchema,
  clockDateSchema,
  dateSchema,
  doseUnitSchema,
  entryTimeShape,
  identity,
  idSchema,
  instantSchema,
  LIMITS,
  nameSchema,
  noteSchema,
  quantitySchema,
  timeSchema,
} from './fields';
import { rateShape } from './supply';

export const DOSE_STATUSES = ['taken', 'skipped'] as const;

export const doseDetailsSchema = z.object({
  status: z.enum(DOSE_STATUSES),
  amount: amountSchema,
  unit: doseUnitSchema,
  site: nameSchema.nullable(),
  note: noteSchema,
});

const scheduledTimesSchema = z.array(z.object({ scheduleId: idSchema, time: timeSchema }));

/** The occurrence that a dose was recorded for, and how its day looked then. */
const doseOccurrenceSchema = z.object({
  date: dateSchema,
  time: timeSchema,
  /** The schedule's times on that date, to tell later which have gone and which have appeared. */
  dayTimes: z.array(timeSchema).max(LIMITS.timesPerDay),
  /** The times of the treatment's other schedules on that date, for the same purpose. */
  alongside: scheduledTimesSchema,
  /** The other times of that date for which other devices recorded this same dose. */
  twinTimes: scheduledTimesSchema.optional(),
  recordedOn: clockDateSchema,
});

/** What a dose really took from one supply, and at what rate. */
const drawSchema = z.object({
  supplyId: idSchema,
  used: quantitySchema,
  ...rateShape,
  /** The count that this was drawn on top of, when the user asked for that. */
  despiteCount: instantSchema.optional(),
  /** A count between the entry's creation and the dose's time, in case that time proves wrong. */
  afterCount: instantSchema.optional(),
});

export const doseSchema = z
  .object({
    ...identity,
    treatmentId: idSchema,
    scheduleId: idSchema.nullable(),
    scheduledFor: instantSchema.nullable(),
    occurrence: doseOccurrenceSchema.nullable(),
    oneOff: z.boolean(),
    /** The doses beside which it was saved that a merge could take it for. Version 1 kept none. */
    apartFrom: z.array(idSchema).optional(),
    /** The entry's place in time. A skipped dose has one too. */
    ...entryTimeShape,
    takenAt: instantSchema.nullable(),
    ...doseDetailsSchema.shape,
    draws: z.array(drawSchema),
  })
  .refine(
    (dose) => dose.takenAt === (dose.status === 'taken' ? dose.at : null),
    flag({ code: 'inconsistent' }, 'takenAt'),
  )
  .refine(
    (dose) => dose.oneOff === !dose.occurrence && dose.oneOff === !dose.scheduleId,
    flag({ code: 'inconsistent' }, 'occurrence'),
  );

export type DoseDetails = z.infer<typeof doseDetailsSchema>;
export type StockDraw = z.infer<typeof drawSchema>;
export type DoseEntry = z.infer<typeof doseSchema>;
export type ScheduledDose = DoseEntry & {
  scheduleId: string;
  occurrence: z.infer<typeof doseOccurrenceSchema>;
};

export const isScheduled = (dose: DoseEntry): dose is ScheduledDose => dose.occurrence !== null;
