import { createSlice } from '@reduxjs/toolkit';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { Citation, DocumentCitations } from '@shared-compliance/contract/citations' */
/** @import { DocumentRequest } from '@shared-compliance/contract/requests' */
/** @import { SentVersion } from '@shared-compliance/contract/versions' */

/**
 * @typedef {DocumentCitations & { versions: SentVersion[] }} History
 *
 * @typedef {object} EvidenceState
 * @property {DocumentRequest[] | null} requests Newest first. Null until they have been fetched once.
 * @property {Record<string, Citation['state'] | undefined>} flags The worst that has become of anything a document cites.
 * @property {Record<string, History | undefined>} histories Of the documents opened since the app started.
 * @property {number} syncs Counts up whenever an answer that is on screen may have gone stale.
 * @property {{ id: string, progress: number } | null} exporting
 */

/** @template T @typedef {PayloadAction<{ companyId: string } & T>} ForCompany */

/** Keeps the stored row small. Open requests are all kept. */
const CLOSED_REQUESTS_KEPT = 200;

/** @type {EvidenceState} */
export const emptyEvidence = { requests: null, flags: {}, histories: {}, syncs: 0, exporting: null };

const slice = createSlice({
  name: 'evidence',
  initialState: emptyEvidence,
  reducers: {
    requestsReceived(state, /** @type {ForCompany<{ items: DocumentRequest[] }>} */ { payload }) {
      let closed = 0;
      const kept = payload.items.filter(
        ({ status }) => status === 'open' || ++closed <= CLOSED_REQUESTS_KEPT,
      );
      if (JSON.stringify(kept) !== JSON.stringify(state.requests)) state.requests = kept;
    },
    requestSaved(state, /** @type {PayloadAction<DocumentRequest>} */ { payload }) {
      const requests = (state.requests ??= []);
      const at = requests.findIndex(({ id }) => id === payload.id);
      if (at < 0) requests.unshift(payload);
      else requests[at] = payload;
    },
    flagsReceived(state, /** @type {ForCompany<{ items: Citation[] }>} */ { payload }) {
      /** @type {EvidenceState['flags']} */
      const flags = {};
      for (const { documentId, state: flag } of payload.items) {
        if (flags[documentId] !== 'withdrawn') flags[documentId] = flag;
      }
      if (JSON.stringify(flags) !== JSON.stringify(state.flags)) state.flags = flags;
      state.syncs += 1;
    },
    historyReceived(state, /** @type {ForCompany<{ documentId: string, history?: History }>} */ { payload }) {
      state.histories[payload.documentId] = payload.history;
    },
    exportChanged(state, /** @type {ForCompany<Pick<EvidenceState, 'exporting'>>} */ { payload }) {
      state.exporting = payload.exporting;
    },
  },
});

export const { requestsReceived, requestSaved, flagsReceived, historyReceived, exportChanged } =
  slice.actions;
export const evidenceReducer = slice.reducer;

/** @param {import('../types').RootState} state @param {string} companyId */
export const selectEvidence = (state, companyId) => state.evidence[companyId] ?? emptyEvidence;
