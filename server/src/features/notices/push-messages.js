import { PUSH_CHANNEL_ID } from '@shared-compliance/contract/notices';
import { translator } from '../../mail/translate.js';
import { LANES } from './kinds.js';

/**
 * @import { fcm_v1 } from '@googleapis/fcm'
 * @import { Digest, News, Profile } from './digest-queries.js'
 */

/** The field of PushData that names a lane's subject, when there is only one. @type {Record<string, string | undefined>} */
const SUBJECT_FIELDS = { documents: 'documentId', visits: 'visitId' };

/** @param {Record<string, string>} data @returns {fcm_v1.Schema$Message} */
const silent = (data) => ({
  data,
  android: { priority: 'high' },
  // Apple accepts a background push only at this priority.
  apns: {
    headers: { 'apns-push-type': 'background', 'apns-priority': '5' },
    payload: { aps: { 'content-available': 1 } },
  },
});

/**
 * What to push for a digest, without the token. It holds the company's name, a count and ids: never a
 * message's text or a document's title.
 * @param {Digest} digest @param {Profile} profile @param {News[]} news
 * @returns {fcm_v1.Schema$Message[]}
 */
export function pushMessagesFor({ companyId, lane }, { company, language }, news) {
  const subjectIds = [...new Set(news.flatMap((each) => each.subjectIds))];
  if (subjectIds.length === 0) return [];
  if (lane === 'pass-ended') return subjectIds.map((passId) => silent({ kind: lane, passId }));
  if (LANES[lane].silent) return [silent({ kind: lane, companyId })];

  const t = translator(language);
  const body = news.map(({ kind, subjectIds }) => t(`notice.guest.${kind}`, { count: subjectIds.length }));
  // A guest who was taken off a visit can no longer open it.
  const field = subjectIds.length === 1 && news[0].kind !== 'visit-cancelled' && SUBJECT_FIELDS[lane];
  // A later notification of the same kind replaces this one, so a retry never shows twice.
  const tag = `${lane}:${companyId}`;
  return [
    {
      notification: { title: company, body: body.join('\n') },
      data: { kind: lane, companyId, ...(field && { [field]: subjectIds[0] }) },
      android: { priority: 'high', notification: { channelId: PUSH_CHANNEL_ID, tag } },
      apns: {
        headers: { 'apns-collapse-id': tag },
        payload: { aps: { sound: 'default', 'thread-id': companyId } },
      },
    },
  ];
}
