/** Each stated limit, from both sides, on a server whose heap is capped. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { openAsBlob, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import * as limits from '@shared-compliance/contract/limits';
import { makePdf } from '../../server/test/support/index.js';
import { tempFolder } from '../../server/test/support/settings.js';
import { postgresFor, sceneIn, serve } from './scenes.mjs';

const MB = 2 ** 20;
const CAPPED = { NODE_OPTIONS: '--max-old-space-size=256' };
// A cap that only runaway work reaches.
const TIME_CAP = { timeout: 600_000 };

/** A process's present (VmRSS) or peak (VmHWM) memory. */
const memoryMb = (pid, field) =>
  Number(new RegExp(`${field}:\\s+(\\d+)`).exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1]) / 1024;

test('ten uploads of 100 MB at once add less than 300 MB', TIME_CAP, async (t) => {
  const server = await serve(t, { DATABASE_URL: (await postgresFor(t)).url, ...CAPPED });
  const { company, guest } = await sceneIn(server.world);
  const path = join(tempFolder(), 'large.pdf');
  const pdf = await makePdf({ padBytes: limits.PDF_MAX_BYTES - 10_000 });
  writeFileSync(path, Buffer.concat([pdf], limits.PDF_MAX_BYTES));

  const before = memoryMb(server.pid, 'VmRSS');
  const file = await openAsBlob(path);
  const published = await Promise.all(
    Array.from({ length: 10 }, () => server.world.publish(company, [guest], { file })),
  );
  assert.deepEqual(
    published.map(({ fileSizeBytes }) => fileSizeBytes),
    Array(10).fill(limits.PDF_MAX_BYTES),
  );
  const addedMb = memoryMb(server.pid, 'VmHWM') - before;
  t.diagnostic(`added ${Math.round(addedMb)} MB`);
  assert.ok(addedMb < 300, `they added ${addedMb} MB`);

  await assert.rejects(
    server.world.publish(company, [guest], { file: Buffer.concat([pdf], limits.PDF_MAX_BYTES + 1) }),
    /413.*100 MB/,
  );
});

test(
  'guest lists, recipients, logos and JSON bodies work up to their limits and are refused past them',
  TIME_CAP,
  async (t) => {
    const { world } = await serve(t, { DATABASE_URL: (await postgresFor(t)).url, ...CAPPED });
    const { company, guest } = await sceneIn(world);
    const upload = (method, path, file, fileName) =>
      world.request(method, `/host/companies/${company.id}${path}`, {
        token: company.hostToken,
        form: { file, fileName },
      });
    const assertRefused = ({ status, body }, limit) =>
      assert.ok(status === 413 && limit.test(body.error.message), JSON.stringify(body));

    const person = (n) =>
      `buyer${n}@example.com,Buyer ${n},${n < limits.RECIPIENTS_MAX ? 'Large' : 'Rest'}\n`;
    const list = (rows) =>
      Buffer.from(`email,name,organisation\n${Array.from({ length: rows }, (_, n) => person(n)).join('')}`);
    assertRefused(
      await upload('POST', '/invitations/import', list(limits.GUEST_LIST_MAX_ROWS + 1), 'list.csv'),
      /50,?000/,
    );
    assertRefused(
      await upload(
        'POST',
        '/invitations/import',
        Buffer.alloc(limits.GUEST_LIST_MAX_BYTES + 1, 'a'),
        'list.csv',
      ),
      /10 MB/,
    );
    const { body } = await upload(
      'POST',
      '/invitations/import',
      list(limits.GUEST_LIST_MAX_ROWS),
      'list.csv',
    );
    assert.equal(body.items.filter(({ outcome }) => outcome === 'invite').length, limits.GUEST_LIST_MAX_ROWS);

    const { organisationId } = await world.invite(company, { email: 'buyer0@example.com' });
    const document = await world.publish(company, [], { organisationIds: [organisationId] });
    assert.equal(document.recipientCount, limits.RECIPIENTS_MAX);
    await assert.rejects(world.addRecipient(company, document, guest), /413.*10000 recipients/);
    await assert.rejects(
      world.publish(company, [guest], { organisationIds: [organisationId] }),
      /413.*10000 recipients/,
    );

    const png = readFileSync(new URL('../../assets/favicon.png', import.meta.url));
    assert.equal(
      (await upload('PUT', '/logo', Buffer.concat([png], limits.LOGO_MAX_BYTES), 'logo.png')).status,
      200,
    );
    assertRefused(
      await upload('PUT', '/logo', Buffer.concat([png], limits.LOGO_MAX_BYTES + 1), 'logo.png'),
      /2 MB/,
    );

    const padded = (bytes) =>
      world.request('POST', '/auth/link', {
        body: { email: `${randomUUID()}@example.com`, pad: 'x'.repeat(bytes - 70) },
      });
    assert.equal((await padded(MB)).status, 202);
    assertRefused(await padded(MB + 100), /1 MB/);
  },
);
