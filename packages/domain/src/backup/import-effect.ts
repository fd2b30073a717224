import type { Change } from '../change';
import { COLLECTION_NAMES, type CollectionName, type Records } from '../model/records';
import { byId } from '../merge/difference';
import { mergeRecords } from '../merge/merge';
import { replaceRecords } from './replace';

export type ImportEffect = Record<'added' | 'changed' | 'lost', [CollectionName, number][]>;

interface Versioned {
  id: string;
  updatedAt?: string;
  quantity?: number;
}

function effectOf(ours: Records, change: Change): ImportEffect {
  const effect: ImportEffect = { added: [], changed: [], lost: [] };
  for (const name of COLLECTION_NAMES) {
    const { add = [], replace = [], remove = [] } = change[name] ?? {};
    const known = byId<Versioned>(ours[name]);
    const arriving = byId<Versioned>([...add, ...replace]);
    const counts = {
      added: 0,
      changed: 0,
      lost: remove.filter(({ id }) => !arriving.has(id)).length,
    };
    for (const item of arriving.values()) {
      const old = known.get(item.id);
      if (!old) counts.added++;
      else if (old.updatedAt !== item.updatedAt || old.quantity !== item.quantity) counts.changed++;
    }
    for (const kind of ['added', 'changed', 'lost'] as const) {
      if (counts[kind] > 0) effect[kind].push([name, counts[kind]]);
    }
  }
  return effect;
}

/** What each kind of import would add, change and lose, found by running it. */
export function previewImport(ours: Records, theirs: Records, now: Date) {
  let ids = 0;
  const preview = (command: typeof replaceRecords) => {
    const outcome = command(theirs)(ours, { now, newId: () => `preview-${ids++}` });
    return effectOf(ours, outcome.ok ? outcome.change : {});
  };
  return { merge: preview(mergeRecords), replace: preview(replaceRecords) };
}
