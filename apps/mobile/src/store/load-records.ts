import {
  applyChange,
  EMPTY_RECORDS,
  takeBack,
  type Command,
  type Records,
} from '@treatment-log/domain';

import { newId } from '@/device/ids';
import { storage, type StorageKey } from '@/device/storage';

import { changedParts } from './changed-parts';
import { inTurn, recordsStore, show } from './records-store';

const KEYS = Object.keys(EMPTY_RECORDS) as StorageKey[];
/** Past this, a launch says that storage is unavailable. It still opens if storage then answers. */
const SLOW_LOAD_MS = 20_000;

/** If it fails, the pages stay aside and count as damage, and the app opens with the rest. */
function withReturned(stored: Records, takingBack: Command) {
  try {
    const outcome = takingBack(stored, { now: new Date(), newId });
    if (!outcome.ok) return stored;
    const records = applyChange(stored, outcome.change);
    storage.absorb(changedParts(stored, records));
    return records;
  } catch {
    return stored;
  }
}

async function readAll() {
  const parts = await Promise.all(KEYS.map(async (key) => ({ key, ...(await storage.load(key)) })));
  const gather = (which: 'value' | 'returned'): Partial<Records> =>
    Object.fromEntries(parts.flatMap((part) => (part[which] ? [[part.key, part[which]]] : [])));
  const lacking = parts.filter((part) => part.damaged).map((part) => part.key);
  const stored = { ...EMPTY_RECORDS, ...gather('value') };
  // Whoever has stored anything has been past Welcome.
  if (lacking.includes('settings')) stored.settings = { ...stored.settings, acceptedWelcome: true };
  if (!parts.some((part) => part.returned)) return stored;

  const returned = { ...EMPTY_RECORDS, settings: undefined, ...gather('returned') };
  return withReturned(stored, takeBack(returned, !lacking.includes('adjustments')));
}

async function open(insist: boolean) {
  const phase = await storage.open({ insist });
  if (phase === 'ready') show(await readAll());
  return phase;
}

/** Opens storage and reads everything into memory. It can be called again to retry. */
export async function loadRecords() {
  const insist = recordsStore.getState().phase === 'unreachable';
  const timer = setTimeout(() => recordsStore.setState({ phase: 'unreachable' }), SLOW_LOAD_MS);
  await inTurn(async () => {
    const phase = await open(insist).catch(() => 'unreachable' as const);
    clearTimeout(timer);
    recordsStore.setState({ phase });
  });

  // The app is usable by now, and saves take turns with this. What fails waits for the next launch.
  while (await inTurn(storage.renew).catch(() => false));
}
