import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from './file-service';

const EXPORT_FOLDER = 'exports';
/** Where expo-document-picker puts its copies, on both platforms. */
const PICKER_FOLDER = 'DocumentPicker';

export const fileService: FileService = {
  async share(name, text) {
    const file = new File(Paths.cache, EXPORT_FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    // The file stays afterwards: on Android the receiving app may read it once this has resolved.
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pick() {
    // Some Android versions label JSON otherwise, so any type may be picked.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    // The size is the copy's, since Android's providers need not report one.
    const file = new File(assets[0].uri);
    return { size: file.size, bytes: () => file.bytes() };
  },

  async clearCache() {
    for (const name of [EXPORT_FOLDER, PICKER_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
