import { dateOf, MINUTE_MS } from '@treatment-log/domain';
import { AppState } from 'react-native';

import { currentZone } from '@/device/zone';

import { useWhileShown } from './use-while-shown';

// Polling, unlike a timer to the next minute, also notices a clock that was set or slept.
const POLL_MS = 1000;

let current = { stamp: '', now: new Date(), today: '', zone: '' };

function readClock() {
  const now = new Date();
  const stamp = `${Math.floor(now.getTime() / MINUTE_MS)} ${now.getTimezoneOffset()}`;
  if (stamp !== current.stamp) current = { stamp, now, today: dateOf(now), zone: currentZone() };
  return current;
}

const watchers = new Set<() => void>();
let stopPolling = () => {};

function startPolling() {
  const tell = () => watchers.forEach((onChange) => onChange());
  const timer = setInterval(tell, POLL_MS);
  const foreground = AppState.addEventListener('change', tell);
  stopPolling = () => {
    clearInterval(timer);
    foreground.remove();
  };
}

function watchClock(onChange: () => void) {
  if (watchers.add(onChange).size === 1) startPolling();
  return () => {
    watchers.delete(onChange);
    if (watchers.size === 0) stopPolling();
  };
}

/** The time, renewed each minute, on a zone change and on return from the background. */
export const useNow = () => useWhileShown(watchClock, () => readClock().now);

/** For what changes with the date alone. */
export const useToday = () => useWhileShown(watchClock, () => readClock().today);

export const useZone = () => useWhileShown(watchClock, () => readClock().zone);
