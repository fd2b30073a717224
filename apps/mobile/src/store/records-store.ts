import {
  applyChange,
  COLLECTION_NAMES,
  EMPTY_RECORDS,
  onTrueClock,
  type Accepted,
  type Command,
  type Outcome,
  type Records,
} from '@treatment-log/domain';
import { createStore } from 'zustand';

import { newId } from '@/device/ids';
import { isOutOfRoom, storage, TakenOver } from '@/device/storage';
import type { OpenResult, SaveOptions, StorageKey } from '@/device/storage';
import type { SaveProblem } from '@/i18n/problems';

import { changedParts } from './changed-parts';
import { createQueue } from './queue';

interface RecordsState {
  phase: 'loading' | 'unreachable' | OpenResult;
  records: Records;
  /** What could not be read in full, until it is restored or the user dismisses the notice. */
  damaged: StorageKey[];
  /** A save has taken so long that the user may have moved on without seeing how it ended. */
  stalled: 'waiting' | 'failed' | null;
}

export const recordsStore = createStore<RecordsState>(() => ({
  phase: 'loading',
  records: EMPTY_RECORDS,
  damaged: [],
  stalled: null,
}));

export type Saved = Outcome | { ok: false; problem: SaveProblem };

export const SLOW_SAVE_MS = 8000;

/** Changes run one at a time, each against the result of the last. */
export const inTurn = createQueue();

export const saveFailed = (cause: SaveProblem['cause']): Saved => ({
  ok: false,
  problem: { code: 'saveFailed', cause },
});

export function storageFailed(error: unknown) {
  if (error instanceof TakenOver) return saveFailed('takenOver');
  return saveFailed(isOutOfRoom(error) ? 'full' : 'storage');
}

/** Shows records that storage has taken, with what it still lacks. */
export function show(records: Records) {
  const damaged = storage.losses().flatMap(({ key, dismissed }) => (dismissed ? [] : key));
  recordsStore.setState({ records, damaged });
}

/** Runs a save in its turn, and never before the records have loaded. It never rejects. */
export async function saveInTurn(save: (records: Records) => Promise<Saved>): Promise<Saved> {
  let slow = false;
  const timer = setTimeout(() => {
    slow = true;
    recordsStore.setState({ stalled: 'waiting' });
  }, SLOW_SAVE_MS);
  const saved = await inTurn(async () => {
    const { phase, records } = recordsStore.getState();
    return phase === 'ready' ? save(records) : saveFailed('notLoaded');
  }).catch(() => saveFailed('app'));

  clearTimeout(timer);
  if (slow && recordsStore.getState().stalled !== 'failed') {
    recordsStore.setState({ stalled: saved.ok ? null : 'failed' });
  }
  return saved;
}

function optionsFor({ change, startsOver }: Accepted): SaveOptions {
  // Deleting, and noting an export or a dismissal, must work when storage is full.
  const mayUseReserve =
    COLLECTION_NAMES.some((name) => change[name]?.remove?.length) ||
    COLLECTION_NAMES.every((name) => !change[name]);
  if (startsOver === undefined) return { mayUseReserve };
  return { mayUseReserve, aside: startsOver ? 'retire' : 'revive' };
}

/**
 * The one path by which records change. Memory follows only once the save has landed, so a failed
 * write leaves nothing to roll back and no screen ever shows what is not stored.
 */
export function dispatch(command: Command): Promise<Saved> {
  const now = new Date();
  return saveInTurn(async (before) => {
    const outcome = onTrueClock(command)(before, { now, newId });
    if (!outcome.ok) return outcome;
    const records = applyChange(before, outcome.change);
    try {
      await storage.saveAll(changedParts(before, records), optionsFor(outcome));
    } catch (error) {
      return storageFailed(error);
    }
    show(records);
    return outcome;
  });
}
