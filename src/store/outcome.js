/** @import { Failure } from './types' */

/**
 * @template T
 * @param {T} data
 * @returns {{ ok: true, data: T }}
 */
export const success = (data) => ({ ok: true, data });

/**
 * @param {string} code
 * @returns {Failure}
 */
export const failure = (code) => ({ ok: false, code });

const TEMPORARY = ['offline', 'internal', 'unavailable', 'rate_limited', 'storage_full'];

/** Whether the same call may succeed later. @param {Failure} outcome */
export const isTemporary = ({ code }) => TEMPORARY.includes(code);
