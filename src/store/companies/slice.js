import { createSlice, original } from '@reduxjs/toolkit';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { GuestMembership } from '@shared-compliance/contract/companies' */

/**
 * @typedef {object} CompaniesState
 * @property {GuestMembership[]} memberships
 * @property {boolean} listed Whether the server has ever given the list.
 * @property {string | null} activeId
 * @property {string[]} openedIds Companies the guest has opened on this device.
 * @property {string[]} forgettingIds Companies whose rows and files are still to be deleted.
 * @property {Record<string, number>} removals How often each company has been removed in this session.
 */

/** @type {CompaniesState} */
const initialState = {
  memberships: [],
  listed: false,
  activeId: null,
  openedIds: [],
  forgettingIds: [],
  removals: {},
};

/**
 * @param {CompaniesState} state
 * @param {string} companyId
 */
const find = (state, companyId) => state.memberships.find((each) => each.companyId === companyId);

/**
 * @param {CompaniesState} state
 * @param {string} companyId
 */
function activate(state, companyId) {
  state.activeId = companyId;
  if (!state.openedIds.includes(companyId)) state.openedIds.push(companyId);
}

const slice = createSlice({
  name: 'companies',
  initialState,
  reducers: {
    companiesListed(state, /** @type {PayloadAction<GuestMembership[]>} */ { payload }) {
      const memberships = payload.filter(({ companyId }) => !state.forgettingIds.includes(companyId));
      if (JSON.stringify(memberships) !== JSON.stringify(original(state)?.memberships)) {
        state.memberships = memberships;
      }
      state.listed = true;
      if (memberships.length === 1) activate(state, memberships[0].companyId);
    },
    companyChosen(state, /** @type {PayloadAction<string>} */ { payload: companyId }) {
      if (find(state, companyId)) activate(state, companyId);
    },
    /** Lowers a count until the server's next list says the same. */
    unreadLowered(
      state,
      /** @type {PayloadAction<{ companyId: string, count: 'unreadDocuments' | 'unreadMessages', by: number }>} */
      { payload: { companyId, count, by } },
    ) {
      const membership = find(state, companyId);
      if (membership) membership[count] = Math.max(0, membership[count] - by);
    },
    companyRemoved(state, /** @type {PayloadAction<{ companyId: string }>} */ { payload: { companyId } }) {
      state.memberships = state.memberships.filter((each) => each.companyId !== companyId);
      state.openedIds = state.openedIds.filter((id) => id !== companyId);
      if (state.activeId === companyId) state.activeId = null;
      if (!state.forgettingIds.includes(companyId)) state.forgettingIds.push(companyId);
      state.removals[companyId] = (state.removals[companyId] ?? 0) + 1;
    },
    companyForgotten(state, /** @type {PayloadAction<{ companyId: string }>} */ { payload: { companyId } }) {
      state.forgettingIds = state.forgettingIds.filter((id) => id !== companyId);
    },
  },
});

export const {
  companiesListed,
  companyChosen,

  unreadLowered,
  companyRemoved,
  companyForgotten,
} = slice.actions;
export const companiesReducer = slice.reducer;
