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
  /** In hex. The platform's own: a phone would take seconds to hash a long history in JavaScript. */
  sha256(text: string): Promise<string>;
}

/** Null stands for a missing key, and undefined for a failed read. One such key spoils no other. */
export async function readEach(
  backend: KeyValueBackend,
  keys: string[],
): Promise<(string | null | undefined)[]> {
  const oneByOne = () => Promise.all(keys.map((key) => backend.get(key).catch(() => undefined)));
  return keys.length === 0 ? [] : backend.getMany(keys).catch(oneByOne);
}

/** Undefined if there is no text or it is malformed. */
export function parseStored(text: string | null | undefined): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}
