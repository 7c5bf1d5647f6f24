import { RateLimiterMemory } from 'rate-limiter-flexible';

/**
 * @param {{ name: string, points: number, seconds: number }} limit
 * @returns {(key: string) => Promise<boolean>} Counts one use, and says whether it is within the limit.
 */
export function createLimiter({ name, points, seconds }) {
  const limiter = new RateLimiterMemory({ keyPrefix: name, points, duration: seconds });
  return (key) =>
    limiter.consume(key).then(
      () => true,
      () => false,
    );
}
