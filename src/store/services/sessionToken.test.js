import { device } from '../../../test/device';
import { createSecrets } from './secrets';
import { createSessionToken } from './sessionToken';

const sessionToken = createSessionToken(createSecrets());

test('the token is in the keychain of this device only', async () => {
  await sessionToken.write('secret');
  expect(await sessionToken.read()).toBe('secret');
  expect(device.keychain.get('session').keychainAccessible).toBe('after first unlock, this device only');
  expect(device.rows.size).toBe(0);
});

test('changes made at the same time lose nothing', async () => {
  await Promise.all([
    sessionToken.write('first'),
    sessionToken.retire(),
    sessionToken.write('second'),
    sessionToken.retire('spare'),
    sessionToken.forget('first'),
  ]);
  expect([await sessionToken.read(), await sessionToken.retired()]).toEqual(['second', ['spare']]);
});
