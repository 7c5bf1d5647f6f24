import { createSlice } from '@reduxjs/toolkit';

/** @import { PayloadAction } from '@reduxjs/toolkit' */

/**
 * A place that something outside the screens, such as a notification, wants shown.
 *
 * @typedef {{ companyId: string } & (
 *   | { screen: 'Documents' | 'Visits' | 'Messages' | 'Requests', params?: undefined }
 *   | { screen: 'Document', params: { documentId: string } }
 *   | { screen: 'Visit', params: { visitId: string } }
 * )} NavigationRequest
 */

/** @typedef {{ request: NavigationRequest | null }} NavigationState */

const slice = createSlice({
  name: 'navigation',
  initialState: /** @type {NavigationState} */ ({ request: null }),
  reducers: {
    navigationRequested(state, /** @type {PayloadAction<NavigationRequest>} */ { payload }) {
      state.request = payload;
    },
    navigationHandled(state) {
      state.request = null;
    },
  },
});

export const { navigationRequested, navigationHandled } = slice.actions;

/** @param {import('../types').RootState} state */
export const selectNavigationRequest = (state) => state.navigation.request;

/** @type {import('../types').AppFeature<NavigationState>} */
export const navigationFeature = { scope: 'user', reducer: slice.reducer };
