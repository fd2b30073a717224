import { backend } from './backend';
import { copyFolder } from './copy-folder';
import { createPagedStorage } from './paged-storage';

export { TakenOver } from './record-storage';
export type { Loss, OpenResult, SaveOptions, StorageKey } from './record-storage';
export { isOutOfRoom } from './room';

export const storage = createPagedStorage(backend, copyFolder);
