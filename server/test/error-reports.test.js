import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { startTestServer } from './support/server.js';
import { until } from './support/wait.js';

test('what the server posts to Bugsnag, and logs, holds no text, address, token or position', async (t) => {
  const posted = [];
  const bugsnag = createServer(async (request, response) => {
    posted.push(await text(request));
    response.end();
  }).listen(0, '127.0.0.1');
  await once(bugsnag, 'listening');
  t.after(() => bugsnag.close());
  const env = {
    BUGSNAG_API_KEY: 'a'.repeat(32),
    BUGSNAG_ENDPOINT: `http://127.0.0.1:${bugsnag.address().port}`,
  };
  const server = await startTestServer({ env });
  t.after(() => server.close());

  const company = await server.world.createCompany();
  const guest = await server.world.invite(company);
  const planted = [
    'Meet me at dock nine',
    guest.email,
    company.hostToken,
    '52.520008',
    '13.404954',
    server.url,
  ];
  t.mock.method(server.ctx.storage, 'put', async () => {
    throw Object.assign(new TypeError(planted.join('\n')), {
      code: 'EPLANTED',
      detail: planted,
      cause: new Error(planted[0]),
    });
  });
  await assert.rejects(
    server.world.publish(company, [guest], { title: planted[0] }),
    /500.*Something went wrong/,
  );

  const report = await until(() => posted[0]);
  const [{ exceptions }] = JSON.parse(report).events;
  assert.equal(exceptions[0].errorClass, 'TypeError');
  assert.ok(exceptions[0].stacktrace.length > 0);
  assert.match(server.logs.join(), /EPLANTED/);
  for (const secret of planted) assert.ok(![report, ...server.logs].join().includes(secret), secret);
});
