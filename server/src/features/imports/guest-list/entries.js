import { Invitation } from '@shared-compliance/contract/host/memberships';
import { splitAddress } from './address.js';

/** @import { ColumnMapping } from '@shared-compliance/contract/host/imports' */
/** @import { Row } from './table.js' */

/**
 * One row as a person to invite. `fault` says why it cannot be used.
 * @typedef {{ line: number, email: string, displayName: string, organisation: string, fault: string | null }} Entry
 */

/** Taken as an organisation, a stand-in for "none" would group strangers, who then share its documents. */
const NOTHING = /^(?:[-–—?.]+|n\/a|n\.a\.|k\.a\.|null|none|unknown|\\N|#[A-Z/0_]+[!?]?)$/i;
const NO_ORGANISATION = /^(?:NA|NaN|nan)$/;
const FAMILY_NAME_FIRST = /^[\p{Script=Han}\p{Script=Hangul}]+$/u;
const SHOWN_MAX_LENGTH = 300;

const FIELD_NAMES = new Map([
  ['email', 'e-mail address'],
  ['displayName', 'name'],
  ['organisation', 'organisation'],
]);

/**
 * @param {string} first
 * @param {string} last
 */
function fullName(first, last) {
  // A column headed "Name" may hold the whole name beside one that holds a part of it.
  if (last.startsWith(`${first} `)) return last;
  if (first.endsWith(` ${last}`)) return first;
  return FAMILY_NAME_FIRST.test(first + last) ? last + first : `${first} ${last}`.trim();
}

/**
 * @param {Record<string, string>} person
 * @param {import('zod/mini').core.$ZodIssue} issue
 */
function explain(person, issue) {
  const field = String(issue.path[0]);
  if (!person[field]) return `The ${FIELD_NAMES.get(field)} is missing.`;
  if (field !== 'email') return `The ${FIELD_NAMES.get(field)} ${issue.message}.`;
  if (person.email.split('@').length > 2) return 'The cell holds several addresses. Give each its own row.';
  return `"${person.email.slice(0, SHOWN_MAX_LENGTH)}" is not an e-mail address.`;
}

/**
 * @param {Row} row
 * @param {{ mapping: ColumnMapping, width: number, organisation?: string }} layout
 * @returns {Entry}
 */
export function entryOf({ line, cells, fault }, { mapping, width, organisation = '' }) {
  const at = (index = -1) => (NOTHING.test(cells[index] ?? '') ? '' : (cells[index] ?? ''));
  const { name, address } = splitAddress(at(mapping.email));
  const person = {
    email: address,
    displayName: at(mapping.displayName) || fullName(at(mapping.firstName), at(mapping.lastName)) || name,
    organisation: at(mapping.organisation).replace(NO_ORGANISATION, '') || organisation,
  };
  /** @param {string} reason */
  const refused = (reason) => ({
    line,
    email: person.email.slice(0, SHOWN_MAX_LENGTH),
    displayName: person.displayName.slice(0, SHOWN_MAX_LENGTH),
    organisation: person.organisation.slice(0, SHOWN_MAX_LENGTH),
    fault: reason,
  });

  if (fault) return refused(fault);
  if (cells.slice(width).some(Boolean)) {
    return refused(
      'This row has more cells than the header. Put quotation marks round a value with a comma.',
    );
  }
  if ((person.displayName + person.organisation).includes('\ufffd')) {
    return refused('Some letters in this row could not be read. Save the list as CSV UTF-8 or as XLSX.');
  }
  const parsed = Invitation.safeParse(person);
  if (parsed.success) return { line, ...parsed.data, fault: null };
  return refused([...new Set(parsed.error.issues.map((issue) => explain(person, issue)))].join(' '));
}
