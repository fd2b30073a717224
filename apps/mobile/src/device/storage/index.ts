import { backend } from './backend';
import { createPagedStorage } from './paged-storage';

export type { Loaded, OpenResult, RecordStorage, StorageKey } from './record-storage';

export const storage = createPagedStorage(backend);
