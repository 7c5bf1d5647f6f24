import { performance } from 'node:perf_hooks';
import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_MS = 60_000;

/** Waits until `check` returns something truthy, and returns that. It keeps real time under a fake clock. */
export async function until(check) {
  const deadline = performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      const result = await check();
      if (result) return result;
      throw new Error(`Never became true: ${check}`);
    } catch (error) {
      if (performance.now() > deadline) throw error;
    }
    await pause(5);
  }
}
