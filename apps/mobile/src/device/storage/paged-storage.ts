import type { Records } from '@treatment-log/domain';

import { draftCommit, type CollectionStates } from './draft-commit';
import type { KeyValueBackend } from './key-value-backend';
import { loadCollection } from './load-collection';
import type { StoredRecord } from './read-pages';
import type { RecordStorage, StorageKey } from './record-storage';
import { EMPTY_ROOT, type AsidePage, type Root } from './root';
import { openRoot, type RootKeeper } from './root-keeper';

function asValue<Key extends StorageKey>(key: Key, records: StoredRecord[]) {
  if (records.length === 0) return null;
  return (key === 'settings' ? records.at(-1) : records) as Records[Key];
}

/**
 * Keeps each collection as immutable pages, listed by one root. Writing the root is the commit, so
 * a save is all or nothing, and it costs only the pages that it changes.
 */
export function createPagedStorage(backend: KeyValueBackend): RecordStorage {
  let keeper: RootKeeper | null = null;
  let states: CollectionStates = {};
  const onceAbsorbed = new Map<AsidePage, AsidePage | null>();

  function openKeeper() {
    if (!keeper) throw new Error('The storage is not open.');
    return keeper;
  }

  async function commit(base: { root: Root; states: CollectionStates }, values: Partial<Records>) {
    const draft = draftCommit(base, values, openKeeper().takeSerial);
    await openKeeper().commit(draft.root, draft.entries);
    states = draft.states;
  }

  const withoutReturned = (root: Root): Root => ({
    ...root,
    aside: root.aside.flatMap((page) =>
      onceAbsorbed.has(page) ? (onceAbsorbed.get(page) ?? []) : page,
    ),
  });

  const saveAll: RecordStorage['saveAll'] = async (values, options) => {
    const root = openKeeper().current();
    await commit({ root: options?.absorbReturned ? withoutReturned(root) : root, states }, values);
  };

  return {
    async open() {
      keeper = null;
      states = {};
      onceAbsorbed.clear();
      if (!(await backend.claim())) return 'heldElsewhere';
      const opened = await openRoot(backend);
      if (opened === 'newerVersion') return opened;
      keeper = opened;
      return 'ready';
    },

    async load(key) {
      if (!keeper) return { value: null, damaged: true, returned: null };
      const loaded = await loadCollection(backend, keeper.current(), key);
      states[key] = loaded.state;
      for (const [before, after] of loaded.absorptions) onceAbsorbed.set(before, after);
      return {
        value: asValue(key, loaded.records),
        damaged: loaded.damaged,
        returned: asValue(key, loaded.returned),
      };
    },

    save: (key, value) => saveAll({ [key]: value }),
    saveAll,
    clearAll: (keep = {}) => commit({ root: EMPTY_ROOT, states: {} }, keep),
  };
}
