/** How SQLite on Android, the file systems and browsers each say that there is no room. */
const OUT_OF_ROOM = /SQLITE_FULL|disk is full|ENOSPC|No space left|Code=640|out of space|Quota/i;

/** AsyncStorage rejects with a list of errors, which `String` joins. */
export const isOutOfRoom = (error: unknown) => OUT_OF_ROOM.test(String(error));

/** For `catch`: tries something else if there was no room, and lets any other error pass. */
export const ifOutOfRoom = (instead: (error: unknown) => Promise<void>) => (error: unknown) =>
  isOutOfRoom(error) ? instead(error) : Promise.reject(error);

/** Enough for every page that deleting one entry rewrites. */
const RESERVE_LENGTH = 300_000;

/**
 * Even a deletion writes its pages before the old ones go, so this much room is held back for it.
 * Random, since browsers compress what they store.
 */
export function reserveText() {
  let text = '';
  while (text.length < RESERVE_LENGTH) text += Math.random().toString(36).slice(2);
  return text;
}
