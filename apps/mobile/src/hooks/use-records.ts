import { findById, type CollectionName, type RecordOf } from '@treatment-log/domain';
import { useState } from 'react';

import { recordsStore } from '@/store/records-store';

import { useWhileShown } from './use-while-shown';

const readRecords = () => recordsStore.getState().records;

export const useRecords = () => useWhileShown(recordsStore.subscribe, readRecords);

/** A screen that deletes its record keeps showing it while it closes, not "Not found". */
export function useRecord<Name extends CollectionName>(name: Name, id: string | undefined) {
  const list = useRecords()[name] as readonly RecordOf<Name>[];
  const stored = id ? findById(list, id) : undefined;
  const [lastSeen, setLastSeen] = useState(stored);
  if (stored && stored !== lastSeen) setLastSeen(stored);
  return stored ?? (lastSeen?.id === id ? lastSeen : undefined);
}

/**
 * The records and the time as a sheet found them. Nothing else can be reached while it is open, and
 * its save is checked against the records as they then stand.
 */
export const useSnapshot = () =>
  useState(() => ({ records: readRecords(), opened: new Date() }))[0];
