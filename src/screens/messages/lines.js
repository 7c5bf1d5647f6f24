/**
 * @import { Message } from '@shared-compliance/contract/messages'
 * @import { Unsent } from '../../store/messages/slice'
 */

/**
 * One message as the thread draws it. `day` and `opensNew` put a divider above it.
 * @typedef {Omit<import('../../components/messages/Bubble').BubbleProps, 'onRetry' | 'onDiscard'>
 *   & { day?: string, opensNew: boolean }} Line
 */

/** @param {string | number} at */
const localDay = (at) => new Date(at).toDateString();

/**
 * The server's messages and then the unsent ones. The guest's own keep their key when they are acknowledged.
 * @param {Message[]} messages
 * @param {Unsent[]} outbox
 * @param {{ you: string, nameDay: (at: string | number) => string, newAfterSeq: number }} view
 * @returns {Line[]}
 */
export function linesOf(messages, outbox, { you, nameDay, newAfterSeq }) {
  const firstNewId = messages.find(({ senderRole, seq }) => senderRole === 'host' && seq > newAfterSeq)?.id;
  const all = [
    ...messages.map(({ id, clientId, body, senderRole, senderName, sentAt, state }) => {
      const own = senderRole === 'guest';
      return { id: own ? clientId : id, body, own, sender: own ? you : senderName, at: sentAt, state };
    }),
    ...outbox.map(({ clientId, body, writtenAtMs, state }) => ({
      id: clientId,
      body,
      own: true,
      sender: you,
      at: writtenAtMs,
      state,
    })),
  ];
  return all.map((line, index) => {
    const before = all[index - 1];
    const opensDay = !before || localDay(before.at) !== localDay(line.at);
    const opensNew = line.id === firstNewId;
    const opensRun = opensDay || opensNew || before.own !== line.own || before.sender !== line.sender;
    return { ...line, day: opensDay ? nameDay(line.at) : undefined, opensNew, opensRun };
  });
}

/** Whether `at` falls on the local day that lies `daysAgo` before `today`. @param {string | number} at @param {number} today @param {number} daysAgo */
export function isDaysAgo(at, today, daysAgo) {
  const day = new Date(today);
  return localDay(at) === localDay(day.setDate(day.getDate() - daysAgo));
}
