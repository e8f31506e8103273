import {setTimeout as delay} from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

/** Polls `isMet`. If `signal` aborts first, the error names `condition`. */
export async function waitUntil(
  condition: string,
  signal: AbortSignal,
  isMet: () => boolean | Promise<boolean>,
): Promise<void> {
  while (!(await isMet())) {
    if (signal.aborted) {
      throw new Error(`Stopped waiting until ${condition}: ${signal.reason}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
