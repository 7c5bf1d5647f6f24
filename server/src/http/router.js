import { Refusal } from '@shared-compliance/contract/errors';
import { Id } from '@shared-compliance/contract/fields';
import { REVALIDATED } from '@shared-compliance/contract/revalidated';
import * as z from 'zod/mini';
import { sameToken } from '../secrets.js';
import { bearerOf, credentialOf } from './credentials.js';
import { describeRoute } from './openapi.js';
import { parseInput } from './parse.js';
import { revalidate } from './revalidate.js';

/**
 * @import { Parsed, Route } from '@shared-compliance/contract/route'
 * @import { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
 * @import { Context } from '../context.js'
 * @import { CallerTx, Credential } from '../db/database.js'
 */

/**
 * @template {Route} R
 * @typedef {object} Call
 * @property {Record<string, string>} params
 * @property {Parsed<R, 'query'>} query
 * @property {Parsed<R, 'body'>} body
 * @property {FastifyRequest} request
 * @property {FastifyReply} reply
 * @property {Credential} credential Unchecked until it is given to the database. Public routes have none.
 * @property {<T>(work: (tx: CallerTx) => Promise<T>) => Promise<T>} asCaller One transaction as the caller.
 *   Under `/companies/:id` it first refuses a company that is not the caller's.
 */

/**
 * What a handler returns: the reply, or JSON text that is already rendered.
 * @template {Route} R
 * @typedef {Promise<R extends { reply: infer S extends z.ZodMiniType } ? z.input<S> | string : unknown>} Answer
 */

/** @param {string} path */
function paramsOf(path) {
  const names = [...path.matchAll(/:(\w+)/g)].map((match) => match[1]);
  return z.object(Object.fromEntries(names.map((name) => [name, /^id$|Id$/.test(name) ? Id : z.string()])));
}

/**
 * Registers the contract's routes, so that every one checks access, parses its input and trims its
 * reply to the schema in the same way.
 * @param {FastifyInstance} app
 * @param {Context} ctx
 */
export function createRouter(app, ctx) {
  /** @type {Route[]} */
  const routes = [];

  /** @param {FastifyRequest} request @param {Route} route */
  function admit(request, { access }) {
    if (access === 'public') return undefined;
    if (access !== 'operator') return credentialOf(request, access);
    if (sameToken(bearerOf(request) ?? '', ctx.operatorToken)) return undefined;
    throw new Refusal('unauthenticated', 'This call needs the operator token.');
  }

  /**
   * A route whose handler opens its own transactions: uploads, downloads, batches, and calls with no caller.
   * @template {Route} R
   * @param {R} route
   * @param {(call: Call<R>) => Answer<R>} handler
   */
  function handle(route, handler) {
    const Params = paramsOf(route.path);
    const ofCompany = /^(\/host)?\/companies\/:id(\/|$)/.test(route.path);
    const status = route.status ?? (route.reply || route.produces ? 200 : 204);
    routes.push(route);

    app.route({
      method: route.method,
      url: route.path,
      ...(REVALIDATED.has(route) && { onSend: revalidate }),
      config: {
        ...route,
        swaggerTransform: () => ({ url: route.path, schema: describeRoute(route, Params, status) }),
      },
      async handler(request, reply) {
        const credential = /** @type {Credential} */ (admit(request, route));
        const params = /** @type {Record<string, string>} */ (parseInput(Params, request.params, 'path'));
        reply.code(status);
        const answer = await handler({
          params,
          query: /** @type {Parsed<R, 'query'>} */ (
            route.query && parseInput(route.query, request.query, 'query')
          ),
          body: /** @type {Parsed<R, 'body'>} */ (route.body && parseInput(route.body, request.body, 'body')),
          request,
          reply,
          credential,
          asCaller: (work) =>
            ctx.db.as(credential, (tx) => {
              if (!ofCompany || tx.caller.companyIds.includes(params.id)) return work(tx);
              throw new Refusal('company_not_found', 'You have no active invitation from this company.');
            }),
        });
        if (!route.reply) return route.produces ? answer : reply.send();
        reply.type('application/json; charset=utf-8');
        return typeof answer === 'string' ? answer : JSON.stringify(route.reply.parse(answer));
      },
    });
  }

  /**
   * A route that is one transaction as the caller.
   * @template {Route} R
   * @param {R} route
   * @param {(tx: CallerTx, call: Call<R>) => Answer<R>} handler
   */
  const transact = (route, handler) =>
    handle(route, (call) => /** @type {Answer<R>} */ (call.asCaller((tx) => handler(tx, call))));

  return { handle, transact, routes };
}

/** @typedef {ReturnType<typeof createRouter>} Router */
