import {devApi} from './devApi';
import {clockOffsetMs} from './settings';

const POLL_INTERVAL_MS = 1000;
const REQUEST_TIMEOUT_MS = 3000;
/** A smaller difference is request latency, not a moved clock. */
const TOLERANCE_MS = 5000;

export async function syncClock(): Promise<void> {
  try {
    const {data} = await devApi.get<{now: string}>('/clock', {
      timeout: REQUEST_TIMEOUT_MS,
    });
    const offsetMs = Date.parse(data.now) - Date.now();
    if (Math.abs(offsetMs - clockOffsetMs.get()) > TOLERANCE_MS) {
      clockOffsetMs.set(offsetMs);
    }
  } catch {
    // The last offset stays in use while the server is down.
  }
}

/** Follows the dev server's clock. Frames read the offset that their top window stores. */
export async function startClockSync(): Promise<void> {
  if (window.top === window) {
    await syncClock();
    setInterval(() => void syncClock(), POLL_INTERVAL_MS);
  }
}
