import {
  BACKUP_LIMIT_MB,
  checkBackup,
  previewMerge,
  stretch,
  workOutEffect,
  type Backup,
  type ImportEffect,
  type MergeChoices,
  type MergePreview,
  type Records,
  type Work,
} from '@treatment-log/domain';

import type { PickedFile } from '@/device/files';
import { inSlices } from '@/device/slices';
import { storage } from '@/device/storage';
import { recordsStore } from '@/store/records-store';

import type { FileFault } from './fault-words';
import type { Job } from './use-job';

/** A checked file, and what each kind of import would do to the records as they stood. */
export interface Examined {
  backup: Backup;
  ours: Records;
  merge: MergePreview;
  replace: ImportEffect;
}

const CHUNK = 256_000;
const isInsideCharacter = (byte = 0) => byte >> 6 === 0b10;

/** Null unless it is UTF-8. Chunks end between characters, as a phone's decoder is slow to stream. */
function* decode(bytes: Uint8Array): Work<string | null> {
  const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
  let text = '';
  for (let start = 0, end = CHUNK; start < bytes.length; start = end, end += CHUNK) {
    for (let back = 0; back < 3 && isInsideCharacter(bytes[end]); back++) end--;
    try {
      text += decoder.decode(bytes.subarray(start, end));
    } catch {
      return null;
    }
    yield start / bytes.length;
  }
  return text;
}

export function mergeWork(ours: Records, { records }: Backup, choices?: MergeChoices) {
  const replay = !storage.losses().some(({ key }) => key === 'adjustments');
  return previewMerge(ours, records, new Date(), { ...choices, replay });
}

function* examine(bytes: Uint8Array): Work<Examined | FileFault> {
  const text = yield* stretch(0, 0.05, decode(bytes));
  if (text === null) return { code: 'notUtf8' };
  const backup = yield* stretch(0.05, 0.6, checkBackup(text));
  if ('code' in backup) return backup;
  const ours = recordsStore.getState().records;
  const merge = yield* stretch(0.6, 0.95, mergeWork(ours, backup));
  const replace = yield* stretch(0.95, 1, workOutEffect(ours, backup.records));
  return { backup, ours, merge, replace };
}

export const examining =
  (file: PickedFile): Job<Examined | FileFault> =>
  async (onProgress) => {
    if (file.size > BACKUP_LIMIT_MB * 1_000_000) return { code: 'tooLarge' };
    const bytes = await file.bytes().catch(() => null);
    return bytes ? inSlices(examine(bytes), onProgress) : { code: 'unreadable' };
  };
