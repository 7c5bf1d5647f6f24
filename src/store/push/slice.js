import { createSlice } from '@reduxjs/toolkit';

/** @import { PayloadAction } from '@reduxjs/toolkit' */

/**
 * @typedef {object} PushState
 * @property {import('../services/device.types').Permission | 'undetermined'} permission
 * @property {boolean} registered Whether the server holds a token for this session.
 * @property {boolean} current Whether that token has been confirmed since the app started or Firebase changed it.
 */

const slice = createSlice({
  name: 'push',
  initialState: /** @type {PushState} */ ({ permission: 'unavailable', registered: false, current: false }),
  reducers: {
    permissionRead(state, /** @type {PayloadAction<PushState['permission']>} */ { payload }) {
      state.permission = payload;
    },
    registrationChanged(state, /** @type {PayloadAction<boolean>} */ { payload }) {
      state.registered = payload;
      state.current = payload;
    },
    tokenOutdated(state) {
      state.current = false;
    },
  },
});

export const { permissionRead, registrationChanged, tokenOutdated } = slice.actions;
export const pushReducer = slice.reducer;

/** @param {import('../types').RootState} state */
export const selectPushPermission = (state) => state.push.permission;
