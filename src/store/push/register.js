import { registerDevice, unregisterDevice } from '@shared-compliance/contract/notices';
import { messagesFor } from '../../../locales';
import { watchOwner } from '../owner';
import { selectLanguage } from '../preferences/selectors';
import { request } from '../request';
import { permissionRead, registrationChanged, tokenOutdated } from './slice';

/** @import { Thunk } from '../types' */

const FORGETTING = 'push/forget';

/** Offline this fails, and the server drops the token when it hears of the sign-out. @returns {Thunk<Promise<void>>} */
export const forgetToken =
  () =>
  (_dispatch, _getState, { push, tasks }) =>
    tasks.join(FORGETTING, () => push.deleteToken().catch(() => {}));

/**
 * Keeps the server in step with the permission, so that it mails a guest whom a push would not reach. It
 * never prompts, and what fails is tried again at the next sync.
 * @param {{ tokenChanged?: boolean }} [news]
 * @returns {Thunk<Promise<void>>}
 */
export const syncPush =
  ({ tokenChanged } = {}) =>
  async (dispatch, getState, { push, tasks }) => {
    if (tokenChanged) {
      // A registration under way has the old token, and must not be the one that counts.
      await tasks.join('push', async () => {});
      dispatch(tokenOutdated());
    }
    await tasks.refresh('push', async () => {
      const isOwned = watchOwner(getState);
      const permission = await push.permission();
      if (!isOwned()) return;
      dispatch(permissionRead(permission));
      const { registered, current } = getState().push;

      if (permission !== 'granted') {
        if (registered && (await dispatch(request(unregisterDevice))).ok)
          dispatch(registrationChanged(false));
      } else if (!current) {
        // The last guest's token may still be on its way out.
        await tasks.join(FORGETTING, async () => {});
        const channelName = messagesFor(selectLanguage(getState()))['account.push.channel'];
        const pushToken = await push.getToken({ channelName }).catch(() => null);
        if (!pushToken || !isOwned()) return;
        if ((await dispatch(request(registerDevice, { body: { pushToken } }))).ok)
          dispatch(registrationChanged(true));
      }
    });
  };

/** @returns {Thunk<Promise<void>>} */
export const askForPush =
  () =>
  async (dispatch, _getState, { push }) => {
    await push.requestPermission();
    await dispatch(syncPush());
  };
