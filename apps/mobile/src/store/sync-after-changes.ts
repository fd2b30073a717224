import { AppState } from 'react-native';

import { recordsStore } from './records-store';
import { syncReminders } from './reminders-store';

/** Long enough for the screen to show a save first. */
const AFTER_SAVE_MS = 40;

const PLANNED_FROM = ['treatments', 'schedules', 'doses', 'settings'] as const;

/** Brings reminders into step after each change that can alter them. Returns a stop. */
export function syncAfterChanges() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function sync() {
    clearTimeout(timer);
    timer = undefined;
    void syncReminders({ mayAsk: true });
  }

  const stopWatching = recordsStore.subscribe(({ records }, before) => {
    if (PLANNED_FROM.every((key) => records[key] === before.records[key])) return;
    // Timers stop in the background, where there is no screen to wait for.
    if (AppState.currentState === 'background') sync();
    else timer ??= setTimeout(sync, AFTER_SAVE_MS);
  });
  const leaving = AppState.addEventListener('change', () => timer !== undefined && sync());
  return () => {
    clearTimeout(timer);
    stopWatching();
    leaving.remove();
  };
}
