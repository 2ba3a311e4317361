import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 55_000;

/** Polls `getValue` until it is truthy, and returns that value. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Promise<Value> | Value,
): Promise<NonNullable<Value>> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Timed out after ${TIMEOUT_MS} ms waiting until ${description}`,
  );
}
