import type { CollectionStates } from './draft-commit';
import { findRoot } from './find-root';
import { isOurKey, isRootKey } from './key-names';
import type { KeyValueBackend } from './key-value-backend';
import { loadCollection, type Salvage } from './load-collection';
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

  const states: CollectionStates = {};
  const salvage: Partial<Record<StorageKey, Salvage>> = {};
  let { unread } = found;
  let isEmpty = true;
  await Promise.all(
    STORAGE_KEYS.map(async (key) => {
      const loaded = await loadCollection(backend, copy, found.root, key);
      [states[key], salvage[key]] = [loaded.state, loaded.salvage];
      if (loaded.state.saved.length + loaded.salvage.returned.length > 0) isEmpty = false;
      else if (key === 'settings') unread ||= loaded.unread;
    }),
  );
  if (unread && (!insist || isEmpty)) throw new Error('The stored records could not be read.');

  const keeper = keepRoot(backend, copy, found, new Set(names));
  const needsWriting = found.needsWriting || found.root.aside.some(({ retired }) => retired);
  return { keeper, states, salvage, needsWriting };
}

/** Needs no room and no readable root. The roots go last, so a stop part-way shows as damage. */
export async function removeEverything(backend: KeyValueBackend) {
  const names = await ourKeys(backend);
  for (const group of [names.filter((name) => !isRootKey(name)), names.filter(isRootKey)]) {
    if (group.length > 0) await backend.removeMany(group);
  }
}
