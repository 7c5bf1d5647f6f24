import { nanoid } from '@reduxjs/toolkit';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { selectIsOffline } from '../connection/selectors';
import { useAppDispatch, useAppSelector } from '../hooks';
import { isSameFile } from './chunks';
import { filterDocuments } from './search';
import { selectDocument, selectDocuments, selectDocumentsStatus, selectViewer } from './selectors';
import { closeViewer, openViewer } from './viewer';

/** @import { DocumentType } from '@shared-compliance/contract/documents' */
/** @import { Viewer } from './slice' */
/** @import { EarlierVersion } from './viewer' */

/**
 * @param {string} companyId
 * @param {{ type?: DocumentType | null, query?: string }} [filter]
 */
export function useDocumentList(companyId, { type, query } = {}) {
  const all = useAppSelector((state) => selectDocuments(state, companyId));
  const status = useAppSelector((state) => selectDocumentsStatus(state, companyId));
  const documents = useMemo(() => filterDocuments(all, { type, query }), [all, type, query]);
  return { status, documents, total: all.length };
}

/** @type {Viewer} */
const OPENING = { status: 'loading', document: null, progress: null };

/**
 * Keeps a document open while the component is mounted. One that was unavailable offline opens by itself
 * when the connection returns.
 *
 * @param {string} companyId
 * @param {string} documentId
 * @param {EarlierVersion} [earlier] Must keep its identity between renders.
 */
export function useDocumentViewer(companyId, documentId, earlier) {
  const dispatch = useAppDispatch();
  const [attempt, setAttempt] = useState(0);
  const [opened, setOpened] = useState({ viewerId: '', documentId });
  const reload = useCallback(() => setAttempt((count) => count + 1), []);

  useEffect(() => {
    const viewerId = nanoid();
    setOpened({ viewerId, documentId });
    void dispatch(openViewer({ companyId, documentId, viewerId, earlier }));
    return () => dispatch(closeViewer({ companyId, viewerId }));
  }, [dispatch, companyId, documentId, earlier, attempt]);

  const viewer = useAppSelector(
    (state) =>
      (opened.documentId === documentId && selectViewer(state, companyId, opened.viewerId)) || OPENING,
  );
  const latest = useAppSelector((state) => selectDocument(state, companyId, documentId));

  const isOffline = useAppSelector(selectIsOffline);
  const isWaiting = viewer.status === 'unavailable' && isOffline;
  const [wasWaiting, setWasWaiting] = useState(false);
  if (isWaiting !== wasWaiting) {
    setWasWaiting(isWaiting);
    if (!isOffline) reload();
  }

  const shown = viewer.status === 'ready' ? viewer.document : undefined;
  return {
    viewer,
    /** The document as the list has it. */
    latest,
    /** Whether the file on screen is the copy saved on the device. */
    isSaved: isSameFile(latest?.savedCopy, shown),
    /** Whether a newer version than the one on screen exists. */
    isSuperseded: Boolean(latest && shown) && !isSameFile(latest, shown),
    /** Tries again, or moves on to the newest version. */
    reload,
  };
}
