/**
 * What every journey gets: a real server for each worker, `world` to set scenes on it, and a guard that fails
 * the test on a console error, a CSP violation or a request to any other host.
 */
import { test as base, expect } from '@playwright/test';
import { createWorld, spawnServer } from '../../server/test/support/index.js';

export { expect };
export { checkAccess } from './axe.mjs';

/** Chromium itself logs these for a refusal or a lost connection, both of which the pages handle. */
const HANDLED = [
  /^Failed to load resource: the server responded with a status of 4\d\d .* <(?!.*\/(app|console)\/).*>$/,
  /net::ERR_INTERNET_DISCONNECTED/,
  /^WebSocket connection to .* failed/,
];

const isLoopback = ({ protocol, hostname }) => !/^(http|ws)s?:$/.test(protocol) || hostname === '127.0.0.1';

function createGuard() {
  const allowed = [...HANDLED];
  const problems = [];
  return {
    /** Excuses console errors that the test causes on purpose. */
    allow: (pattern) => allowed.push(pattern),
    problems: () => problems.filter((problem) => !allowed.some((pattern) => pattern.test(problem))),
    async watch(context) {
      context.on('weberror', (error) => problems.push(error.error().stack));
      context.on('console', (message) => {
        if (message.type() === 'error') problems.push(`${message.text()} <${message.location().url}>`);
      });
      await context.addInitScript(() =>
        addEventListener('securitypolicyviolation', (event) =>
          console.error(`CSP: ${event.violatedDirective} ${event.blockedURI}`),
        ),
      );
      await context.route(
        (url) => !isLoopback(url),
        (route) => {
          problems.push(`Outside request: ${route.request().url()}`);
          return route.abort();
        },
      );
    },
  };
}

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await spawnServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 240_000 },
  ],
  world: [({ server }, use) => use(createWorld(server)), { scope: 'worker' }],
  baseURL: ({ server }, use) => use(server.url),

  // eslint-disable-next-line no-empty-pattern -- As above.
  async guard({}, use) {
    const guard = createGuard();
    await use(guard);
    expect(guard.problems(), 'console errors, CSP violations and outside requests').toEqual([]);
  },
  async context({ context, guard }, use) {
    await guard.watch(context);
    await use(context);
  },

  /** Opens a page in another browser, which shares nothing with the first and is guarded like it. */
  async newPage({ browser, guard }, use) {
    const contexts = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await guard.watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
