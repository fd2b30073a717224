import type { Entry, KeyValueBackend } from './key-value-backend';

/** Files named after keys, in a place that no cloud backup takes. */
export interface CopyFolder {
  keys(): string[];
  read(key: string): Promise<string>;
  /** The file appears whole or not at all. */
  write(key: string, text: string): void;
  remove(key: string): void;
}

/** A commit: its root, and the names of the pages that it lists and keeps aside. */
interface Snapshot {
  root: Entry;
  listed: string[];
  aside: string[];
}

export type SecondCopy = ReturnType<typeof openSecondCopy>;

/** Files are written on the thread that draws the screen, so each waits for a turn of its own. */
const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

function keysIn(folder?: CopyFolder) {
  try {
    return folder?.keys();
  } catch {
    return undefined;
  }
}

/**
 * AsyncStorage can lose everything at once, so each commit is copied to files afterwards. The copy
 * is read only to mend what is lost, and no fault in it stops the app. With no folder it is empty.
 */
export function openSecondCopy(backend: KeyValueBackend, folder?: CopyFolder) {
  const present = keysIn(folder);
  const held = new Set(present);
  /** Read to mend something, and so perhaps the only copy until that has been written again. */
  const lent = new Set<string>();
  let following = present !== undefined;
  let latest: Snapshot | null = null;

  function write([key, text]: Entry) {
    folder?.write(key, text);
    held.add(key);
  }

  /** True if anything went. */
  function removeAllBut(kept: ReadonlySet<string>) {
    const leaving = [...held].filter((key) => !kept.has(key));
    for (const key of leaving) {
      folder?.remove(key);
      held.delete(key);
    }
    return leaving.length > 0;
  }

  /** It gives way as soon as there is a later commit to follow. */
  async function catchUp(snapshot: Snapshot) {
    const { root, listed, aside } = snapshot;
    await nextTurn();
    if (latest !== snapshot) return;
    // A first copy starts with its root, so that one cut short is not taken for all there was.
    if (!held.has(root[0])) write(root);
    const missing = [...listed, ...aside].filter((key) => !held.has(key));
    for (const [index, key] of missing.entries()) {
      if (index > 0) await nextTurn();
      const text = await backend.get(key).catch(() => null);
      if (latest !== snapshot) return;
      if (text !== null) write([key, text]);
      else if (!aside.includes(key)) return;
    }
    write(root);
    removeAllBut(new Set([root[0], ...listed, ...aside]));
  }

  function stop() {
    following = false;
    latest = null;
  }

  return {
    keys: () => [...held],
    stop,

    async read(key: string) {
      if (!folder || !held.has(key)) return null;
      lent.add(key);
      return folder.read(key).catch(() => null);
    },

    follow(snapshot: Snapshot) {
      if (!following) return;
      latest = snapshot;
      // What fails is tried again after the next commit, and at the next launch.
      catchUp(snapshot).catch(() => undefined);
    },

    /** Frees its room until the next launch. True if that freed any. */
    giveUp() {
      stop();
      return removeAllBut(lent);
    },

    /** Empties it for a fresh start. What was lent goes once the next commit has been copied. */
    clear() {
      for (const key of keysIn(folder) ?? []) held.add(key);
      [following, latest] = [folder !== undefined, null];
      removeAllBut(lent);
    },
  };
}
