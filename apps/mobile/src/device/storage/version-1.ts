// How version 1 wrapped its records, with no checksums. The domain upgrades the records themselves.
import { z } from 'zod';

import { parseStored } from './key-value-backend';
import { STORAGE_KEYS, strayPages, type Root, type Seal } from './root';

function rootSchema() {
  const key = z.enum(STORAGE_KEYS);
  const whole = z.int().min(0);
  const seal = z.tuple([whole, whole, whole]).transform(([serial, , n]): Seal => [serial, n, '']);
  return z.object({
    format: z.literal(1),
    nextSerial: whole,
    pages: z.partialRecord(key, z.array(seal)),
    aside: z.array(z.object({ key, seal, salvaged: z.array(z.string()) })),
    orphans: z.array(z.object({ names: z.array(z.string()) })),
  });
}

export function parseVersion1Root(text: string | null | undefined): Root | undefined {
  const root = text ? rootSchema().safeParse(parseStored(text)).data : undefined;
  if (!root) return undefined;
  const strays = strayPages(root.orphans.flatMap(({ names }) => names));
  return { nextSerial: root.nextSerial, pages: root.pages, aside: [...root.aside, ...strays] };
}

export function parseVersion1Page(text: string | null | undefined) {
  const records = text?.startsWith('[') ? parseStored(text) : undefined;
  return Array.isArray(records) ? { format: 1, records: records as unknown[] } : undefined;
}
