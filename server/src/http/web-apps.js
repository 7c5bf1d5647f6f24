import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import escape from 'escape-html';
import { newToken } from '../secrets.js';

/**
 * @import { FastifyInstance } from 'fastify'
 * @import { Config } from '../config.js'
 */

const COMMON_POLICY =
  "default-src 'self'; img-src 'self' data: blob:; object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'";

/** @type {Record<string, (nonce: string, reports: string) => string>} */
const POLICIES = {
  // React Native for Web writes style elements; pdf.js decodes scans in WebAssembly and reads saved files as blobs.
  app: (_nonce, reports) =>
    `${COMMON_POLICY}; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'; font-src 'self' data:; connect-src 'self' blob: data: ${reports}; worker-src 'self' blob:`,
  console: (nonce, reports) =>
    `${COMMON_POLICY}; style-src 'self' 'nonce-${nonce}'; frame-src 'self' blob:; connect-src 'self' ${reports}`,
};

/** Bundlers put a content hash in these names. */
const HASHED = /[\\/](_expo|assets)[\\/]/;

/**
 * Serves the guest web app and the console, where they have been built.
 * @param {FastifyInstance} app
 * @param {Config} config
 */
export async function serveWebApps(app, config) {
  await app.register(fastifyStatic, { serve: false, preCompressed: true, cacheControl: false });
  const { apiKey = '', endpoint = '' } = config.bugsnag ?? {};
  const reportsOrigin = endpoint && new URL(endpoint).origin;

  for (const [name, policy] of Object.entries(POLICIES)) {
    const root = join(config.webDir, name);
    app.get(`/${name}`, (_request, reply) => reply.redirect(`/${name}/`));
    app.get(`/${name}/*`, async (request, reply) => {
      const path = /** @type {{ '*': string }} */ (request.params)['*'];
      const nonce = newToken();
      reply.header('content-security-policy', policy(nonce, reportsOrigin));
      reply.header(
        'cache-control',
        HASHED.test(`/${path}`) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      if (extname(path) && path !== 'index.html') return reply.sendFile(path, root);

      const page = join(root, 'index.html');
      if (!existsSync(page)) return reply.code(503).send(`This server was installed without /${name}.`);
      const html = (await readFile(page, 'utf8'))
        .replaceAll('__CSP_NONCE__', nonce)
        .replace('__BUGSNAG_API_KEY__', apiKey)
        .replace('__BUGSNAG_ENDPOINT__', () => escape(endpoint));
      return reply.type('text/html; charset=utf-8').send(html);
    });
  }

  app.get('/', (_request, reply) => reply.redirect('/app/'));
  // The token is in the fragment, which the browser keeps across a redirect and never sends here.
  app.get('/sign-in', (_request, reply) => reply.redirect('/app/sign-in'));
}
