import escape from 'escape-html';

/**
 * @typedef {string | { label: string, url: string, quiet?: boolean } | { code: string }} Block A paragraph, a
 *   button (or, if quiet, a small link) or a code.
 * @import { Mail } from '../adapters/mailer.js'
 */

/** @param {Block} block */
function asText(block) {
  if (typeof block === 'string') return block;
  return 'url' in block ? `${block.label}:\n${block.url}` : block.code;
}

/** @param {Block} block */
function asHtml(block) {
  if (typeof block === 'string') return `<p>${escape(block)}</p>`;
  if ('code' in block)
    return `<p style="font-size:28px;font-weight:700;letter-spacing:4px">${escape(block.code)}</p>`;
  if (block.quiet)
    return `<p><a href="${escape(block.url)}" style="font-size:13px;color:#595A6B">${escape(block.label)}</a></p>`;
  const button = 'display:inline-block;padding:12px 20px;border-radius:6px;background:#5B2A72;color:#fff';
  return `<p><a href="${escape(block.url)}" style="${button};font-weight:600;text-decoration:none">${escape(block.label)}</a></p>`;
}

/**
 * Lays a mail out as text and as HTML. Whatever it is given stays text.
 * @param {string} subject
 * @param {Block[]} blocks
 * @returns {Mail}
 */
export const composeMail = (subject, blocks) => ({
  subject,
  text: `${blocks.map(asText).join('\n\n')}\n`,
  html: `<div style="max-width:520px;margin:0 auto;font:16px/1.45 system-ui,sans-serif;color:#221A2B">
<h1 style="margin:0;padding:16px 24px;background:#3A1B4A;color:#fff;font-size:18px">${escape(subject)}</h1>
<div style="padding:8px 24px;border:1px solid #D3D7E0;background:#fff">${blocks.map(asHtml).join('\n')}</div></div>`,
});
