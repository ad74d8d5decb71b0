import type { Launch } from './launchDetails';

/** Long enough for the page before a reload to let go, on a slow and busy device too. */
const LOCK_WAIT_MS = 8000;

// The browser's SQLite file can be open in one tab only. The lock lasts as long as the page.
function claimStorage(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request(
        'storage',
        { signal: AbortSignal.timeout(LOCK_WAIT_MS) },
        () => new Promise(() => resolve(true))
      )
      .catch(() => resolve(false));
  });
}

async function findObstacle(): Promise<string | null> {
  if (!isSecureContext)
    return 'Browsers store data only for pages on localhost or https. Open the app there, or use the phone app.';
  return (await claimStorage())
    ? null
    : 'Route Optimizer is open in another tab. Close that tab, then reload this one.';
}

export async function readLaunch(): Promise<Launch> {
  const { hash, pathname, search } = location;
  const token = new URLSearchParams(hash.slice(1)).get('token');
  // Keeps the token out of the address bar and bookmarks.
  if (token) history.replaceState(null, '', pathname + search);
  // A browser that is short of space may otherwise evict the routes and their proofs. Some ask the user first.
  if (isSecureContext) navigator.storage.persist().catch(() => undefined);
  return {
    deepLinked: pathname !== '/',
    token,
    obstacle: await findObstacle(),
  };
}
