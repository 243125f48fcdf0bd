import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const DEFAULT_TIMEOUT_MS = 20_000;

/** Resolves to the first truthy result of `getValue`. It uses real time, also under fake timers. */
export async function waitUntil<Value>(
  getValue: () => Value | false | null | undefined,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Value> {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const value = getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`condition not met within ${timeoutMs} ms: ${getValue}`);
}
