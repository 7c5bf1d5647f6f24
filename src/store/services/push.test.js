import { phone } from '../../../test/native';
import { NativeModules, Platform } from 'react-native';
import { createPush, registerBackgroundPush } from './push';

const TEXTS = { channelName: 'Updates' };
const settle = () => new Promise(setImmediate);

test('there is no token until the guest has agreed', async () => {
  const push = createPush();
  expect([await push.permission(), await push.getToken(TEXTS)]).toEqual(['undetermined', null]);
  expect(phone.calls).toEqual([]);
  expect(await push.requestPermission()).toBe('granted');
  expect(await push.getToken(TEXTS)).toBe(phone.pushToken);
  expect([...phone.channels.keys()]).toEqual(Platform.select({ ios: [], android: ['updates'] }));
});

test('a refusal leaves push off', async () => {
  phone.answers.notifications = 'denied';
  const push = createPush();
  await push.requestPermission();
  expect([await push.permission(), await push.getToken(TEXTS)]).toEqual(['denied', null]);
});

test('a refreshed token is passed on until the watcher stops', async () => {
  const listener = jest.fn();
  const stop = createPush().onTokenRefresh(listener);
  await phone.refreshPushToken('second');
  stop();
  await phone.refreshPushToken('third');
  expect(listener.mock.calls).toEqual([['second']]);
});

test('each tap is reported once, the one that started the app included', async () => {
  phone.launchedBy = { companyId: 'a' };
  const listener = jest.fn();
  createPush().onTap(listener);
  await settle();
  const tap = { messageId: 'same', data: { companyId: 'b' } };
  await phone.emit('tap', tap);
  await phone.emit('tap', tap);
  expect(listener.mock.calls.flat()).toEqual([{ companyId: 'a' }, { companyId: 'b' }]);
});

test.each([
  ['no Firebase app', () => (phone.firebase = false)],
  ['no Firebase modules', () => jest.replaceProperty(NativeModules, 'NativeRNFBTurboApp', null)],
])('with %s everything is quietly unavailable', async (_, arrange) => {
  arrange();
  registerBackgroundPush();
  const push = createPush();
  for (const watch of [push.onTap, push.onMessage, push.onTokenRefresh]) watch(() => {})();
  await push.deleteToken();
  expect([await push.requestPermission(), await push.getToken(TEXTS)]).toEqual(['unavailable', null]);
  expect(phone.calls).toEqual([]);
  jest.restoreAllMocks();
});
