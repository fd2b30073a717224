import {
  applyChange,
  EMPTY_RECORDS,
  type Command,
  type Outcome,
  type Records,
} from '@treatment-log/domain';
import { createStore } from 'zustand';

import { newId } from '@/device/ids';
import { storage } from '@/device/storage';
import type { OpenResult, StorageKey } from '@/device/storage/record-storage';

import { changedParts } from './changed-parts';
import { createQueue } from './queue';

interface RecordsState {
  phase: 'loading' | 'unreachable' | OpenResult;
  records: Records;
  /** What could not be read in full. */
  damaged: StorageKey[];
}

export const recordsStore = createStore<RecordsState>(() => ({
  phase: 'loading',
  records: EMPTY_RECORDS,
  damaged: [],
}));

export const SAVE_FAILED = { ok: false, problem: { code: 'saveFailed' } } as const;
export type Saved = Outcome | typeof SAVE_FAILED;

/** Changes run one at a time, each against the result of the last. */
export const inTurn = createQueue();

/**
 * The one path by which records change. Memory follows only once the save has landed, so a failed
 * write leaves nothing to roll back and no screen ever shows what is not stored.
 */
export function dispatch(command: Command, options?: { absorbReturned: boolean }): Promise<Saved> {
  const now = new Date();
  return inTurn(async () => {
    const before = recordsStore.getState().records;
    const outcome = command(before, { now, newId });
    if (!outcome.ok) return outcome;
    const records = applyChange(before, outcome.change);
    await storage.saveAll(changedParts(before, records), options);
    recordsStore.setState({ records });
    return outcome;
  }).catch(() => SAVE_FAILED);
}
