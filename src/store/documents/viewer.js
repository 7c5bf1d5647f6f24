import { getDocument } from '@shared-compliance/contract/documents';
import { shareFile } from '../download';
import { watchOwner } from '../owner';
import { request } from '../request';
import { isSameFile } from './chunks';
import { fetchFile } from './fetchFile';
import { loadAllDocuments } from './load';
import { folderOf, savedPath } from './paths';
import { saveDocument } from './save';
import { savedState, selectDocument, selectViewer } from './selectors';
import { savedCopyChanged, viewerChanged, viewerClosed, viewerOpened } from './slice';
import { markDocumentRead, syncDocuments } from './sync';

/** @import { Document } from '@shared-compliance/contract/documents' */
/** @import { RootState, Thunk } from '../types' */
/** @import { HeldDocument } from './chunks' */
/** @import { Viewer } from './slice' */

/** @typedef {Pick<Document, 'version' | 'sha256' | 'publishedAt'> & Partial<Document>} EarlierVersion */
/** @typedef {{ companyId: string, documentId: string, viewerId: string, earlier?: EarlierVersion }} Opening */

/**
 * @param {HeldDocument} held
 * @returns {Thunk<Promise<Viewer | undefined>>}
 */
const openSavedCopy =
  ({ companyId, id: documentId, savedCopy }) =>
  async (dispatch, getState, { files }) => {
    if (!savedCopy) return undefined;
    const isOwned = watchOwner(getState, companyId);
    const uri = await files.open(savedPath(folderOf(getState(), companyId, documentId), savedCopy));
    if (uri) return { status: 'ready', document: savedCopy, uri };
    // Saved files are left out of backups, so a restored phone has the badge without the file.
    if (isOwned()) dispatch(savedCopyChanged({ companyId, documentId }));
    return undefined;
  };

/**
 * @param {Opening} opening
 * @param {(state: RootState) => boolean} isWanted
 * @returns {Thunk<Promise<Viewer>>}
 */
const loadViewer =
  ({ companyId, documentId, viewerId, earlier }, isWanted) =>
  async (dispatch, getState) => {
    const find = () => selectDocument(getState(), companyId, documentId);
    if (!find()) await dispatch(loadAllDocuments(companyId));
    if (!find()) await dispatch(syncDocuments(companyId));
    const held = find();
    if (!held) {
      const outcome = await dispatch(request(getDocument, { companyId, params: { id: documentId } }));
      const code = outcome.ok ? 'unavailable' : outcome.code;
      return code === 'document_withdrawn'
        ? { status: 'withdrawn' }
        : { status: 'unavailable', document: null, code };
    }

    const { savedCopy, ...current } = held;
    const document =
      earlier && !isSameFile(earlier, held) ? { ...current, reason: undefined, ...earlier } : current;
    const isSaved = isSameFile(savedCopy, document);
    if (isSaved || (!earlier && !getState().connection.online)) {
      const saved = await dispatch(openSavedCopy(held));
      if (saved?.status === 'ready') return isSaved ? { ...saved, document } : saved;
    }

    /** @param {number | null} progress */
    const onProgress = (progress) =>
      dispatch(viewerChanged({ companyId, viewerId, viewer: { status: 'loading', document, progress } }));
    onProgress(null);
    const fetched = await dispatch(fetchFile(document, isWanted, onProgress));
    if (fetched.ok) return { status: 'ready', document, uri: fetched.data };

    const fallback = !earlier && !isSaved && isWanted(getState()) && (await dispatch(openSavedCopy(held)));
    return fallback || { status: 'unavailable', document, code: fetched.code };
  };

/**
 * Opens the current version, or the `earlier` one. If the current version cannot be fetched, an older saved
 * copy is shown as what it is. Only the version that reached the screen is marked read.
 *
 * @param {Opening} opening
 * @returns {Thunk<Promise<void>>}
 */
export const openViewer =
  (opening) =>
  async (dispatch, getState, { files, tasks }) => {
    const { companyId, documentId, viewerId } = opening;
    /** @param {RootState} state */
    const isWanted = (state) => selectViewer(state, companyId, viewerId)?.status === 'loading';
    dispatch(viewerOpened({ companyId, documentId, viewerId }));

    let viewer = /** @type {Viewer} */ ({ status: 'unavailable', document: null, code: 'device_storage' });
    await tasks.attempt(async () => (viewer = await dispatch(loadViewer(opening, isWanted))));
    if (!isWanted(getState())) {
      if (viewer.status === 'ready') files.close(viewer.uri);
      return;
    }
    dispatch(viewerChanged({ companyId, viewerId, viewer }));
    if (viewer.status !== 'ready') return;

    const { document } = viewer;
    const held = selectDocument(getState(), companyId, documentId);
    const replacesSavedCopy = held && savedState(held) === 'outdated' && isSameFile(held, document);
    await tasks.attempt(
      () => dispatch(markDocumentRead(document)),
      () => replacesSavedCopy && dispatch(saveDocument({ companyId, documentId })),
    );
  };

/**
 * @param {{ companyId: string, viewerId: string }} ref
 * @returns {Thunk}
 */
export const closeViewer =
  ({ companyId, viewerId }) =>
  (dispatch, getState, { files }) => {
    const viewer = selectViewer(getState(), companyId, viewerId);
    dispatch(viewerClosed({ companyId, viewerId }));
    if (viewer?.status === 'ready') files.close(viewer.uri);
  };

/**
 * Shares the original bytes of the file on screen, named after its title and version.
 *
 * @param {{ document: Document, uri: string }} viewer
 */
export const shareDocument = ({ document, uri }) =>
  shareFile(uri, {
    name: `${document.title} (v${document.version})`,
    extension: 'pdf',
    mimeType: 'application/pdf',
  });
