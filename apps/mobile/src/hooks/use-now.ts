import { MINUTE_MS } from '@treatment-log/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// Polling, unlike a timer to the next minute, also notices a clock that was set or slept.
const POLL_MS = 1000;

let current = { stamp: '', now: new Date() };

function readClock() {
  const now = new Date();
  const stamp = `${Math.floor(now.getTime() / MINUTE_MS)} ${now.getTimezoneOffset()}`;
  if (stamp !== current.stamp) current = { stamp, now };
  return current.now;
}

function watchClock(onChange: () => void) {
  const timer = setInterval(onChange, POLL_MS);
  const foreground = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The time, renewed each minute, on a zone change and on return from the background. */
export const useNow = () => useSyncExternalStore(watchClock, readClock);
