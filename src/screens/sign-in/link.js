import { reasonFor } from '../shared';

/** @typedef {Exclude<ReturnType<typeof import('../../store/session/selectors').selectLink>, { status: 'none' }>} OpenedLink */

const SPENT = ['sign_in_invalid', 'invalid_request'];

/** Whether the link may still work, as it does after a lost connection. @param {OpenedLink} link */
export const canRetry = (link) => link.status !== 'failed' || !SPENT.includes(link.code);

/** The catalogue key that says why a link failed. @param {{ code: string }} link */
export const linkFailure = ({ code }) => (SPENT.includes(code) ? 'signIn.linkSpent' : reasonFor(code));
