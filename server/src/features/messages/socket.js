import { MESSAGE_SEND, MESSAGES_PER_WINDOW, Sending } from '@shared-compliance/contract/messages';
import { describeFailure } from '../../http/failures.js';
import { parseInput } from '../../http/parse.js';
import { send, tooManyMessages } from './service.js';

/**
 * Takes a socket's messages one at a time, so that they are stored in the order they were sent.
 * @type {NonNullable<import('../../context.js').Feature['socket']>}
 */
export function serveMessages(socket, { credential }, ctx) {
  /** @type {Promise<unknown> | undefined} */
  let previous;
  let waiting = 0;

  /** @param {unknown} payload */
  async function sendInTurn(payload) {
    const sending = parseInput(Sending, payload, 'message');
    if (waiting >= MESSAGES_PER_WINDOW) throw tooManyMessages();
    waiting += 1;
    const start = () => send(ctx, credential, sending, socket);
    const sent = previous ? previous.then(start, start) : start();
    previous = sent;
    try {
      return await sent;
    } finally {
      waiting -= 1;
      if (waiting === 0) previous = undefined;
    }
  }

  socket.on(MESSAGE_SEND, async (...args) => {
    const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
    const answer = await sendInTurn(args[0]).catch(
      (error) => describeFailure(error, (cause) => ctx.report(cause, MESSAGE_SEND)).body,
    );
    acknowledge?.(answer);
  });
}
