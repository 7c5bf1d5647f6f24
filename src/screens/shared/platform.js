/** What only a browser needs. On a phone the store installs releases, and there is no address bar or page. */

/** Gives a function that starts the newer release, once one is ready. @returns {(() => void) | null} */
export const useNewRelease = () => null;

/** @param {string} _path */
export function replaceAddress(_path) {}

/** Notes the address for a sign-in link to return to, since a mailed link opens in a tab of its own. */
export function keepAddress() {}

/** Gives the address that was noted. @returns {string | null} */
export const keptAddress = () => null;

export function forgetAddress() {}

/** @param {string} _locale */
export function setPageLanguage(_locale) {}

/** A finger can pull a list down. A mouse needs a button. */
export const CAN_PULL_TO_REFRESH = /** @type {boolean} */ (true);

/** Back leads to the first tab and then out, as phones expect. @type {'firstRoute' | 'fullHistory'} */
export const TAB_BACK_BEHAVIOUR = 'firstRoute';
