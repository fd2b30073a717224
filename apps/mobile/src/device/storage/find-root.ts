import { FORMAT_VERSION } from '@treatment-log/domain';

import { parseChecked } from './checksum';
import { isRootKey, rootCopyKey, rootKey, serialOf } from './key-names';
import { parseStored, readEach, type KeyValueBackend } from './key-value-backend';
import { listedNames, strayPages, type Root } from './root';
import type { SecondCopy } from './second-copy';
import { parseVersion1Root } from './version-1';

export interface FoundRoot {
  root: Root;
  /** The serial in the root's own name. */
  serial: number;
  /** Its text, if it is stored under that name and has a checksum. */
  text: string | null;
  /** The root or its spare has to be written again. */
  needsWriting: boolean;
  /** A read failed, and neither the root nor its spare could be had. */
  unread: boolean;
}

type StoredRoot = Root & { format: number };

const highestSerial = (names: string[]) =>
  names.reduce((highest, name) => Math.max(highest, serialOf(name)), -1);

const isNewer = (root: unknown) => Number((root as StoredRoot | null)?.format) > FORMAT_VERSION;

function hasItsPages(root: Root, names: string[]) {
  const unclaimed = new Set(names);
  return listedNames(root).every((name) => unclaimed.delete(name));
}

/** Decides which root stands, given the keys that exist. It writes nothing. */
export async function findRoot(
  backend: KeyValueBackend,
  copy: SecondCopy,
  names: string[],
): Promise<FoundRoot | 'newerVersion'> {
  const serial = Math.max(0, highestSerial(names.filter(isRootKey)));
  const texts = await readEach(backend, [rootKey(serial), rootCopyKey(serial)]);
  const check = (text?: string | null) => parseChecked<StoredRoot>(backend, text);
  const checked = await Promise.all(texts.map(check));
  const [main, spare] = texts.map((text, at) => checked[at] ?? parseVersion1Root(text));
  // A changed digit can claim a newer format too, so a claim with no checksum must be all there is.
  const claims = (main ?? spare) ? checked : texts.map(parseStored);
  if (claims.some(isNewer)) return 'newerVersion';

  const strays = strayPages(names);
  const unused = strays.reduce((next, { seal }) => Math.max(next, seal[0] + 1), 0);
  const found = (root: Root, text: string | null = null): FoundRoot => ({
    root: { ...root, nextSerial: Math.max(root.nextSerial, unused) },
    serial,
    text,
    needsWriting: names.length > 0 && (text === null || text !== texts[1]),
    unread: !main && !spare && texts.includes(undefined),
  });
  if (checked[0]) return found(checked[0], texts[0]);
  // Version 1's has no checksum, so it needs its spare or its pages to bear it out.
  if (main && (texts[0] === texts[1] || hasItsPages(main, names))) return found(main);

  const copied = await check(await copy.read(rootKey(serial)));
  if (isNewer(copied)) return 'newerVersion';
  const rebuilt = { nextSerial: 0, pages: {}, aside: strays };
  const standIn = [spare, copied]
    .filter((root) => root !== undefined)
    .sort((a, b) => b.nextSerial - a.nextSerial)[0];
  // Pages younger than the stand-in belong to a commit that only the lost root knew of.
  return found(standIn && standIn.nextSerial >= unused ? standIn : rebuilt);
}
