/** Short enough that guests are served between one transaction and the next, on the embedded database too. */
export const BATCH_SIZE = 200;

/** @template T @param {T[]} items */
export const batchesOf = (items) =>
  Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
