import { Publication } from '@shared-compliance/contract/host/documents';
import { PDF_MAX_BYTES } from '@shared-compliance/contract/limits';
import { encodeFields } from './api.js';
import { detailValues } from './documents.js';
import { formatBytes } from './format.js';
import { problemsOf, withoutBlanks } from './forms.js';

/**
 * @import { Details } from '@shared-compliance/contract/host/documents'
 * @import { Choice } from './recipients.js'
 */

/** @typedef {Required<Details> & { title: string, type: string, recipients: Choice[] }} DraftValues */

/**
 * A PDF that is about to be published.
 * @typedef {object} Draft
 * @property {string} id Sent as `clientId`, so that a retry makes no second document.
 * @property {File} file
 * @property {DraftValues} values
 * @property {boolean} selected
 * @property {string} [refusal] Why this file can never be published.
 * @property {string} [failure] Why the last try failed, when another may work.
 * @property {boolean} [unconfirmed] A try may have gone through. A retry would then ignore edits, so none are taken.
 */

/**
 * @typedef {{ kind: 'add', drafts: Draft[] }
 *   | { kind: 'remove', ids: string[] }
 *   | { kind: 'edit', ids: string[], values: Partial<DraftValues> }
 *   | { kind: 'mark', ids: string[], marks: Partial<Pick<Draft, 'selected' | 'refusal' | 'failure' | 'unconfirmed'>> }} DraftChange
 */

/** `crypto.randomUUID` exists only under HTTPS, and an intranet may not have that. */
const newId = () =>
  '00000000-0000-4000-8000-000000000000'.replace(/0/g, () =>
    (crypto.getRandomValues(new Uint8Array(1))[0] % 16).toString(16),
  );

/** @param {File} file */
function refusalOf(file) {
  if (file.size === 0) return 'This file is empty.';
  if (file.size > PDF_MAX_BYTES) return `A PDF can be at most ${formatBytes(PDF_MAX_BYTES)}.`;
}

/** @type {(file: File) => Draft} */
export const draftOf = (file) => ({
  id: newId(),
  file,
  values: {
    ...detailValues(),
    title: file.name
      .replace(/\.pdf$/i, '')
      .replaceAll('_', ' ')
      .trim(),
    type: '',
    recipients: [],
  },
  selected: false,
  refusal: refusalOf(file),
});

/** @type {(a: File, b: File) => boolean} */
export const sameFile = (a, b) => a.name === b.name && a.size === b.size && a.lastModified === b.lastModified;

/** @param {Draft} draft */
export const isEditable = ({ refusal, unconfirmed }) => !refusal && !unconfirmed;

/** @type {(drafts: Draft[], change: DraftChange) => Draft[]} */
export function changeDrafts(drafts, change) {
  if (change.kind === 'add') return [...drafts, ...change.drafts];
  const ids = new Set(change.ids);
  if (change.kind === 'remove') return drafts.filter(({ id }) => !ids.has(id));
  return drafts.map((draft) => {
    if (!ids.has(draft.id)) return draft;
    if (change.kind === 'mark') return { ...draft, ...change.marks };
    return isEditable(draft) ? { ...draft, values: { ...draft.values, ...change.values } } : draft;
  });
}

/** The fields to publish, but for who gets it. @param {DraftValues} values */
export const fieldsOf = ({ recipients, ...values }) => withoutBlanks(Publication, values);

/**
 * @param {DraftValues} values
 * @returns {Record<string, string>}
 */
export const draftProblems = (values) => ({
  ...problemsOf(Publication, encodeFields(fieldsOf(values))),
  ...(!values.type && { type: 'Choose a type.' }),
  ...(values.recipients.length === 0 && { recipients: 'Choose who gets it.' }),
});
