import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

/**
 * Opens a socket, or rejects with its connect_error. `received` gathers `message:new`, and `send` resolves
 * to the acknowledgement.
 */
export async function openChat(url, token) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], forceNew: true, reconnection: false });
  const received = [];
  socket.on('message:new', (message) => received.push(message));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return {
    socket,
    received,
    send: (threadId, body, clientId = randomUUID()) =>
      socket.emitWithAck('message:send', { threadId, body, clientId }),
    close: () => void socket.disconnect(),
  };
}

/** Sends over HTTP in a guest's thread, whose id is their membership's. */
export const say = (world, token, guest, body) =>
  world.call('POST', `/threads/${guest.id}/messages`, { token, body: { body, clientId: randomUUID() } });

/** Every message of a guest's thread, as the holder of `token` is given it. */
export async function wholeThread(world, token, guest) {
  const messages = [];
  for (let page = { hasMore: true, cursor: '' }; page.hasMore;) {
    page = await world.call('GET', `/threads/${guest.id}/messages?since=${page.cursor}`, { token });
    messages.push(...page.items);
  }
  return messages;
}
