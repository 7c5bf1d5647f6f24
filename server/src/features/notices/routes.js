import {
  getMailPreference,
  registerDevice,
  setMailPreference,
  showUnsubscribe,
  unregisterDevice,
  unsubscribe,
} from '@shared-compliance/contract/notices';
import * as service from './service.js';
import { sendUnsubscribePage } from './unsubscribe-page.js';

/** @param {import('../../http/router.js').Router} router @param {import('../../context.js').Context} ctx */
export function noticeRoutes({ handle, transact }, { db }) {
  transact(registerDevice, (tx, { body }) => service.startPushing(tx, body.pushToken));
  transact(unregisterDevice, (tx) => service.stopPushing(tx));
  transact(getMailPreference, (tx, { params }) => service.mailPreference(tx, params.id));
  transact(setMailPreference, (tx, { params, body }) => service.chooseMail(tx, params.id, body.enabled));
  handle(showUnsubscribe, async ({ params, reply }) =>
    sendUnsubscribePage(reply, await db.system((tx) => service.subscription(tx, params.id))),
  );
  handle(unsubscribe, async ({ params, reply }) =>
    sendUnsubscribePage(reply, await db.system((tx) => service.endSubscription(tx, params.id))),
  );
}
