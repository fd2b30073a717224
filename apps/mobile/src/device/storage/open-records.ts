import { findRoot } from './find-root';
import { isOurKey, isRootKey } from './key-names';
import type { KeyValueBackend } from './key-value-backend';
import { loadCollection, type LoadedCollection } from './load-collection';
import type { StorageKey } from './record-storage';
import { STORAGE_KEYS } from './root';
import { keepRoot } from './root-keeper';
import type { SecondCopy } from './second-copy';

export const ourKeys = async (backend: KeyValueBackend) => (await backend.keys()).filter(isOurKey);

/** Finds the root and reads every collection. It writes nothing. */
export async function openRecords(
  backend: KeyValueBackend,
  copy: SecondCopy,
  names: string[],
  insist: boolean,
) {
  const found = await findRoot(backend, copy, [...new Set([...names, ...copy.keys()])]);
  if (found === 'newerVersion') return found;

  const load = async (key: StorageKey) =>
    [key, await loadCollection(backend, copy, found.root, key)] as const;
  const loads = await Promise.all(STORAGE_KEYS.map(load));
  const collections = Object.fromEntries(loads) as Record<StorageKey, LoadedCollection>;

  const { settings } = collections;
  const isEmpty = ({ state, returned }: LoadedCollection) =>
    state.saved.length + returned.length === 0;
  const unread = found.unread || (settings.unread && isEmpty(settings));
  if (unread && (!insist || Object.values(collections).every(isEmpty))) {
    throw new Error('The stored records could not be read.');
  }
  const keeper = keepRoot(backend, copy, found, new Set(names));
  const needsWriting = found.needsWriting || found.root.aside.some(({ retired }) => retired);
  return { keeper, collections, needsWriting };
}

/** Needs no room and no readable root. The roots go last, so a stop part-way shows as damage. */
export async function removeEverything(backend: KeyValueBackend) {
  const names = await ourKeys(backend);
  for (const group of [names.filter((name) => !isRootKey(name)), names.filter(isRootKey)]) {
    if (group.length > 0) await backend.removeMany(group);
  }
}
