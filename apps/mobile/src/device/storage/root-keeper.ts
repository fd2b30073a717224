import type { FoundRoot } from './find-root';
import { RESERVE_KEY, rootCopyKey, rootKey } from './key-names';
import type { Entry, KeyValueBackend } from './key-value-backend';
import { ifOutOfRoom, reserveText } from './room';
import { asideNames, listedNames, rootText, type Root } from './root';
import type { SecondCopy } from './second-copy';

export interface RootKeeper {
  /** Not handed out again even if the commit fails, since a failed write may yet have landed. */
  takeSerial(): number;
  /** Writes the pages and then the root that lists them. If it rejects, the old root stands. */
  commit(next: Omit<Root, 'nextSerial'>, pages: Entry[], mayUseReserve: boolean): Promise<void>;
  /** Sweeps what the root does not name, and has the second copy catch up. It never rejects. */
  tidy(): Promise<void>;
  /** Gives up the second copy and the reserve, for a write that must succeed. */
  makeRoom(): Promise<void>;
}

/** Handing a whole import to the backend at once would hold up the screen. */
const PAGES_PER_WRITE = 32;

/** Tidying that fails is done again after the next commit, or at the next launch. */
const leaveForLater = () => {};

/** Takes charge of every write. `existing` holds the keys that the backend has. */
export function keepRoot(
  backend: KeyValueBackend,
  copy: SecondCopy,
  found: FoundRoot,
  existing: Set<string>,
): RootKeeper {
  const [name, spareName] = [rootKey(found.serial), rootCopyKey(found.serial)];
  let { root, text } = found;
  let { nextSerial } = root;

  const put = (key: string, value: string) => backend.setMany([[key, value]]);

  async function remove(names: string[]) {
    if (names.length > 0) await backend.removeMany(names);
    for (const removed of names) existing.delete(removed);
  }

  async function tidy() {
    if (text === null) return;
    const [listed, aside] = [listedNames(root), asideNames(root)];
    copy.follow({ root: [name, text], listed, aside });
    const kept = new Set(listed.concat(aside, name, spareName, RESERVE_KEY));
    await remove([...existing].filter((key) => !kept.has(key))).catch(leaveForLater);
  }

  async function makeRoom() {
    copy.giveUp();
    await remove([RESERVE_KEY]);
  }

  async function write(nextText: string, pages: Entry[], needsReserve: boolean) {
    // Pages without a root would be taken for a commit, so a root goes down before they do.
    const oldText = text ?? (await rootText(backend, root));
    if (text === null) await put(name, oldText);
    text = oldText;
    if (needsReserve && !existing.has(RESERVE_KEY)) {
      await put(RESERVE_KEY, reserveText());
      existing.add(RESERVE_KEY);
    }

    const pageNames = pages.map(([pageName]) => pageName);
    for (const pageName of pageNames) existing.add(pageName);
    let takeBack = async () => {};
    try {
      for (let start = 0; start < pages.length; start += PAGES_PER_WRITE) {
        await backend.setMany(pages.slice(start, start + PAGES_PER_WRITE));
      }
      // A root whose write fails may have landed all the same. Reading it back would not tell,
      // because iOS caches it. So the old one is restored, and the pages go only after that.
      takeBack = async () => {
        // Until then it is not known which root stands, and so nothing may be swept.
        text = null;
        await put(name, oldText);
        text = oldText;
      };
      await put(name, nextText);
    } catch (error) {
      await takeBack()
        .then(() => remove(pageNames))
        .catch(leaveForLater);
      throw error;
    }
  }

  return {
    takeSerial: () => nextSerial++,
    tidy,
    makeRoom,

    async commit(listing, pages, mayUseReserve) {
      const next = { ...listing, nextSerial: ++nextSerial };
      const nextText = await rootText(backend, next);
      const attempt = () => write(nextText, pages, !mayUseReserve);
      await attempt().catch(
        ifOutOfRoom(async (error) => {
          if (mayUseReserve) await makeRoom();
          else if (!copy.giveUp()) throw error;
          await attempt();
        }),
      );

      [root, text] = [next, nextText];
      await put(spareName, text).catch(leaveForLater);
      // Even if the spare stayed behind: with its pages gone, it cannot bring old records back.
      await tidy();
    },
  };
}
