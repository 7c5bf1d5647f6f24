/**
 * @jest-environment jsdom
 * @jest-environment-options {"url": "https://docs.example.com/app/sign-in#token=sEcReT-t0ken-9f8e7d6c5b4a"}
 */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { BUGSNAG_KEY, plantedErrors, SECRETS, secretsIn } from '../../../test/native/secrets';
import { createErrorReports } from './errorReports.web';

jest.mock('@bugsnag/js', () => require('@bugsnag/browser'));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));

test('the real web client posts the allow-list and no planted secret', async () => {
  const posts = [];
  const server = createServer(async (request, response) => {
    if (request.method === 'POST') posts.push(await json(request));
    response
      .writeHead(200, {
        'Access-Control-Allow-Origin': '*',
        'Access-Control-Allow-Headers': request.headers['access-control-request-headers'] ?? '',
      })
      .end();
    server.emit('answered');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = BUGSNAG_KEY;
  process.env.EXPO_PUBLIC_BUGSNAG_ENDPOINT = `http://127.0.0.1:${server.address().port}/`;

  const reports = createErrorReports();
  reports.setUser('user-1');
  window.history.pushState({}, '', `/app/${SECRETS[1]}`);
  for (const error of plantedErrors()) reports.report(error);
  window.onerror(SECRETS[0], window.location.href, 1, 1, plantedErrors()[0]);
  while (posts.length <= plantedErrors().length) await once(server, 'answered');
  server.close().closeAllConnections();

  const events = posts.flatMap((post) => post.events);
  expect(secretsIn(posts)).toEqual([]);
  expect(events.filter((event) => event.unhandled)).toHaveLength(1);
  expect(events.map((event) => event.exceptions[0].message)).toContain('not_found');
  for (const { user, app, device, request, breadcrumbs, metaData, context } of events) {
    expect({ user, version: app.version, device, request, breadcrumbs, metaData, context }).toEqual({
      user: { id: 'user-1' },
      version: '1.0.0',
      device: {},
      request: { clientIp: '[REDACTED]' },
      breadcrumbs: [],
      metaData: {},
    });
  }
  expect(window.localStorage).toHaveLength(0);
});
