import { findRoot, reclaimOrphans } from './find-root';
import { isOurKey, rootCopyKey, rootKey } from './key-names';
import type { Entry, KeyValueBackend } from './key-value-backend';
import { namesKeptBy, rootText, type Root } from './root';

export interface RootKeeper {
  current(): Root;
  /** Not handed out again even if the commit fails, since a failed write may yet have landed. */
  takeSerial(): number;
  /** Writes the pages and then the root that lists them. If it rejects, the old root stands. */
  commit(next: Root, pages: Entry[]): Promise<void>;
}

/** Tidying that fails is done again after the next commit, or at the next launch. */
const leaveForLater = () => {};

/** Finds the root and takes charge of every write. */
export async function openRoot(backend: KeyValueBackend): Promise<RootKeeper | 'newerVersion'> {
  const existing = new Set((await backend.keys()).filter(isOurKey));
  const found = await findRoot(backend, [...existing]);
  if (found === 'newerVersion') return found;

  const name = rootKey(found.serial);
  const copyName = rootCopyKey(found.serial);
  let { root, stored } = found;
  let { nextSerial } = root;

  async function remove(names: string[]) {
    if (names.length > 0) await backend.removeMany(names);
    for (const removed of names) existing.delete(removed);
  }

  function sweep() {
    const kept = namesKeptBy(root).add(name).add(copyName);
    return remove([...existing].filter((key) => !kept.has(key))).catch(leaveForLater);
  }

  const writeRoot = (text: string) => backend.setMany([[name, text]]);
  const writeCopy = (text: string) => backend.setMany([[copyName, text]]).catch(leaveForLater);

  if (found.copyIsBehind) await writeCopy(rootText(root));
  if (stored) {
    await sweep();
    root = await reclaimOrphans(backend, root);
  }

  return {
    current: () => root,
    takeSerial: () => nextSerial++,

    async commit(next, pages) {
      // Pages without a root mean damage, so a root goes down before the first page does.
      if (!stored) await writeRoot(rootText(root));
      stored = true;

      const pageNames = pages.map(([pageName]) => pageName);
      for (const pageName of pageNames) existing.add(pageName);
      const committed = { ...next, nextSerial };
      const text = rootText(committed);
      try {
        if (pages.length > 0) await backend.setMany(pages);
        await writeRoot(text);
      } catch (error) {
        // The root may have landed all the same. Reading it back would not tell, because iOS caches
        // a value whose write failed. So restore the old one, and drop the pages only after that.
        await writeRoot(rootText(root))
          .then(() => remove(pageNames))
          .catch(leaveForLater);
        throw error;
      }

      root = committed;
      await writeCopy(text);
      // Even if the copy stayed behind: with its pages gone, it cannot bring old records back.
      await sweep();
    },
  };
}
