import { readFile } from 'node:fs/promises';
import * as z from 'zod/mini';
import { oncePerServer } from '../../once-per-server.js';
import { OperatorError } from '../../operator-error.js';

/**
 * @import { fcm_v1 } from '@googleapis/fcm'
 * @typedef {{ outcome: 'sent' | 'unregistered' | 'refused' | 'later', retryAfterSeconds?: number }} PushResult
 *   `refused` will not change on a retry, and need not be the token's fault.
 * @typedef {(message: fcm_v1.Schema$Message) => Promise<PushResult>} SendToFcm
 * @typedef {{ status: number, headers: Record<string, string>, data?: { error?: { details?: { errorCode?: string }[] } } }} FcmReply
 */

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const TIMEOUT_MS = 10_000;
/** What FCM asks for after a 429 that has no Retry-After. */
const QUOTA_WAIT_SECONDS = 60;

const ServiceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
});

/** @param {string} path */
async function readAccount(path) {
  try {
    return ServiceAccount.parse(JSON.parse(await readFile(path, 'utf8')));
  } catch {
    throw new OperatorError('FCM_CREDENTIALS must be the path of a Firebase service account key, in JSON.');
  }
}

/** Retry-After is a number of seconds or a date. @param {string | undefined} header */
const secondsOf = (header = '') =>
  Math.ceil(/^\d+$/.test(header) ? Number(header) : (Date.parse(header) - Date.now()) / 1000) || 0;

/** @param {FcmReply | undefined} reply @returns {PushResult} */
function resultOf(reply) {
  if (!reply) return { outcome: 'later' };
  const { status, headers, data } = reply;
  // A 404 without this code means a wrong project or address, and says nothing of the token.
  if (data?.error?.details?.some(({ errorCode }) => errorCode === 'UNREGISTERED'))
    return { outcome: 'unregistered' };
  if (status !== 429 && status < 500) return { outcome: 'refused' };
  const retryAfterSeconds = secondsOf(headers['retry-after']) || (status === 429 ? QUOTA_WAIT_SECONDS : 0);
  return { outcome: 'later', retryAfterSeconds };
}

/** Sends through FCM HTTP v1. Undefined on a server without Firebase, which then never loads the library. */
export const fcmOf = oncePerServer(async ({ config, report }) => {
  if (!config.fcmCredentials) return undefined;
  const account = await readAccount(config.fcmCredentials);
  const { auth, fcm } = await import('@googleapis/fcm');
  const client = new auth.JWT({ email: account.client_email, key: account.private_key, scopes: SCOPE });
  // For an endpoint that is not Google's, the token is signed here and Google is never asked for one.
  client.useJWTAccessWithScope = Boolean(config.fcmUrl);
  const { messages } = fcm({ version: 'v1', auth: client }).projects;

  /** @type {SendToFcm} */
  return (message) =>
    messages
      .send(
        { parent: `projects/${account.project_id}`, requestBody: { message } },
        { rootUrl: config.fcmUrl, retry: false, timeout: TIMEOUT_MS },
      )
      .then(
        () => ({ outcome: 'sent' }),
        (error) => {
          const result = resultOf(error.response);
          if (result.outcome !== 'unregistered')
            report(error, `push ${error.response?.status ?? 'unanswered'}`);
          return result;
        },
      );
});
