import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves to the first truthy result of `probe`. The limit is generous, since it only ends a failing test. */
export async function until(probe, what = String(probe), limitMs = 90_000) {
  const deadline = Date.now() + limitMs;
  for (;;) {
    const result = await probe();
    if (result) return result;
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}`);
    await sleep(20);
  }
}
