import * as SecureStore from 'expo-secure-store';

/** @import { Storage } from './storage' */

/**
 * @typedef {object} Secrets
 * @property {(name: string) => Promise<string | null>} read
 * @property {(name: string, value: string) => Promise<void>} write
 */

/** Readable when a push wakes the locked phone, and never restored to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** @type {(storage: Storage) => Secrets} */
export const createSecrets = () => ({
  read: (name) => SecureStore.getItemAsync(name, OPTIONS),
  write: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
});
