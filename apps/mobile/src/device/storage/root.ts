import { COLLECTION_NAMES } from '@treatment-log/domain';
import { z } from 'zod';

import { pageKey } from './key-names';
import { parseStored } from './key-value-backend';
import type { StorageKey } from './record-storage';

const FORMAT = 1;
/** iOS moves a value of 1,024 characters or fewer out of its file in a way that a crash can lose. */
const MIN_ROOT_LENGTH = 1025;

export const STORAGE_KEYS: readonly StorageKey[] = [...COLLECTION_NAMES, 'settings'];

const keySchema = z.enum(STORAGE_KEYS);
const whole = z.int().min(0);
const sealSchema = z.tuple([whole, whole, whole]);

const asidePageSchema = z.object({
  key: keySchema,
  seal: sealSchema,
  /** Ids already handed to the app. They may since have been edited or deleted, so never return. */
  salvaged: z.array(z.string()),
});

const rootSchema = z.object({
  format: z.literal(FORMAT),
  nextSerial: whole,
  pages: z.partialRecord(keySchema, z.array(sealSchema)),
  aside: z.array(asidePageSchema),
  /** Keys that no readable root accounted for, and the root to try again for them, if any. */
  orphans: z.array(z.object({ rootSerial: whole.nullable(), names: z.array(z.string()) })),
});

/** Names a page, and says enough about it to notice cheaply that it has changed. */
export type Seal = [serial: number, length: number, recordCount: number];
export type AsidePage = z.infer<typeof asidePageSchema>;
export type Root = z.infer<typeof rootSchema>;

export const EMPTY_ROOT: Root = {
  format: FORMAT,
  nextSerial: 0,
  pages: {},
  aside: [],
  orphans: [],
};

export const rootText = (root: Root) => JSON.stringify(root).padEnd(MIN_ROOT_LENGTH);

export const parseRoot = (text: string | null | undefined) =>
  rootSchema.safeParse(parseStored(text)).data;

const newerRootSchema = z.object({ format: z.number().gt(FORMAT) });
export const isNewerRoot = (text: string | null | undefined) =>
  newerRootSchema.safeParse(parseStored(text)).success;

/** The keys that must not be swept while this root stands. */
export function namesKeptBy(root: Root) {
  const names = new Set(root.orphans.flatMap((orphans) => orphans.names));
  for (const { key, seal } of root.aside) names.add(pageKey(key, seal[0]));
  for (const key of STORAGE_KEYS) {
    for (const seal of root.pages[key] ?? []) names.add(pageKey(key, seal[0]));
  }
  return names;
}
