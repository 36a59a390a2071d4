// After a reload the old page can hold the lock for a moment longer.
const PATIENCE_MS = 1500;

let isClaimed = false;

/** Only one tab can open the database. The claim lasts as long as the page. */
export function claimSoleInstance(): Promise<boolean> {
  if (isClaimed) return Promise.resolve(true);
  return new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    navigator.locks
      .request('library-manager', { signal }, () => {
        isClaimed = true;
        resolve(true);
        return new Promise<never>(() => undefined);
      })
      .catch((error: Error) => (signal.aborted ? resolve(false) : reject(error)));
  });
}
