import { EMPTY_RECORDS, type Records } from '@treatment-log/domain';

import { backend } from '@/device/storage/backend';
import { createPagedStorage } from '@/device/storage/paged-storage';
import { STORAGE_KEYS } from '@/device/storage/root';

import { disk } from '../support/doubles';

/** Starts a new instance on the same disk, with no second copy, and loads everything. */
export async function launch({ insist = false } = {}) {
  const storage = createPagedStorage(backend);
  expect(await storage.open({ insist })).toBe('ready');
  const loads = await Promise.all(STORAGE_KEYS.map((key) => storage.load(key)));
  while (await storage.renew());

  const found = (field: 'value' | 'returned'): Partial<Records> =>
    Object.fromEntries(
      STORAGE_KEYS.map((key, at) => [key, loads[at]?.[field]]).filter(([, value]) => value),
    );
  return {
    storage,
    records: { ...EMPTY_RECORDS, ...found('value') },
    returned: found('returned'),
    damaged: STORAGE_KEYS.filter((_, at) => loads[at]?.damaged),
  };
}

export const recordsOn = (key: string) => JSON.parse(disk.values.get(key)!).records;

export async function install(records: Records) {
  await (await launch()).storage.saveAll(records);
}
