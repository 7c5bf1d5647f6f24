import fc from 'fast-check';
import { applyChanges, CHUNK_MAX_DOCUMENTS, locate } from './chunks';

const id = fc.integer({ min: 0, max: 600 }).map((n) => `id-${String(n).padStart(3, '0')}`);
const document = fc.record({ id, publishedAt: fc.integer({ min: 1000, max: 1200 }).map(String) });
const page = fc.record({
  items: fc.uniqueArray(document, { selector: (each) => each.id, maxLength: 300, size: 'max' }),
  removedIds: fc.array(id, { maxLength: 400, size: 'max' }),
});

test('after any changes the chunks hold each document once, newest first, and none is empty or too large', () => {
  fc.assert(
    fc.property(fc.array(page, { maxLength: 8 }), (pages) => {
      const model = new Map();
      let shelf = { chunkKeys: [], nextKey: 0, chunks: {} };
      for (const { items, removedIds } of pages) {
        for (const removed of removedIds) model.delete(removed);
        for (const item of items) model.set(item.id, item);
        shelf = applyChanges(shelf, items, removedIds, (item) => item);
      }

      const chunks = shelf.chunkKeys.map((key) => shelf.chunks[key]);
      const order = (each) => each.publishedAt + each.id;
      expect(chunks.flat().map(order)).toEqual([...model.values()].map(order).sort().reverse());
      expect(chunks.filter(({ length }) => length === 0 || length > CHUNK_MAX_DOCUMENTS)).toEqual([]);
      expect([...model].every(([key, item]) => locate(shelf.chunks, key).document === item)).toBe(true);
    }),
    { seed: 20, numRuns: 60 },
  );
});
