import fc from 'fast-check';
import { messageQueued, messagesArrived, messagesReducer, PAGE_MESSAGES } from './slice';

const message = (seq) => ({ seq, clientId: `client-${seq}`, senderRole: seq % 2 ? 'guest' : 'host' });

test('in whatever order and however often messages arrive, each is held once, in order, and is no longer unsent', () => {
  const seqs = fc.array(fc.integer({ min: 1, max: 120 }), { maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(fc.array(seqs), fc.uniqueArray(fc.integer({ min: 1, max: 120 })), (arrivals, queued) => {
      const { earlier, recent, outbox } = [
        ...queued.map((seq) => messageQueued({ unsent: { clientId: `client-${seq}` } })),
        ...arrivals.map((batch) => messagesArrived({ items: batch.map(message) })),
      ].reduce(messagesReducer, messagesReducer(undefined, { type: '' }));

      const arrived = [...new Set(arrivals.flat())].sort((a, b) => a - b);
      expect([...earlier, ...recent.items]).toEqual(arrived.map(message));
      expect(recent.items).toHaveLength(Math.min(arrived.length, PAGE_MESSAGES));
      // A host's message that happens to share a clientId settles nothing.
      expect(outbox.map(({ clientId }) => clientId)).toEqual(
        queued.filter((seq) => !(seq % 2 && arrived.includes(seq))).map((seq) => `client-${seq}`),
      );
    }),
    { seed: 4, numRuns: 50 },
  );
});
