import { readLocalStorageValue } from '@mantine/hooks';

/**
 * What this browser keeps between visits. None of it is secret or needed, so storage may refuse it.
 * @typedef {object} Remembered
 * @property {string} [companyId] The company last open.
 * @property {{ at: number, from: string }} [askedForLink] When, and on which page, sign-in was asked for.
 */

const KEY = 'console.v1';

/** @returns {Remembered} */
export const recall = () => readLocalStorageValue({ key: KEY, defaultValue: {} });

/** @param {Remembered} changes */
export function remember(changes) {
  try {
    localStorage.setItem(KEY, JSON.stringify({ ...recall(), ...changes }));
  } catch (error) {
    if (!(error instanceof DOMException)) throw error;
  }
}
