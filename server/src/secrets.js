import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';

/** 192 random bits: short enough that a sign-in link fits on one line of a mail. */
export const newToken = () => randomBytes(24).toString('base64url');

/** Only this hash of a token is ever stored. @param {string} token */
export const hashToken = (token) => createHash('sha256').update(token).digest();

/** @param {string} a @param {string} b */
export const sameToken = (a, b) => timingSafeEqual(hashToken(a), hashToken(b));
