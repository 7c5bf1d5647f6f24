import swagger from '@fastify/swagger';
import { ErrorReply } from '@shared-compliance/contract/errors';
import * as z from 'zod/mini';
import { VERSION } from '../version.js';

/** @import { Route } from '@shared-compliance/contract/route' */

/** @param {z.ZodMiniType} schema @param {'input' | 'output'} io */
function jsonSchema(schema, io) {
  const { $schema, ...rest } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return rest;
}

/** @param {z.ZodMiniType} form */
function multipart(form) {
  const { properties, required = [] } = jsonSchema(form, 'input');
  const file = { type: 'string', format: 'binary' };
  return { type: 'object', properties: { ...properties, file }, required: [...required, 'file'] };
}

/**
 * One route, in the shape that @fastify/swagger reads.
 * @param {Route} route
 * @param {z.ZodMiniType} params
 * @param {number} status
 */
export function describeRoute({ access, summary, query, body, form, reply, produces }, params, status) {
  const file = produces && { content: { [produces]: { schema: { type: 'string', format: 'binary' } } } };
  return {
    summary,
    tags: [access],
    security: access === 'public' ? [] : [{ bearer: [] }],
    params: jsonSchema(params, 'input'),
    ...(query && { querystring: jsonSchema(query, 'input') }),
    ...(body && { body: jsonSchema(body, 'input') }),
    ...(form && { consumes: ['multipart/form-data'], body: multipart(form) }),
    response: {
      [status]: { description: 'Done', ...(reply ? jsonSchema(reply, 'output') : file || { type: 'null' }) },
      default: { description: 'Refused or failed', ...jsonSchema(ErrorReply, 'output') },
    },
  };
}

/** Serves /openapi.json. Register it before the routes. @param {import('fastify').FastifyInstance} app */
export async function serveOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Shared Compliance API', version: VERSION },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    // Only the contract's routes, which bring their own transform, are described.
    transform: ({ url }) => ({ url, schema: { hide: true } }),
  });
  app.get('/openapi.json', async () => app.swagger());
}
