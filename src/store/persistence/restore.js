import { createAction } from '@reduxjs/toolkit';
import { companyPrefix, DEVICE, userPrefix } from './keys';

/** @import { ActionCreatorWithPayload } from '@reduxjs/toolkit' */
/** @import { Extra, Fields, RootState } from '../types' */

/**
 * Stored fields by feature name, for the app and for each company.
 *
 * @typedef {{ app: Record<string, Fields>, companies: Record<string, Record<string, Fields>> }} Stored
 */

/** A feature's reducer sees this with its stored fields already in its state. @type {ActionCreatorWithPayload<Stored>} */
export const restored = createAction('persistence/restored');

/**
 * @param {Extra} extra
 * @param {'device' | 'user' | 'company'} scope
 * @param {string[]} owners The key prefix of each owner.
 * @returns {Promise<Record<string, Fields>[]>}
 */
async function readScope({ features, persistence }, scope, owners) {
  const fields = Object.entries(features)
    .filter(([, feature]) => feature.scope === scope)
    .flatMap(([name, feature]) => (feature.stored ?? []).map((field) => ({ name, field })));
  const values = await persistence.read(
    owners.flatMap((owner) => fields.map(({ name, field }) => `${owner}${name}/${field}`)),
  );

  return owners.map((_, ownerIndex) => {
    /** @type {Record<string, Fields>} */
    const byFeature = {};
    fields.forEach(({ name, field }, index) => {
      const value = values[ownerIndex * fields.length + index];
      if (value !== undefined) (byFeature[name] ??= {})[field] = value;
    });
    return byFeature;
  });
}

/**
 * @param {Extra} extra
 * @returns {Promise<Stored>}
 */
export async function readDevice(extra) {
  const [app] = await readScope(extra, 'device', [DEVICE]);
  return { app, companies: {} };
}

/**
 * @param {Extra} extra
 * @param {string} userId
 * @returns {Promise<Stored>}
 */
export async function readUser(extra, userId) {
  const [app] = await readScope(extra, 'user', [userPrefix(userId)]);
  const memberships = /** @type {Partial<RootState['companies']> | undefined} */ (app.companies)?.memberships;
  const companyIds = (memberships ?? []).map(({ companyId }) => companyId);
  const companies = await readScope(
    extra,
    'company',
    companyIds.map((companyId) => companyPrefix(userId, companyId)),
  );
  return { app, companies: Object.fromEntries(companyIds.map((id, index) => [id, companies[index]])) };
}
