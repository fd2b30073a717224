import {
  accept,
  EMPTY_RECORDS,
  mergeRecords,
  settingsAfterErasing,
  type Command,
  type Records,
} from '@treatment-log/domain';

import { fileService } from '@/device/files';
import { storage } from '@/device/storage';

import { inTurn, recordsStore, saveInTurn, show, storageFailed } from './records-store';

async function erase(erased: Records, undo?: Command) {
  const settings = settingsAfterErasing(erased.settings);
  try {
    // Files go first: if that fails, the user is told and the records are still there.
    await fileService.clearCache();
    await storage.clearAll({ settings });
  } catch (error) {
    return storageFailed(error);
  }
  show({ ...EMPTY_RECORDS, settings });
  recordsStore.setState({ phase: 'ready' });
  return accept({}, { undo });
}

const bringBack =
  (erased: Records): Command =>
  (records, context) => {
    const merged = mergeRecords(erased)(records, context);
    return merged.ok ? accept({ ...merged.change, settings: erased.settings }) : merged;
  };

/**
 * "Delete all data". Its undo holds the only copy left, in memory. It is also the way out of storage
 * that can never be read, and then there is nothing to undo.
 */
export const eraseRecords = () =>
  recordsStore.getState().phase === 'unreachable'
    ? inTurn(() => erase(EMPTY_RECORDS))
    : saveInTurn((records) => erase(records, bringBack(records)));
