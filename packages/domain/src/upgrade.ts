import { z } from 'zod';

import { dateOf, instantOf } from './calendar';
import { instantSchema } from './model/fields';
import type { CollectionName } from './model/records';
import { DEFAULT_SETTINGS } from './model/settings';

/** Of both the stored data and the export file. */
export const FORMAT_VERSION = 2;

type Key = CollectionName | 'settings';
type Fields = Record<string, unknown>;
type Upgrade = Partial<Record<Key, (record: Fields) => Fields>>;

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const withPlainRegimen = (version: unknown) => ({
  ...(version as Fields),
  amountAt: {},
  intervalMonths: null,
  cycle: null,
  steps: [],
  waivedOn: null,
});

const startOfDaySchema = instantSchema.transform((at) => instantOf(dateOf(at), '00:00').toJSON());

/** Doses, adjustments, symptoms and metrics gained only optional fields. */
const FROM_VERSION_1: Upgrade = {
  treatments: (treatment) => ({ ...treatment, asNeeded: false, restoresTo: 'active' }),
  schedules: (schedule) => ({
    ...withPlainRegimen(schedule),
    earlierVersions: z
      .array(z.unknown())
      .safeParse(schedule.earlierVersions)
      .data?.map(withPlainRegimen),
    uncut: null,
  }),
  supplies: (supply) => ({
    ...supply,
    openedOn: null,
    useWithinDays: null,
    stockedFrom: startOfDaySchema.safeParse(supply.createdAt).data,
  }),
  settings: (settings) => ({ ...DEFAULT_SETTINGS, ...settings }),
};

const UPGRADES = [FROM_VERSION_1];

/**
 * Brings one record of an older format to the current one, for loading and import alike. It needs
 * no other record, so it also serves a page that returns after damage. The result is unchecked.
 */
export const upgradeRecord = (key: Key, record: unknown, version: number): unknown =>
  UPGRADES.slice(version - 1).reduce(
    (old, upgrade) => (isFields(old) ? (upgrade[key]?.(old) ?? old) : old),
    record,
  );
