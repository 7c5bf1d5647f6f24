import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * @typedef {object} Storage
 * @property {(keys: string[]) => Promise<(string | null)[]>} read In the order of `keys`.
 * @property {(rows: [string, string][]) => Promise<void>} write
 * @property {(keys: string[]) => Promise<void>} remove
 * @property {() => Promise<readonly string[]>} keys
 */

/** @returns {Storage} */
export const createStorage = () => ({
  async read(keys) {
    // Android does not answer in the order it was asked.
    const rows = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => rows.get(key) ?? null);
  },
  write: (rows) => AsyncStorage.multiSet(rows),
  remove: (keys) => AsyncStorage.multiRemove(keys),
  keys: () => AsyncStorage.getAllKeys(),
});
