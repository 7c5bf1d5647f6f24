import { isAddress, splitAddress } from './address.js';
import { meaningOf } from './headings.js';
import { MAX_COLUMNS, TOP_ROWS } from './table.js';

/** @import { ColumnMapping } from '@shared-compliance/contract/host/imports' */
/** @import { Fact } from './headings.js' */
/** @import { Row } from './table.js' */
/** @typedef {{ index: number, heading: string, label: string, values: string[] }} Column */

/** @type {Record<Fact, string>} */
const FACT_NAMES = {
  email: 'e-mail address',
  displayName: 'name',
  firstName: 'first name',
  lastName: 'last name',
  organisation: 'organisation',
};

/** @param {number} index @returns {string} */
const letterOf = (index) =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

/**
 * The row with the most known headings, or else a row of unknown ones just above the first address.
 * @param {Row[]} rows
 * @returns {number} -1 when the list has no header.
 */
function headerIndexOf(rows) {
  const top = rows.slice(0, TOP_ROWS);
  const hasAt = (/** @type {Row} */ row) => row.cells.some((cell) => cell.includes('@'));
  const known = top.map((row) => (hasAt(row) ? 0 : new Set(row.cells.map(meaningOf).filter(Boolean)).size));
  const most = Math.max(...known);
  if (most >= 2) return known.indexOf(most);
  const above = top.findIndex((row) => row.cells.some(isAddress)) - 1;
  if (above < 0) return above === -1 ? -1 : known.indexOf(1);
  if (known.slice(0, above + 1).includes(1)) return known.lastIndexOf(1, above);
  const fillsEveryColumn = top[above + 1].cells.every((cell, index) => !cell || top[above].cells[index]);
  return fillsEveryColumn && !hasAt(top[above]) ? above : -1;
}

/**
 * Splits a table into its header, its columns and the rows below, without any repeat of the header.
 * @param {Row[]} rows
 */
export function structureOf(rows) {
  const headerIndex = headerIndexOf(rows);
  const header = headerIndex < 0 ? null : rows[headerIndex];
  const body = rows
    .slice(headerIndex + 1)
    .filter((row) => !header?.cells.every((cell, index) => cell === (row.cells[index] ?? '')));
  const top = body.slice(0, TOP_ROWS);
  const width = header?.cells.length ?? Math.max(0, ...top.map((row) => row.cells.length));
  /** @type {Column[]} */
  const columns = Array.from({ length: Math.min(width, MAX_COLUMNS) }, (_, index) => {
    const heading = header?.cells[index].slice(0, 100) ?? '';
    const values = top.map((row) => row.cells[index]).filter(Boolean);
    return { index, heading, label: heading || `Column ${letterOf(index)}`, values };
  });
  return { header, body, columns };
}

/** @param {Column} column */
export const holdsAddresses = ({ values }) => values.filter(isAddress).length * 2 > values.length;

/**
 * @param {Fact} fact
 * @param {Column[]} columns
 */
function candidatesFor(fact, columns) {
  const named = columns.filter((column) => meaningOf(column.heading)?.fact === fact);
  const filled = named.filter((column) => column.values.length > 0);
  const tiers =
    fact === 'email'
      ? [filled, columns.filter(holdsAddresses), named]
      : [filled.filter((column) => meaningOf(column.heading)?.certain), filled, named];
  return (
    tiers
      .map((tier) => tier.filter((column) => fact === 'email' || !holdsAddresses(column)))
      .find((tier) => tier.length > 0) ?? []
  );
}

/**
 * @param {Column[]} columns
 * @returns {{ mapping: ColumnMapping, doubt: string | null }}
 */
export function detectMapping(columns) {
  /** @type {ColumnMapping} */
  const mapping = {};
  /** @type {string | null} */
  let doubt = null;
  for (const fact of /** @type {Fact[]} */ (Object.keys(FACT_NAMES))) {
    const found = candidatesFor(fact, columns);
    if (found.length === 1) mapping[fact] = found[0].index;
    if (found.length < 2) continue;
    const names = found.map(({ label, index }) => `"${label}" (column ${letterOf(index)})`).join(' and ');
    doubt ??= `${names} could each hold the ${FACT_NAMES[fact]}. Choose one.`;
  }

  const { displayName, firstName, lastName, ...rest } = mapping;
  if (displayName === undefined) return { mapping, doubt };
  if (!meaningOf(columns[displayName].heading)?.certain && (firstName ?? lastName) !== undefined) {
    // Beside "Vorname" or "Prénom", a plain "Name" is the family name; beside "Apellidos", the given name.
    return {
      mapping: { ...rest, firstName: firstName ?? displayName, lastName: lastName ?? displayName },
      doubt,
    };
  }
  return { mapping: { ...rest, displayName }, doubt };
}

/**
 * What stops a list from being read with this mapping.
 * @param {Column[]} columns
 * @param {ColumnMapping} mapping
 * @param {boolean} hasDefaultOrganisation
 */
export function gapIn(columns, mapping, hasDefaultOrganisation) {
  const chosen = Object.values(mapping);
  const outside = chosen.find((index) => index >= columns.length);
  if (outside !== undefined) return `The list has no column ${letterOf(outside)}.`;
  const twice = chosen.find((index, at) => chosen.indexOf(index) !== at);
  if (twice !== undefined) return `"${columns[twice].label}" is chosen twice. Choose it for one thing only.`;

  const found = columns.some((column) => column.heading)
    ? `The headings are ${columns
        .filter((column) => column.heading)
        .slice(0, 12)
        .map((column) => `"${column.heading}"`)
        .join(', ')}.`
    : 'The list has no header row.';
  /** @param {Fact} fact @param {string} [otherwise] */
  const missing = (fact, otherwise = '') =>
    `No column was recognised as the ${FACT_NAMES[fact]}. ${found} Choose its column${otherwise}.`;

  if (mapping.email === undefined) return missing('email');
  const named = columns[mapping.email].values.some((cell) => splitAddress(cell).name);
  if (!named && (mapping.displayName ?? mapping.firstName ?? mapping.lastName) === undefined) {
    return missing('displayName');
  }
  if (mapping.organisation === undefined && !hasDefaultOrganisation) {
    return missing('organisation', ', or give one organisation for everyone');
  }
  return null;
}
