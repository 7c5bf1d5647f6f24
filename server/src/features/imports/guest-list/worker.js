import { readFile } from 'node:fs/promises';
import { Refusal } from '@shared-compliance/contract/errors';
import { readGuestList } from './read.js';

/**
 * A refusal is returned rather than thrown, because an error loses its class and code between threads.
 * @param {{ path: string, options: import('@shared-compliance/contract/host/imports').GuestListOptions }} task
 */
export default async function read({ path, options }) {
  try {
    return { list: await readGuestList(await readFile(path), options) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: { code: error.code, message: error.message } };
    throw error;
  }
}
