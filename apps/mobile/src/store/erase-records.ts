import {
  accept,
  EMPTY_RECORDS,
  mergeRecords,
  settingsAfterErasing,
  type Command,
} from '@treatment-log/domain';

import { fileService } from '@/device/files';
import { storage } from '@/device/storage';

import { inTurn, recordsStore, SAVE_FAILED, type Saved } from './records-store';

/** "Delete all data". Its undo holds the only copy left, in memory. */
export const eraseRecords = (): Promise<Saved> =>
  inTurn(async () => {
    const erased = recordsStore.getState().records;
    const settings = settingsAfterErasing(erased.settings);
    // Files go first: if that fails, the user is told and the records are still there.
    await fileService.clearCache();
    await storage.clearAll({ settings });
    recordsStore.setState({ records: { ...EMPTY_RECORDS, settings }, damaged: [] });

    const undo: Command = (records, context) => {
      const merged = mergeRecords(erased)(records, context);
      return merged.ok ? accept({ ...merged.change, settings: erased.settings }) : merged;
    };
    return accept({}, { undo });
  }).catch(() => SAVE_FAILED);
