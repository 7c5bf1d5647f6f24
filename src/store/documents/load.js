import { selectOwner, watchOwner } from '../owner';
import { companyPrefix } from '../persistence/keys';
import { searchText } from './search';
import { selectDocumentsState, selectUnloadedKeys } from './selectors';
import { chunksLoaded } from './slice';

/** @import { Thunk } from '../types' */
/** @import { HeldDocument } from './chunks' */

const CHUNKS_PER_SLICE = 5;

/** @param {number} key */
export const chunkRow = (key) => `chunk-${key}`;

/**
 * @param {string} companyId
 * @param {number[]} keys
 * @returns {Thunk<Promise<void>>}
 */
const loadChunks =
  (companyId, keys) =>
  async (dispatch, getState, { persistence }) => {
    const { user } = getState().session;
    if (!user || keys.length === 0) return;
    const isOwned = watchOwner(getState, companyId);
    const chunks = /** @type {(HeldDocument[] | undefined)[]} */ (
      await persistence.read(
        keys.map((key) => `${companyPrefix(user.id, companyId)}documents/${chunkRow(key)}`),
      )
    );
    if (!isOwned()) return;
    for (const chunk of chunks) chunk?.forEach(searchText);
    dispatch(chunksLoaded({ companyId, loaded: keys.map((key, index) => [key, chunks[index]]) }));
  };

/**
 * Reads enough for the first screen.
 *
 * @param {string} companyId
 * @returns {Thunk<Promise<void>>}
 */
export const loadNewestDocuments = (companyId) => (dispatch, getState) => {
  const { index, chunks } = selectDocumentsState(getState(), companyId);
  const newest = index.chunkKeys.slice(0, 1).filter((key) => !chunks[key]);
  return dispatch(loadChunks(companyId, newest));
};

/**
 * Reads the rest from the device, in slices short enough not to hold up a frame for long.
 * Await it before looking a document up by id.
 *
 * @param {string} companyId
 * @returns {Thunk<Promise<void>>}
 */
export const loadAllDocuments =
  (companyId) =>
  (dispatch, getState, { tasks }) =>
    tasks.join(`documents/load/${selectOwner(getState(), companyId)}`, async () => {
      const isOwned = watchOwner(getState, companyId);
      while (isOwned()) {
        const keys = selectUnloadedKeys(getState(), companyId).slice(0, CHUNKS_PER_SLICE);
        if (keys.length === 0) return;
        await dispatch(loadChunks(companyId, keys));
      }
    });
