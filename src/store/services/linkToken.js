/**
 * `expected` says that this device may spend the link without asking.
 *
 * @typedef {object} SignInLink
 * @property {() => void} expect Notes that a link was requested from here.
 * @property {(listener: (link: { token: string, expected: boolean }) => void) => () => void} watch
 *   Also reports the link that opened the app.
 */

/** The token of a sign-in link, or undefined for any other address. @param {string | null} url */
export const tokenIn = (url) => url?.match(/\/sign-in\/?(?:\?[^#]*)?#token=([\w.~-]+)/)?.[1];
