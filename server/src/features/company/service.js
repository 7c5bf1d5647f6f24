import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { Refusal } from '@shared-compliance/contract/errors';
import { getLogo, LOGO_TYPES } from '@shared-compliance/contract/host/company';
import { pathOf } from '@shared-compliance/contract/route';
import { fileTypeFromBuffer } from 'file-type';
import { audit } from '../../db/audit.js';
import * as queries from './queries.js';

export { findCompany, hostedCompanies, teamOf } from './queries.js';

/**
 * @import { Company } from '@shared-compliance/contract/companies'
 * @import { CompanyDetails } from '@shared-compliance/contract/host/company'
 * @import { Context } from '../../context.js'
 * @import { Tx } from '../../db/database.js'
 */

/** @param {Context} ctx @param {Tx} tx @param {Company} company @param {string} action @param {Record<string, string>} [detail] */
async function save({ live }, tx, company, action, detail) {
  await queries.updateCompany(tx, company);
  await audit(tx, company.id, action, company.id, detail);
  live.changed(tx, company.id, 'company', await queries.signedInGuestIds(tx, company.id));
  return company;
}

/** @param {Context} ctx @param {Tx} tx @param {string} id @param {Partial<CompanyDetails>} changes */
export async function update(ctx, tx, id, changes) {
  const company = await queries.lockCompany(tx, id);
  const { name = company.name, timeZone = company.timeZone } = changes;
  if (name === company.name && timeZone === company.timeZone) return company;
  return save(ctx, tx, { ...company, name, timeZone }, 'company.updated', { name, timeZone });
}

/** Goes by the file's bytes, never by its name or declared type. @param {string} path @returns {Promise<queries.Logo>} */
export async function readLogo(path) {
  const image = await readFile(path);
  const mediaType = (await fileTypeFromBuffer(image))?.mime ?? '';
  if (LOGO_TYPES.includes(mediaType)) return { mediaType, image };
  throw new Refusal('file_unreadable', 'A logo must be a PNG, JPEG or WebP image.', 'file');
}

/** @param {Context} ctx @param {Tx} tx @param {string} companyId @param {queries.Logo} logo */
export async function setLogo(ctx, tx, companyId, logo) {
  const company = await queries.lockCompany(tx, companyId);
  const id = randomUUID();
  await queries.deleteLogo(tx, companyId);
  await queries.insertLogo(tx, companyId, id, logo);
  return save(ctx, tx, { ...company, logoUrl: pathOf(getLogo, { id }) }, 'company.logo_changed');
}

/** @param {Context} ctx @param {Tx} tx @param {string} companyId */
export async function removeLogo(ctx, tx, companyId) {
  const company = await queries.lockCompany(tx, companyId);
  if (!company.logoUrl) return company;
  await queries.deleteLogo(tx, companyId);
  return save(ctx, tx, { ...company, logoUrl: null }, 'company.logo_removed');
}

/** @param {Tx} tx @param {string} id */
export async function publicLogo(tx, id) {
  const logo = await queries.findLogo(tx, id);
  if (!logo) throw new Refusal('not_found', 'There is no such logo.');
  return logo;
}
