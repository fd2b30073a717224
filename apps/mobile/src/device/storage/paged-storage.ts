import { mapInSteps, type Records } from '@treatment-log/domain';

import { inSlices } from '../slices';
import { withChecksum } from './checksum';
import { draftCommit, type CollectionStates, type DraftOptions } from './draft-commit';
import type { Entry, KeyValueBackend } from './key-value-backend';
import type { Salvage } from './load-collection';
import { lossesIn, settleAside } from './losses';
import { openRecords, ourKeys, removeEverything } from './open-records';
import type { StoredRecord } from './page';
import type { RecordStorage, SaveOptions, StorageKey } from './record-storage';
import { ifOutOfRoom, isOutOfRoom } from './room';
import { isLost, STORAGE_KEYS } from './root';
import type { RootKeeper } from './root-keeper';
import { openSecondCopy, type CopyFolder } from './second-copy';

/** Few enough that an upgrade needs little spare room, and that a save never waits long behind it. */
const RENEWALS_PER_COMMIT = 16;

function asValue<Key extends StorageKey>(key: Key, records: readonly StoredRecord[]) {
  if (records.length === 0) return null;
  return (key === 'settings' ? records.at(-1) : records) as Records[Key];
}

/**
 * Keeps each collection as immutable pages, listed by one root. Writing the root is the commit, so
 * a save is all or nothing, and it costs only the pages that it changes.
 */
export function createPagedStorage(backend: KeyValueBackend, folder?: CopyFolder): RecordStorage {
  let copy = openSecondCopy(backend);
  /** `unreadable`: the records are ours to hold, but could not be opened. */
  let keeper: RootKeeper | 'closed' | 'unreadable' = 'closed';
  let states: CollectionStates = {};
  let salvage: Partial<Record<StorageKey, Salvage>> = {};
  /** What must go with the next write, if one is owed. */
  let owed: Partial<Records> | null = null;

  function openKeeper() {
    if (typeof keeper === 'string') throw new Error('The storage is not open.');
    return keeper;
  }

  async function commit(
    base: CollectionStates,
    values: Partial<Records>,
    { mayUseReserve = false, ...options }: SaveOptions & DraftOptions,
  ) {
    const { takeSerial, commit: write } = openKeeper();
    const draft = await inSlices(draftCommit(base, values, takeSerial, options));
    const seal = async ([name, json]: Entry): Promise<Entry> => [
      name,
      await withChecksum(backend, json),
    ];
    const sealing = await inSlices(mapInSteps(draft.entries, seal, 8));
    await write(draft.listing, await Promise.all(sealing), mayUseReserve);
    [states, owed] = [draft.states, null];
  }

  const open: RecordStorage['open'] = async (options) => {
    copy.stop();
    [keeper, states, owed] = ['closed', {}, null];
    if (!(await backend.claim())) return 'heldElsewhere';
    keeper = 'unreadable';
    const names = await ourKeys(backend);
    copy = openSecondCopy(backend, folder);
    const opened = await openRecords(backend, copy, names, options?.insist ?? false);
    if (opened === 'newerVersion') {
      keeper = 'closed';
      return opened;
    }
    ({ keeper, states, salvage } = opened);
    owed = opened.needsWriting ? {} : null;
    return 'ready';
  };

  const saveAll: RecordStorage['saveAll'] = (values, options = {}) => {
    const attempt = (thin: boolean) =>
      commit(settleAside(states, options.aside), { ...owed, ...values }, { ...options, thin });
    const saving = attempt(false);
    return options.mayUseReserve ? saving.catch(ifOutOfRoom(() => attempt(true))) : saving;
  };

  return {
    open,
    saveAll,
    save: (key, value) => saveAll({ [key]: value }),
    losses: () => lossesIn(states),
    makeRoom: async () => openKeeper().makeRoom(),

    async load(key) {
      openKeeper();
      const { saved = [], aside = [] } = states[key] ?? {};
      const { returned = [], stillAside = aside } = salvage[key] ?? {};
      const damaged = stillAside.some(isLost);
      return { value: asValue(key, saved), damaged, returned: asValue(key, returned) };
    },

    absorb(values) {
      for (const key of STORAGE_KEYS) {
        const [state, found] = [states[key], salvage[key]];
        if (state && found) states[key] = { ...state, aside: found.stillAside };
      }
      [salvage, owed] = [{}, values];
    },

    async renew() {
      await openKeeper().tidy();
      const stale = Object.values(states).some(({ pages }) => pages.some((page) => page.stale));
      if (!stale && !owed) return false;
      await commit(states, owed ?? {}, { renewals: RENEWALS_PER_COMMIT }).catch(
        ifOutOfRoom(() => commit(states, owed ?? {}, { renewals: 1, mayUseReserve: true })),
      );
      return true;
    },

    async clearAll(keep = {}) {
      if (keeper !== 'unreadable') openKeeper();
      try {
        copy.clear();
        await commit({}, keep, { mayUseReserve: true });
        salvage = {};
      } catch (error) {
        if (keeper !== 'unreadable' && !isOutOfRoom(error)) throw error;
        await removeEverything(backend);
        openSecondCopy(backend, folder).giveUp();
        await open();
        owed = keep;
        // With still no room, it goes with the next save.
        await saveAll({}, { mayUseReserve: true }).catch(() => undefined);
      }
    },
  };
}
