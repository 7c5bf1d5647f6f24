/**
 * Socket.IO events that say "sync now". They carry no content, and none is replayed after a
 * disconnect, so a client also syncs on every connect.
 */

/** Sent with {@link Changed} to the guests concerned and to the company's hosts. */
export const CHANGED = 'changed';

/** Sent with `{companyId}` to the person whose membership ended, just before their sockets are cut. */
export const MEMBERSHIP_REVOKED = 'membership:revoked';

/**
 * @typedef {'company' | 'customers' | 'documents' | 'requests' | 'visits' | 'messages'} Topic
 * @typedef {{ companyId: string, topic: Topic }} Changed
 */
