import { getRandomValues } from 'expo-crypto';

/** 128 random bits in hex. Not `randomUUID`, which browsers withhold on plain http. */
export function newId(): string {
  const words = getRandomValues(new Uint32Array(4));
  return Array.from(words, (word) => word.toString(16).padStart(8, '0')).join('');
}
