import type { CopyFolder } from './second-copy';

/** A browser evicts all of a site's storage together, so it has no second place to keep a copy. */
export const copyFolder: CopyFolder | undefined = undefined;
