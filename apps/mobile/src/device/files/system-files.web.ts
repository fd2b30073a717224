import { getDocumentAsync } from 'expo-document-picker';

import { breathe } from '../slices';
import type { FileService } from './file-service';

/** A browser may start the download some time after the click. */
const DOWNLOAD_GRACE_MS = 60_000;
/** One blob of ten years would hold up the screen. An export is ASCII, so it can be cut anywhere. */
const PART_LENGTH = 2_000_000;

export const fileService: FileService = {
  async share(name, text) {
    const parts: Blob[] = [];
    for (let start = 0; start < text.length; start += PART_LENGTH) {
      if (start > 0) await breathe();
      parts.push(new Blob([text.slice(start, start + PART_LENGTH)]));
    }
    const url = URL.createObjectURL(new Blob(parts, { type: 'application/json' }));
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
