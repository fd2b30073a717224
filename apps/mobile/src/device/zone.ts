import { reloadAppAsync } from 'expo';

const MINUTE_MS = 60_000;

/** The IANA name. A formatter keeps the zone that it was made in, so each call makes a new one. */
export function currentZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function wallClock(instant: number, timeZone?: string) {
  const fields = { day: 'numeric', hour: 'numeric', minute: 'numeric' } as const;
  return new Intl.DateTimeFormat('en-US', { ...fields, timeZone }).format(instant);
}

function dateAgreesWithSystem() {
  const now = new Date();
  const localAsUtc = now.getTime() - now.getTimezoneOffset() * MINUTE_MS;
  return wallClock(now.getTime()) === wallClock(localAsUtc, 'UTC');
}

// Where a fresh start already disagrees, another would too. This is what rules out a loop.
const incurableZone = dateAgreesWithSystem() ? null : currentZone();
let reloading = false;

/** Hermes keeps the zone offset that it started with, so after travel only a reload corrects `Date`. */
export const isZoneStale = () => !dateAgreesWithSystem() && currentZone() !== incurableZone;

export async function reloadIfZoneIsStale(): Promise<void> {
  if (reloading || !isZoneStale()) return;
  reloading = true;
  await reloadAppAsync('The time zone changed');
}
