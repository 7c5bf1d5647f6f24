import { validityOf } from '@shared-compliance/contract/validity';
import escape from 'escape-html';
import { catalogueOf, translator } from '../../../mail/translate.js';
import { FINGERPRINT_COMMAND, VERIFY_COMMANDS } from './format.js';

/**
 * @import { Language } from '@shared-compliance/contract/fields'
 * @import { Statement } from './contents.js'
 */

const DETAILS = /** @type {const} */ (['reference', 'product', 'lot', 'language', 'assessor', 'validUntil']);

const STYLE = `
body{margin:0;background:#E9ECF1;color:#221A2B;font:15px/1.45 "Public Sans",system-ui,sans-serif;overflow-wrap:anywhere}
header{background:#3A1B4A;color:#fff}header>div,main{max-width:900px;margin:0 auto;padding:24px}
h1,h2{margin:0}h1{font-size:24px}h2{font-size:18px}p{margin:8px 0 0}a{color:#5B2A72}
section{margin-bottom:16px;padding:16px;border:1px solid #D3D7E0;border-radius:6px;background:#fff;break-inside:avoid}
dl{display:flex;flex-wrap:wrap;gap:8px 32px;margin:12px 0 0}dd{margin:0}
dt,th{color:#595A6B;font-size:12px;font-weight:600;letter-spacing:.6px;text-transform:uppercase}
table{width:100%;margin-top:12px;border-collapse:collapse;font-variant-numeric:tabular-nums}
th,td{padding:6px 12px 6px 0;border-top:1px solid #D3D7E0;text-align:left;vertical-align:top;overflow-wrap:normal}
td[colspan]{padding-top:0;border:0;color:#595A6B;overflow-wrap:anywhere}code,pre{font-size:13px}
pre{padding:12px;background:#E9ECF1;white-space:pre-wrap}.flag{color:#A82318;font-weight:600}
.due_diligence{border-left:4px solid #27508F}.packaging_declaration{border-left:4px solid #7A4E00}
.test_result{border-left:4px solid #0B625F}.inspection{border-left:4px solid #96324F}
@media print{body,header{background:none;color:#000}}`;

/** @param {[string, string | number | undefined][]} pairs Labels, already escaped, and their values. */
const facts = (pairs) =>
  `<dl>${pairs.map(([label, value]) => (value === undefined ? '' : `<div><dt>${label}</dt><dd>${escape(String(value))}</dd></div>`)).join('')}</dl>`;

/** The page that an auditor opens first. It needs no network and runs no script. @param {Statement} statement @param {Language} language */
export function renderIndex(
  { asOf, until, createdAt, company, recipient, key, takenBack, documents },
  language,
) {
  const catalogue = catalogueOf(language);
  /** @param {string} name */
  const label = (name) => escape(catalogue[`evidence.${name}`]);
  /** @param {string} name @param {Record<string, string | number>} values */
  const say = (name, values) => escape(translator(language)(`evidence.${name}`, values));
  // Swedish writes times as 2027-01-05 14:30:00, which no reader takes for another date.
  const clock = new Intl.DateTimeFormat('sv', {
    dateStyle: 'short',
    timeStyle: 'medium',
    timeZone: company.timeZone,
  });
  /** @param {string | null} at */
  const time = (at) => (at ? clock.format(new Date(at)) : '–');
  /** @param {string} name @param {string} detail */
  const flag = (name, detail) => `<p class="flag">${label(name)} ${escape(detail)}</p>`;

  /** @param {Statement['documents'][number]} held @param {number} index */
  function record(held, index) {
    const { validUntil, supersededAt, withdrawnAt } = held;
    const title = escape(held.title);
    const versions = held.versions.map(
      (
        one,
      ) => `<tr><td>${one.version}<td>${time(one.sentAt)}<td>${time(one.openedAt)}<td>${time(one.acknowledgedAt)}
<tr><td colspan="4">${one.reason ? `${label('reason')} ${escape(one.reason)}<br>` : ''}SHA-256 <code>${one.sha256}</code>`,
    );
    return [
      `<section class="${held.type}"><h2>${index + 1}. ${held.file ? `<a href="${held.file}">${title}</a>` : title}</h2>`,
      validUntil && validityOf(validUntil, asOf) === 'expired' && flag('expired', validUntil),
      supersededAt && flag('superseded', time(supersededAt)),
      withdrawnAt && flag(held.status === 'withdrawn' ? 'withdrawn' : 'withdrawnSince', time(withdrawnAt)),
      withdrawnAt && `<p>${label('reason')} ${escape(held.withdrawalReason)}</p><p>${label('noFile')}</p>`,
      facts([
        [label('type'), catalogue[`evidence.type.${held.type}`]],
        [label('version'), held.version],
        [label('issuer'), held.issuerName],
        [label('issuedTo'), held.recipientOrgName],
        ...DETAILS.map((name) => /** @type {[string, string | undefined]} */ ([label(name), held[name]])),
      ]),
      ...held.cites.map(
        (cited) => `<p>${label('cites')} ${escape(cited.title)} (${label('version')} ${cited.version})</p>`,
      ),
      `<table><tr><th>${label('version')}<th>${label('sent')}<th>${label('opened')}<th>${label('acknowledged')}`,
      ...versions,
      '</table></section>',
    ]
      .filter(Boolean)
      .join('\n');
  }

  const heading = say('title', { company: company.name, date: asOf });
  return `<!doctype html>
<html lang="${language}"><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${heading}</title><style>${STYLE}</style>
<header><div><h1>${heading}</h1></div></header>
<main><section><h2>${say('count', { count: documents.length })}</h2><p>${label('proves')}</p>
${takenBack ? `<p class="flag">${say('takenBack', { count: takenBack })}</p>` : ''}
${facts([
  [label('heldBy'), `${recipient.displayName}, ${recipient.organisation} (${recipient.email})`],
  [label('until'), time(until)],
  [label('created'), time(createdAt)],
  [label('timeZone'), company.timeZone],
])}</section>
${documents.map(record).join('\n')}
<section><h2>${label('verify')}</h2>
<p>${say('verifyKey', { url: key.publishedAt })}</p><pre>${FINGERPRINT_COMMAND}\n${key.fingerprint}</pre>
<p>${label('verifyFiles')}</p><pre>${VERIFY_COMMANDS.join('\n')}</pre></section></main></html>
`;
}
