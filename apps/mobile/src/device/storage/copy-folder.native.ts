import Constants from 'expo-constants';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { isOurKey } from './key-names';
import type { CopyFolder } from './second-copy';

const NAME = 'second-copy';
const UNFINISHED = 'unfinished';

/**
 * Android backs up nothing of this app. iOS backs up its documents, and expo-file-system cannot
 * exclude a folder, so there the copy lies inside the one that AsyncStorage excludes. That folder
 * outlives a lost manifest. Should it not be found, the cache is in no backup either.
 */
function parentFolder() {
  if (Platform.OS !== 'ios') return Paths.document;
  const bundleId = Constants.expoConfig?.ios?.bundleIdentifier ?? '';
  const path = ['Library', 'Application Support', bundleId, 'RCTAsyncLocalStorage_V1'];
  const excluded = new Directory(Paths.document.parentDirectory, ...path);
  return excluded.exists ? excluded : Paths.cache;
}

let found: Directory | undefined;
const folder = () => (found ??= new Directory(parentFolder(), NAME));
const fileFor = (key: string) => new File(folder(), key.replaceAll('/', '.'));

export const copyFolder: CopyFolder | undefined = {
  keys() {
    const files = folder().exists ? folder().list() : [];
    return files.map(({ name }) => name.replaceAll('.', '/')).filter(isOurKey);
  },

  read: (key) => fileFor(key).text(),

  write(key, text) {
    const file = new File(folder(), UNFINISHED);
    file.create({ intermediates: true, overwrite: true });
    try {
      file.write(text);
      file.moveSync(fileFor(key), { overwrite: true });
    } catch (error) {
      file.delete();
      throw error;
    }
  },

  remove(key) {
    const file = fileFor(key);
    if (file.exists) file.delete();
  },
};
