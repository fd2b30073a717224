import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { KeyValueBackend } from './key-value-backend';

export const backend: KeyValueBackend = {
  claim: async () => true,
  keys: () => AsyncStorage.getAllKeys(),
  // Not a `multiGet` of one: those of the same tick are merged, and then fail together.
  get: (key) => AsyncStorage.getItem(key),
  getMany: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, text]) => text ?? null),
  setMany: (entries) => AsyncStorage.multiSet(entries),
  // Never `clear()`: on iOS it deletes the folder, and the iCloud exclusion with it.
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
