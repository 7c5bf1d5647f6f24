/** @import * as z from 'zod/mini' */

/**
 * One HTTP call. The server registers it, OpenAPI is generated from it, and both clients call through it.
 *
 * @typedef {object} Route
 * @property {'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} method
 * @property {string} path Parameters are written `:name`. `id` and names that end in `Id` are ids.
 * @property {'public' | 'guest' | 'host' | 'session' | 'operator'} access `session` is a guest or a host.
 * @property {string} summary
 * @property {z.ZodMiniType} [query]
 * @property {z.ZodMiniType} [body] A JSON body.
 * @property {z.ZodMiniType} [form] The fields of a multipart body, which ends with a part named `file`.
 * @property {z.ZodMiniType} [reply] A JSON reply. With neither this nor `produces`, the reply is empty.
 * @property {string} [produces] The media type of a reply that is not JSON.
 * @property {number} [status] 200 by default, or 204 for an empty reply.
 */

/**
 * @template {Route} const R
 * @param {R} definition
 */
export const route = (definition) => definition;

/**
 * @template {Route} R
 * @template {'query' | 'body' | 'form'} Part
 * @typedef {R extends Record<Part, infer S extends z.ZodMiniType> ? z.input<S> : undefined} Sent
 */

/**
 * @template {Route} R
 * @template {'query' | 'body' | 'form' | 'reply'} Part
 * @typedef {R extends Record<Part, infer S extends z.ZodMiniType> ? z.output<S> : undefined} Parsed
 */

/**
 * @param {Route} definition
 * @param {Record<string, string>} [params]
 */
export const pathOf = (definition, params = {}) =>
  definition.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
