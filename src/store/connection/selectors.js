/** @import { RootState } from '../types' */

/** @param {RootState} state */
export const selectIsOffline = (state) => !state.connection.online;

/** @param {RootState} state */
export const selectIsForeground = (state) => state.connection.foreground;

/** @param {RootState} state */
export const selectIsSocketConnected = (state) => state.connection.socketConnected;

/** @param {RootState} state */
export const selectIsStorageFailing = (state) => state.connection.storageFailing;

/** @param {RootState} state */
export const selectClockOffsetMs = (state) => state.connection.clockOffsetMs;

/** The time by the server's clock, in ms. Not for `useAppSelector`, since it is never the same twice. @param {RootState} state */
export const serverNow = (state) => Date.now() + selectClockOffsetMs(state);
