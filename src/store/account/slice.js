import { createSlice } from '@reduxjs/toolkit';

/** @import { Deletion } from '@shared-compliance/contract/account' */

/**
 * @typedef {object} AccountState
 * @property {boolean} checked Asking for deletion ends every session, so one look in each is enough.
 * @property {Deletion | null} deletion A request made before this session began.
 */

const slice = createSlice({
  name: 'account',
  initialState: /** @type {AccountState} */ ({ checked: false, deletion: null }),
  reducers: {
    deletionKnown: (
      _,
      /** @type {import('@reduxjs/toolkit').PayloadAction<Deletion | null>} */ { payload },
    ) => ({
      checked: true,
      deletion: payload,
    }),
  },
});

export const { deletionKnown } = slice.actions;
export const accountReducer = slice.reducer;

/** @param {import('../types').RootState} state */
export const selectDeletion = (state) => state.account.deletion;
