import { device } from '../../../test/device';
import { createSignInLink } from './signInLink';

test('the link that started the app and later ones are each reported once', () => {
  const tokens = [];
  const watch = () => createSignInLink().watch(({ token }) => tokens.push(token));
  device.launchUrl = 'https://example.com/sign-in#token=first_A-1';
  watch()();
  const stop = watch();
  device.openUrl('sharedcompliance://sign-in#token=second');
  device.openUrl('https://example.com/app/documents#token=not-a-sign-in');
  stop();
  device.openUrl('https://example.com/sign-in#token=late');
  expect(tokens).toEqual(['first_A-1', 'second']);
});
