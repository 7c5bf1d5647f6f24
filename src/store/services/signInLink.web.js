import { SIGN_IN_VALID_MINUTES } from '@shared-compliance/contract/limits';
import { tokenIn } from './linkToken';

const REQUESTED_AT = 'sign-in-requested-at';

/** Takes the token out of the address bar and the history. */
function takeToken() {
  const { href, pathname, search } = window.location;
  const token = tokenIn(href);
  if (token) window.history.replaceState(window.history.state, '', pathname + search);
  return token;
}

/**
 * Mail scanners load links in a real browser, so only the browser that asked for one expects it.
 *
 * @returns {import('./linkToken').SignInLink}
 */
export function createSignInLink() {
  // Taken before the navigation can rewrite the address.
  const initialToken = takeToken();

  return {
    expect: () => localStorage.setItem(REQUESTED_AT, String(Date.now())),

    watch(listener) {
      /** @param {string | undefined} token */
      function open(token) {
        if (!token) return;
        const ageMs = Date.now() - Number(localStorage.getItem(REQUESTED_AT));
        listener({ token, expected: ageMs < SIGN_IN_VALID_MINUTES * 60_000 });
      }
      const onHashChange = () => open(takeToken());
      window.addEventListener('hashchange', onHashChange);
      open(initialToken);
      return () => window.removeEventListener('hashchange', onHashChange);
    },
  };
}
