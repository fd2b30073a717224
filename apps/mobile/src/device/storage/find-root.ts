import { isRootKey, rootCopyKey, rootKey, serialOf } from './key-names';
import { readEach, type KeyValueBackend } from './key-value-backend';
import { EMPTY_ROOT, isNewerRoot, parseRoot, STORAGE_KEYS, type Root } from './root';

export interface FoundRoot {
  root: Root;
  serial: number;
  /** False if the root was taken from its copy, or made up because there is none to read. */
  stored: boolean;
  /** A crash or a failed write came between the root and its copy. */
  copyIsBehind: boolean;
}

const readBoth = (backend: KeyValueBackend, serial: number) =>
  readEach(backend, [rootKey(serial), rootCopyKey(serial)]);

const highestSerial = (names: string[]) =>
  names.reduce((highest, name) => Math.max(highest, serialOf(name)), -1);

function withOrphans(root: Root, rootSerial: number | null, names: string[]): Root {
  return names.length === 0 ? root : { ...root, orphans: [...root.orphans, { rootSerial, names }] };
}

/** Decides which root stands, given the keys that exist. It writes nothing. */
export async function findRoot(
  backend: KeyValueBackend,
  names: string[],
): Promise<FoundRoot | 'newerVersion'> {
  const serial = highestSerial(names.filter(isRootKey));
  const unused = highestSerial(names) + 1;
  const [text, copyText] = serial < 0 ? [] : await readBoth(backend, serial);
  if (isNewerRoot(text) || isNewerRoot(copyText)) return 'newerVersion';

  const counted = (root: Root) => ({ ...root, nextSerial: Math.max(root.nextSerial, unused) });
  const root = parseRoot(text);
  if (root) {
    const copyIsBehind =
      copyText !== text && (!names.includes(rootCopyKey(serial)) || !!parseRoot(copyText));
    return { root: counted(root), serial, stored: true, copyIsBehind };
  }

  const copy = parseRoot(copyText);
  if (copy) {
    // Pages younger than the copy may belong to a commit that only the lost root knew of.
    const younger = names.filter((name) => serialOf(name) >= copy.nextSerial);
    const root = withOrphans(counted(copy), null, younger);
    return { root, serial, stored: false, copyIsBehind: false };
  }

  // Without a root, live pages cannot be told from superseded ones. All are kept and none is used.
  // The next root takes a new name, so that the unreadable one is not overwritten.
  const empty = { ...EMPTY_ROOT, nextSerial: unused + 1 };
  const fresh = withOrphans(empty, serial < 0 ? null : serial, names);
  return { root: fresh, serial: unused, stored: false, copyIsBehind: false };
}

/** If a root that was once unreadable can be read again, its pages join those set aside. */
export async function reclaimOrphans(backend: KeyValueBackend, root: Root): Promise<Root> {
  const aside = [...root.aside];
  const orphans: Root['orphans'] = [];
  for (const group of root.orphans) {
    const texts = group.rootSerial === null ? [] : await readBoth(backend, group.rootSerial);
    const earlier = parseRoot(texts[0]) ?? parseRoot(texts[1]);
    orphans.push(...(earlier?.orphans ?? [group]));
    aside.push(...(earlier?.aside ?? []));
    for (const key of STORAGE_KEYS) {
      for (const seal of earlier?.pages[key] ?? []) aside.push({ key, seal, salvaged: [] });
    }
  }
  return { ...root, aside, orphans };
}
