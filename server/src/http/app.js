import cookie from '@fastify/cookie';

import multipart from '@fastify/multipart';
import { Refusal } from '@shared-compliance/contract/errors';
import { JSON_BODY_MAX_BYTES } from '@shared-compliance/contract/limits';
import Fastify from 'fastify';
import sql from 'sql-template-tag';
import { DEFAULT_HEADERS } from './default-headers.js';
import { describeFailure } from './failures.js';
import { serveOpenApi } from './openapi.js';
import { createRouter } from './router.js';
import { serveWebApps } from './web-apps.js';

/**
 * @import { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
 * @import { Context } from '../context.js'
 */

/** Clients often label an empty POST as JSON, which Fastify would refuse. @param {FastifyInstance} app */
function acceptEmptyJson(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, String(body), done),
  );
}

/**
 * Builds the HTTP application, without listening.
 * @param {Context} ctx
 */
export async function buildApp(ctx) {
  /** @param {unknown} error @param {FastifyRequest} request @param {FastifyReply} reply */
  function fail(error, request, reply) {
    const { status, body } = describeFailure(error, (cause) =>
      ctx.report(cause, request.routeOptions.url ?? 'http'),
    );
    return reply.code(status).type('application/json; charset=utf-8').send(body);
  }

  const app = Fastify({
    bodyLimit: JSON_BODY_MAX_BYTES,
    frameworkErrors: fail,
    trustProxy: ctx.config.trustProxy,
  });
  /** Every method and path, for the test that none escapes the contract. @type {string[]} */
  const served = [];
  app.addHook('onRoute', ({ method, url }) => void served.push(`${method} ${url}`));
  app.setErrorHandler(fail);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is no such call. /openapi.json lists them.');
  });
  acceptEmptyJson(app);
  // Mail clients unsubscribe by posting a form. Only calls that take no body accept one.
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'buffer' },
    (request, body, done) =>
      'body' in request.routeOptions.config && body.length > 0
        ? done(new Refusal('unsupported_media_type', 'Send the body as application/json.'))
        : done(null),
  );

  await app.register(cookie, { hook: false });
  await app.register(multipart);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(DEFAULT_HEADERS);
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    // The route's pattern, not its URL: paths and query strings can hold tokens and search text.
    const { method } = request;
    const { statusCode: status, elapsedTime } = reply;
    const route = request.routeOptions.url ?? '';
    ctx.metrics.requests.observe({ method, route, status }, elapsedTime / 1000);
    ctx.log.info({ method, route, status, ms: Math.round(elapsedTime) });
    done();
  });

  app.addHook('preClose', async () => {
    // A connection that finishes its request during shutdown would otherwise be kept alive, and waited for.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 100).unref();
    app.server.once('close', () => clearInterval(sweep));
  });

  await serveOpenApi(app);
  await serveWebApps(app, ctx.config);
  app.get('/healthz', async () => ctx.db.system((tx) => tx.row(sql`select 'ok' as status`)));

  const router = createRouter(app, ctx);
  for (const feature of ctx.features) feature.routes?.(router, ctx);
  return { app, routes: router.routes, served };
}
