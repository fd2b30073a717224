import { createStore, get, getMany, keys, promisifyRequest, set } from 'idb-keyval';

import { newId } from '../ids';
import { sha256 } from './browser-sha256';
import type { KeyValueBackend } from './key-value-backend';
import { TakenOver } from './record-storage';
import { takeTabLock } from './tab-lock';

const store = createStore('treatment-log', 'records');

/**
 * Plain http has no Web Locks. There the tab that opened last signs this key, and the writes of
 * every other tab fail, so none can overwrite records that it has not seen.
 */
const WRITER_KEY = 'writer';
let signature: string | undefined;

function write(change: (records: IDBObjectStore) => void) {
  return store('readwrite', (records) => {
    change(records);
    if (signature === undefined) {
      // Left to itself, it would commit only after the page had heard back from each request.
      records.transaction.commit();
    } else {
      const writer = records.get(WRITER_KEY);
      writer.onsuccess = () => writer.result === signature || records.transaction.abort();
    }
    return promisifyRequest(records.transaction).catch((error) => {
      throw error ?? new TakenOver();
    });
  });
}

const asText = (value: unknown) => (typeof value === 'string' ? value : null);

export const backend: KeyValueBackend = {
  async claim() {
    // Not awaited: a browser may ask the user, and the app works either way.
    navigator.storage?.persist?.().catch(() => false);
    if (navigator.locks) return takeTabLock();
    signature = newId();
    await set(WRITER_KEY, signature, store);
    return true;
  },
  keys: () => keys<string>(store),
  get: async (key) => asText(await get(key, store)),
  getMany: async (names) => (await getMany(names, store)).map(asText),
  setMany: (entries) =>
    write((records) => entries.forEach(([key, text]) => records.put(text, key))),
  removeMany: (names) => write((records) => names.forEach((name) => records.delete(name))),
  sha256,
};
