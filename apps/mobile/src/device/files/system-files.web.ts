import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from './file-service';

/** A browser may start the download some time after the click. */
const DOWNLOAD_GRACE_MS = 60_000;

export const fileService: FileService = {
  async share(name, text) {
    const url = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href: url, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_GRACE_MS);
  },

  async pick() {
    // With `base64` left on, the library would read the whole file before its size is known.
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    const { file, uri } = assets?.[0] ?? {};
    if (uri) URL.revokeObjectURL(uri);
    if (!file) return null;
    return { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },

  // A browser keeps no copies on the app's behalf.
  clearCache: async () => {},
};
