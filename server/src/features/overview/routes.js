import { getOverview } from '@shared-compliance/contract/host/overview';
import { overviewOf } from './service.js';

/** @param {import('../../http/router.js').Router} router */
export function overviewRoutes({ handle }) {
  handle(getOverview, ({ asCaller, params }) => overviewOf(asCaller, params.id));
}
