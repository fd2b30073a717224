import { lasting } from './lasting';

const READ_LIMIT_BYTES = 2 * 1024 * 1024;

interface Fault {
  step: number;
  kind: 'fail' | 'failAfterLanding' | 'crash';
}

const blank = () => ({
  values: new Map<string, string>(),
  /** Reading one of these keys throws, and fails every read that was merged with it. */
  unreadable: new Set<string>(),
  /** Every call rejects. */
  unreachable: false,
  /** In characters. A write that would take the store past this fails, as on a full phone. */
  capacity: Infinity,
  /** Each write call waits this long first. */
  delayMs: 0,
  /** One step is one key set or removed. */
  steps: 0,
  bytesWritten: 0,
  fault: null as Fault | null,
  gate: null as Promise<void> | null,
});

/** The phone's key-value store. Steps are counted from the call that arms a fault, starting at 1. */
export const disk = lasting('disk', () => ({
  ...blank(),
  reset: () => void Object.assign(disk, blank()),
  /** That step rejects, once. With `landed`, it takes effect all the same. */
  failAt(step: number, { landed = false } = {}) {
    disk.fault = { step: disk.steps + step, kind: landed ? 'failAfterLanding' : 'fail' };
  },
  /** That step and all later ones reject and change nothing, until `recover`. */
  crashAt(step: number) {
    disk.fault = { step: disk.steps + step, kind: 'crash' };
  },
  recover() {
    disk.fault = null;
  },
  /** Writes wait until the returned function is called. */
  holdWrites() {
    let release = () => {};
    disk.gate = new Promise((resolve) => (release = resolve));
    return release;
  },
  used: (): number => [...disk.values.values()].reduce((sum, text) => sum + text.length, 0),
  /** The keys of a collection's pages, or of `root` or `root-copy`, oldest first. */
  keysOf: (kind: string): string[] =>
    [...disk.values.keys()].filter((key) => key.startsWith(`records/${kind}/`)),
}));

function reach() {
  if (disk.unreachable) throw new Error('Database Error');
}

function read(key: string) {
  reach();
  const text = disk.values.get(key) ?? null;
  if (disk.unreadable.has(key)) throw new Error('Failed to read storage file.');
  if (Buffer.byteLength(text ?? '') > READ_LIMIT_BYTES) throw new Error('Row too big to fit');
  return text;
}

/** Key by key, as on iOS, so that a fault can fall between two keys of one call. */
async function write(changes: [key: string, text: string | null][]) {
  if (changes.length === 0) throw new Error('[AsyncStorage] Expected a non-empty array');
  if (disk.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, disk.delayMs));
  await disk.gate;
  reach();
  for (const [key, text] of changes) {
    const growth = (text?.length ?? 0) - (disk.values.get(key)?.length ?? 0);
    if (growth > 0 && disk.capacity < Infinity && disk.used() + growth > disk.capacity) {
      throw [new Error('database or disk is full (code 13 SQLITE_FULL)')];
    }
    const step = ++disk.steps;
    const { kind, step: faultStep = Infinity } = disk.fault ?? {};
    const faulty = kind === 'crash' ? step >= faultStep : step === faultStep;
    if (!faulty || kind === 'failAfterLanding') {
      if (text === null) disk.values.delete(key);
      else disk.values.set(key, text);
      disk.bytesWritten += Buffer.byteLength(text ?? '');
    }
    if (faulty) throw new Error('Failed to write value.');
  }
}

let mergedKeys: string[] | null = null;

/** The library merges the `multiGet` calls of one tick, and one bad key rejects them all. */
async function multiGet(keys: string[]) {
  const batch = (mergedKeys ??= []);
  batch.push(...keys);
  await Promise.resolve();
  mergedKeys = null;
  batch.forEach(read);
  return keys.map((key) => [key, read(key)]);
}

/** It has no `clear`, which the app must not call. */
export const asyncStorageModule = {
  async getAllKeys() {
    reach();
    return [...disk.values.keys()];
  },
  getItem: async (key: string) => read(key),
  multiGet,
  multiSet: write,
  multiRemove: (keys: string[]) => write(keys.map((key) => [key, null])),
};
