import { useState } from 'react';

/**
 * Shows a long list that is already in memory a part at a time. Pass `more` to `ShowMore`.
 * @template Item
 * @param {Item[]} items
 * @param {number} step
 */
export function useReveal(items, step) {
  const [count, setCount] = useState(step);
  return {
    shown: items.slice(0, count),
    more: { hasNextPage: count < items.length, fetchNextPage: () => setCount(count + Math.max(step, 100)) },
  };
}
