import { checkDeletion } from './deletion';
import { accountReducer } from './slice';

/** @type {import('../types').AppFeature<import('./slice').AccountState>} */
export const accountFeature = { scope: 'user', reducer: accountReducer, sync: checkDeletion };
