export type Entry = [key: string, text: string];

/** What the paged storage needs from a platform. Only the write of a single key need be atomic. */
export interface KeyValueBackend {
  /** Makes this the only writer. False if another holds the records; it may be called again. */
  claim(): Promise<boolean>;
  keys(): Promise<readonly string[]>;
  get(key: string): Promise<string | null>;
  /** In the order asked. It may reject as a whole because of one key. */
  getMany(keys: string[]): Promise<(string | null)[]>;
  setMany(entries: Entry[]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Null stands for a key that is missing or cannot be read. One such key spoils no other. */
export function readEach(backend: KeyValueBackend, keys: string[]) {
  const oneByOne = () => Promise.all(keys.map((key) => backend.get(key).catch(() => null)));
  return backend.getMany(keys).catch(oneByOne);
}

/** Undefined if there is no text or it is malformed. */
export function parseStored(text: string | null | undefined): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}
