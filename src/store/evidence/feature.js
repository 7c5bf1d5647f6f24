import { syncFlags } from './history';
import { syncRequests } from './requests';
import { evidenceReducer } from './slice';

/** @type {import('../types').CompanyFeature<import('./slice').EvidenceState>} */
export const evidenceFeature = {
  scope: 'company',
  reducer: evidenceReducer,
  stored: ['requests', 'flags'],
  topics: ['documents', 'requests'],
  sync: (companyId) => (dispatch) =>
    Promise.all([dispatch(syncFlags(companyId)), dispatch(syncRequests(companyId))]),
};
