import type { z } from 'zod';

import { accept, edited, newIdentity, type Command } from '../change';
import { deletion } from '../deletion';
import { entryTime, futureProblem } from '../entry-time';
import type { Tracked } from '../model/fields';
import { metricSchema, storedUnitOf, type MetricEntry } from '../model/metric';
import { findById } from '../model/records';
import { symptomSchema, type SymptomEntry } from '../model/symptom';
import { refuse, refuseInvalid } from '../problems';

type Journal = 'symptoms' | 'metrics';
type Entry = SymptomEntry | MetricEntry;

/** Without `at`, a new entry is at the instant of saving and an edited one keeps its time. */
type Input<Item> = Omit<Item, keyof Tracked | 'at' | 'utcOffset' | 'unit'> & {
  at?: Date;
};

const saveEntry =
  (journal: Journal, schema: z.ZodType<Entry>, id: string | null, input: { at?: Date }): Command =>
  (records, context) => {
    const stored = id ? findById<Entry>(records[journal], id) : null;
    if (id && !stored) return refuse('notFound');
    const problem = input.at && futureProblem(input.at, context.now);
    if (problem) return { ok: false, problem, field: 'at' };

    const { at, ...fields } = input;
    const base = stored ?? { ...newIdentity(context), ...entryTime(context.now) };
    const entry = schema.safeParse({ ...base, ...fields, ...(at && entryTime(at, stored)) });
    if (!entry.success) return refuseInvalid(entry.error);
    const edits = stored
      ? { replace: [edited(stored, entry.data, context)] }
      : { add: [entry.data] };
    return accept({ [journal]: edits }, { id: base.id });
  };

/** A null id adds an entry. */
export const saveSymptom = (id: string | null, input: Input<SymptomEntry>) =>
  saveEntry('symptoms', symptomSchema, id, input);

export function saveMetric(id: string | null, input: Input<MetricEntry>) {
  const withUnit = { ...input, unit: storedUnitOf(input.type) };
  return saveEntry('metrics', metricSchema, id, withUnit);
}

export const deleteEntry =
  (journal: Journal, id: string): Command =>
  (records, context) => {
    const entry = findById<Entry>(records[journal], id);
    return entry ? deletion({ [journal]: [entry] }, context) : refuse('notFound');
  };
