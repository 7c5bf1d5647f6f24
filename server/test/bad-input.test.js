import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { Agent, request as httpRequest } from 'node:http';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { PDF_MAX_BYTES } from '@shared-compliance/contract/limits';
import { makePdf } from './support/pdf.js';
import { startTestServer } from './support/server.js';
import { until } from './support/wait.js';

const server = await startTestServer();
after(() => server.close());
const { world } = server;
const company = await world.createCompany();
const guest = await world.addGuest(company);
const pdf = await makePdf({ pages: 3 });
await world.publish(company, [guest], { file: pdf });

const PUBLISH = `/host/companies/${company.id}/documents`;
const publish = (fields) =>
  world.request('POST', PUBLISH, {
    token: company.hostToken,
    form: { type: 'inspection', title: 'Audit', membershipIds: [guest.id], file: pdf, ...fields },
  });

const filesIn = (folder) => readdirSync(join(server.dataDir, folder), { recursive: true });
const stored = async () => [
  filesIn('files'),
  filesIn('uploads'),
  await server.sql('select id from documents order by id'),
];

async function assertRefused(send, status, expected) {
  const before = await stored();
  const reply = await send();
  assert.equal(reply.status, status, JSON.stringify(reply.body));
  for (const [key, value] of Object.entries(expected)) {
    (value instanceof RegExp ? assert.match : assert.equal)(reply.body.error[key], value);
  }
  await until(() => filesIn('uploads').length === 0);
  assert.deepEqual(await stored(), before, 'it leaves nothing behind');
}

const BAD_FILES = {
  'a file that is not a PDF': [Buffer.from('PK\x03\x04 a spreadsheet'), 'not_a_pdf', /not a PDF/],
  'an empty file': [Buffer.alloc(0), 'not_a_pdf', /not a PDF/],
  'half a PDF': [pdf.subarray(0, pdf.length / 2), 'pdf_truncated', /cut short/],
  'a PDF without its last bytes': [pdf.subarray(0, -4), 'pdf_truncated', /cut short/],
  'a PDF cut inside a later revision': [
    Buffer.concat([pdf, Buffer.from('40 0 obj\n<< /Type')]),
    'pdf_truncated',
    /cut short/,
  ],
  'a damaged PDF': [Buffer.from('%PDF-1.7\nnothing here\n%%EOF\n'), 'pdf_unreadable', /damaged/],
  'scenario: a PDF that needs a password': [
    await makePdf({ password: 'secret' }),
    'pdf_password',
    /password/,
  ],
};
for (const [name, [file, code, message]] of Object.entries(BAD_FILES)) {
  test(`${name} is refused with the cause`, () =>
    assertRefused(() => publish({ file }), 422, { code, message }));
}

test('a PDF with bytes before its header or padding after its end is published as it is', async () => {
  const file = Buffer.concat([Buffer.from('\r\n'), pdf, Buffer.alloc(4096)]);
  const { body } = await publish({ file });
  assert.equal(body.pageCount, 3);
  assert.deepEqual(await world.call('GET', `/documents/${body.id}/file`, { token: guest.token }), file);
});

/** Starts an upload whose file part `feed` writes, and resolves to the reply as soon as it comes. */
const rawUpload = (headers, feed) =>
  new Promise((resolve, reject) => {
    const request = httpRequest(server.url + PUBLISH, {
      method: 'POST',
      agent: false,
      headers: {
        authorization: `Bearer ${company.hostToken}`,
        'content-type': 'multipart/form-data; boundary=b',
        ...headers,
      },
    });
    request.on('error', reject).on('response', async (response) => {
      resolve({ status: response.statusCode, body: JSON.parse(Buffer.concat(await response.toArray())) });
      request.destroy();
    });
    request.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.7\n');
    feed(request);
  });

test('a file over the limit is refused before it is sent', () =>
  assertRefused(() => rawUpload({ 'content-length': 2 * PDF_MAX_BYTES }, () => {}), 413, {
    message: /100 MB/,
  }));

test('a file of undeclared length is refused once it passes the limit', () =>
  assertRefused(() => rawUpload({}, (request) => request.write(Buffer.alloc(PDF_MAX_BYTES + 100))), 413, {
    message: /100 MB/,
  }));

test('a form that ends early is refused', () =>
  assertRefused(() => rawUpload({}, (request) => request.end()), 400, { field: 'body' }));

test('a refusal in the middle of an upload leaves its connection usable', async (t) => {
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  t.after(() => agent.destroy());
  const part = (name) =>
    `--b\r\nContent-Disposition: form-data; name="${name}"; filename="a.pdf"\r\n\r\n${'x'.repeat(2e6)}\r\n`;
  const headers = {
    authorization: `Bearer ${company.hostToken}`,
    'content-type': 'multipart/form-data; boundary=b',
  };
  for (let attempt = 0; attempt < 2; attempt++) {
    const request = httpRequest(server.url + PUBLISH, { method: 'POST', agent, headers });
    const [response] = await once(request.end(`${part('file')}${part('another')}--b--\r\n`), 'response');
    assert.equal(response.resume().statusCode, 400);
  }
});

test('an upload that is broken off leaves nothing behind', async () => {
  const before = await stored();
  await assert.rejects(
    rawUpload({}, (request) => until(() => filesIn('uploads').length).then(() => request.destroy())),
  );
  await until(() => filesIn('uploads').length === 0);
  assert.deepEqual(await stored(), before);
});

test('a malformed publication names the field', async () => {
  const outsider = await world.invite(await world.createCompany());
  for (const [field, value] of [
    ['type', 'invoice'],
    ['title', '   '],
    ['title', undefined],
    ['title', 'x'.repeat(201)],
    ['title', 'nul\0'],
    ['membershipIds', '[oops'],
    ['membershipIds', []],
    ['membershipIds', [guest.id, outsider.id]],
    ['membershipIds', [guest.id, guest.organisationId]],
    ['membershipIds', Array.from({ length: 10_001 }, () => randomUUID())],
    ['organisationIds', [outsider.organisationId]],
    ['validUntil', '2027-02-30'],
    ['file', undefined],
  ]) {
    await assertRefused(() => publish({ [field]: value }), 400, { field, message: new RegExp(`^${field} `) });
  }
});

test('a malformed JSON call, path or query names the field', async () => {
  const invitation = { email: 'a@example.com', displayName: 'A', organisation: 'B' };
  const invitations = `/host/companies/${company.id}/invitations`;
  const list = `/companies/${company.id}/documents`;
  for (const [method, path, token, body, field] of [
    ['POST', '/auth/link', undefined, { email: 'not an address' }, 'email'],
    ['POST', '/auth/link', undefined, { email: 'a@example.com\r\nBcc: b@example.com' }, 'email'],
    ['POST', '/auth/link', undefined, [], 'body'],
    ['POST', '/auth/link', undefined, undefined, 'body'],
    ['POST', '/auth/verify', undefined, {}, 'token'],
    ['POST', '/auth/verify', undefined, { email: 'a@example.com', code: '12' }, 'code'],
    ['POST', invitations, company.hostToken, { ...invitation, organisation: ' ' }, 'organisation'],
    ['POST', invitations, company.hostToken, { ...invitation, displayName: '\ud800' }, 'displayName'],
    [
      'POST',
      '/operator/companies',
      server.operatorToken,
      { name: 'A', hostEmail: 'a@example.com', timeZone: 'Mars/Base' },
      'timeZone',
    ],
    ['GET', '/documents/7', guest.token, undefined, 'id'],
    ['GET', `${list}?since=2027-01-01`, guest.token, undefined, 'since'],
    ['GET', `${list}?limit=0`, guest.token, undefined, 'limit'],
    ['GET', `${list}?limit=1.5`, guest.token, undefined, 'limit'],
  ]) {
    await assertRefused(() => world.request(method, path, { token, body }), 400, {
      field,
      message: new RegExp(`^${field} `),
    });
  }
});

test('broken or oversized JSON is refused, and an empty body is none', async () => {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${guest.token}` };
  const post = (path, body) => fetch(server.url + path, { method: 'POST', headers, body });
  assert.equal((await (await post('/auth/link', '{"email":')).json()).error.code, 'invalid_request');
  assert.match((await (await post('/auth/link', `"${'x'.repeat(2 ** 20)}"`)).json()).error.message, /1 MB/);
  assert.equal((await post(`/documents/${(await publish()).body.id}/read`, '')).status, 200);
});

const samples = process.env.SAMPLES_DIR && join(process.env.SAMPLES_DIR, 'pdfs');
test(
  'PDFs from many producers come back byte for byte',
  { skip: !samples && 'SAMPLES_DIR is not set' },
  async () => {
    const rows = readFileSync(join(samples, 'manifest.tsv'), 'utf8').trim().split('\n').slice(1);
    assert.ok(rows.length > 0);
    for (const [name, , , pages, encrypted] of rows.map((row) => row.split('\t'))) {
      const file = readFileSync(join(samples, name));
      const { body } = await publish({ file });
      if (encrypted === 'yes') {
        assert.equal(body.error.code, 'pdf_password', name);
        continue;
      }
      assert.equal(body.pageCount, Number(pages), name);
      assert.deepEqual(
        await world.call('GET', `/documents/${body.id}/file`, { token: guest.token }),
        file,
        name,
      );
      assert.equal((await publish({ file: file.subarray(0, -40) })).body.error?.code, 'pdf_truncated', name);
    }
  },
);
