const LOCK_NAME = 'treatment-log-records';
/** On a reload, the page before may not have let go yet. */
const WAIT_MS = 1000;

let held = false;

function request(options: LockOptions) {
  return new Promise<boolean>((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, options, (lock) => {
        resolve(lock !== null);
        // Never settling keeps the lock until the tab closes.
        return lock ? new Promise(() => {}) : undefined;
      })
      .catch((error) => (options.signal?.aborted ? resolve(false) : reject(error)));
  });
}

/** False if another tab has the lock. */
export async function takeTabLock() {
  // The second try is for a page so busy that the wait ran out before a free lock was granted.
  held ||=
    (await request({ signal: AbortSignal.timeout(WAIT_MS) })) ||
    (await request({ ifAvailable: true }));
  return held;
}
