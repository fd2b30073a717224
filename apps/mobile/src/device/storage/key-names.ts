import type { StorageKey } from './record-storage';

/**
 * Every key is `records/<kind>/<serial>`. Pages' serials come from one counter and are never reused.
 * Later formats must keep the root under these names, or this version could not recognise them.
 */
const PREFIX = 'records/';

export const pageKey = (key: StorageKey, serial: number) => `${PREFIX}${key}/${serial}`;
export const rootKey = (serial: number) => `${PREFIX}root/${serial}`;
export const rootCopyKey = (serial: number) => `${PREFIX}root-copy/${serial}`;
export const RESERVE_KEY = `${PREFIX}reserve/0`;

export const isOurKey = (name: string) => /^records\/[a-zA-Z-]+\/\d+$/.test(name);
export const isRootKey = (name: string) => name.startsWith(`${PREFIX}root`);
export const isPageOf = (key: StorageKey, name: string) => name.startsWith(`${PREFIX}${key}/`);
export const serialOf = (name: string) => Number(name.slice(name.lastIndexOf('/') + 1));
