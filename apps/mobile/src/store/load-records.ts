import { EMPTY_RECORDS, mergeRecords, type Records } from '@treatment-log/domain';

import { storage } from '@/device/storage';
import type { StorageKey } from '@/device/storage/record-storage';

import { dispatch, inTurn, recordsStore } from './records-store';

const KEYS = Object.keys(EMPTY_RECORDS) as StorageKey[];

async function readAll() {
  const parts = await Promise.all(KEYS.map(async (key) => ({ key, ...(await storage.load(key)) })));
  const gather = (which: 'value' | 'returned') =>
    Object.fromEntries(
      parts.map((part) => [part.key, part[which] ?? EMPTY_RECORDS[part.key]]),
    ) as unknown as Records;
  return {
    records: gather('value'),
    returned: parts.some((part) => part.returned) ? gather('returned') : null,
    damaged: parts.filter((part) => part.damaged).map((part) => part.key),
    incomplete: parts.filter((part) => part.damaged || part.returned).map((part) => part.key),
  };
}

/** Opens storage and reads everything into memory. It can be called again to retry. */
export async function loadRecords() {
  const phase = await inTurn(() => storage.open()).catch(() => 'unreachable' as const);
  if (phase !== 'ready') return recordsStore.setState({ phase });

  const { records, returned, damaged, incomplete } = await inTurn(readAll);
  recordsStore.setState({ records, damaged });
  if (returned) {
    // Replaying stock while doses are still missing would hand their stock back.
    const merge = mergeRecords(returned, { replay: damaged.length === 0 });
    const saved = await dispatch(merge, { absorbReturned: true });
    if (!saved.ok) recordsStore.setState({ damaged: incomplete });
  }
  recordsStore.setState({ phase });
}
