import * as Linking from 'expo-linking';
import { tokenIn } from './linkToken';

/** No mail scanner runs the app, so every link is expected. @returns {import('./linkToken').SignInLink} */
export const createSignInLink = () => ({
  expect() {},

  watch(listener) {
    /** @param {string | null} url */
    function open(url) {
      const token = tokenIn(url);
      if (!token) return;
      // Otherwise the spent link is reported again when JavaScript restarts.
      Linking.clearInitialURL();
      listener({ token, expected: true });
    }
    const subscription = Linking.addEventListener('url', ({ url }) => open(url));
    open(Linking.getLinkingURL());
    return () => subscription.remove();
  },
});
