import { z } from 'zod';

import { doseSchema } from './dose';
import { idSchema, instantSchema, mergeable, sourced } from './fields';
import { metricSchema } from './metric';
import { scheduleSchema } from './schedule';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import { adjustmentSchema, supplySchema } from './supply';
import { symptomSchema } from './symptom';
import { treatmentSchema } from './treatment';

export const RECORD_SCHEMAS = {
  treatments: mergeable(treatmentSchema),
  schedules: mergeable(scheduleSchema),
  doses: mergeable(doseSchema),
  supplies: mergeable(supplySchema),
  adjustments: sourced(adjustmentSchema),
  symptoms: mergeable(symptomSchema),
  metrics: mergeable(metricSchema),
  /** All that is left of a deleted record, so that a merge does not bring it back. */
  deletions: z.object({ id: idSchema, at: instantSchema }),
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;
export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

export type RecordOf<Name extends CollectionName> = z.infer<(typeof RECORD_SCHEMAS)[Name]>;
export type Collections = { readonly [Name in CollectionName]: readonly RecordOf<Name>[] };

/**
 * Everything the user has stored. Immutable: a change makes new lists and reuses the records that
 * it leaves alone. Doses, symptoms and metrics run oldest first; the rest, in order of creation.
 */
export interface Records extends Collections {
  readonly settings: Settings;
}

export const EMPTY_RECORDS: Records = {
  treatments: [],
  schedules: [],
  doses: [],
  supplies: [],
  adjustments: [],
  symptoms: [],
  metrics: [],
  deletions: [],
  settings: DEFAULT_SETTINGS,
};

/** Searches from the end, where the records that people edit usually are. */
export const findById = <Item extends { id: string }>(
  list: readonly Item[],
  id: string | null | undefined,
) => list.findLast((item) => item.id === id);
