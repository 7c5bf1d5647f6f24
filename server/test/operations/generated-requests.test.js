/** Sends requests made from /openapi.json, valid and not, as someone who is allowed to send them. */
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { fillScene } from '../support/full-scene.js';
import { startTestServer } from '../support/server.js';

const RUNS = Number(process.env.FUZZ_RUNS ?? 25);
const SEED = Number(process.env.FUZZ_SEED ?? 7);

const server = await startTestServer();
after(() => server.close());
const { world } = server;
const scene = await fillScene(world);
const { company, guest } = scene;
const pdf = await world.makePdf();
const { paths } = await world.call('GET', '/openapi.json');

const ID_BY_NAME = [
  [/compan/i, company.id],
  [/membership|thread/i, guest.id],
  [/organisation/i, guest.organisationId],
  [/document|renews/i, scene.reportId],
  [/cit/i, scene.declarationId],
  [/visit/i, scene.visitId],
  [/pass/i, scene.passId],
  [/site/i, scene.siteId],
  [/request/i, scene.requestId],
];
const mostly = (usual, rare) => fc.oneof({ arbitrary: usual, weight: 9 }, rare);
const idFor = (name) =>
  mostly(fc.constant(ID_BY_NAME.find(([pattern]) => pattern.test(name))?.[1] ?? company.id), fc.uuid());

const AWKWARD_TEXT = [
  '',
  ' ',
  '\0',
  '\ud800',
  "'; --",
  '%_\\',
  '{}',
  '[1]',
  '=1+1',
  '__proto__',
  '😀'.repeat(150),
  'x'.repeat(3000),
  '0000-00-00',
  '9999-12-31',
  '0001-01-01T00:00:00Z',
  '9'.repeat(30),
  'W10',
  'WyJ4Il0',
];
const AWKWARD_NUMBERS = [0, -1, 1, 2, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308];
const awkward = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXT, ...AWKWARD_NUMBERS, null, true, undefined),
  fc.jsonValue({ maxDepth: 2 }),
);

function textFor({ format, pattern }, name) {
  if (format === 'binary') return mostly(fc.constant(pdf), fc.uint8Array());
  if (format === 'uuid') return idFor(name);
  if (/Ids$/.test(name)) return idFor(name).map((id) => JSON.stringify([id]));
  if (/email/i.test(name)) return fc.emailAddress();
  if (/zone/i.test(name)) return fc.constantFrom('UTC', 'Pacific/Kiritimati');
  if (format?.startsWith('date')) {
    return fc
      .date({ min: new Date('1890-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, format === 'date' ? 10 : 24));
  }
  return pattern && !/\\p|\(\?[=!<]/.test(pattern)
    ? fc.stringMatching(new RegExp(pattern))
    : fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 });
}

/** Values that fit a JSON Schema, with an awkward one now and then at any depth. */
function valuesFor(schema, name = '') {
  const fitting = () => {
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (schema.anyOf) return fc.oneof(...schema.anyOf.map((option) => valuesFor(option, name)));
    if (schema.type === 'string') return textFor(schema, name);
    if (schema.type === 'array') return fc.array(valuesFor(schema.items ?? {}, name), { maxLength: 3 });
    if (schema.type === 'boolean') return fc.boolean();
    if (schema.type === 'object') {
      const fields = Object.entries(schema.properties ?? {}).map(([key, field]) => [
        key,
        valuesFor(field, key),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    const [min, max] = [schema.minimum ?? 0, schema.maximum ?? 100].map(Math.trunc);
    return /integer|number/.test(schema.type)
      ? fc.oneof(fc.constant(min), fc.integer({ min, max }))
      : awkward;
  };
  return schema.format === 'binary' ? fitting() : mostly(fitting(), awkward);
}

const asText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed();
const TOKENS = {
  guest: guest.token,
  session: guest.token,
  host: company.hostToken,
  operator: server.operatorToken,
};
// What ends access comes last, so that the others reach past the door.
const ENDINGS = [/withdraw|cancel|^delete/, /revoke/, /account|deletion/, /sign-out/];
const rank = ({ method, path }) => ENDINGS.findLastIndex((pattern) => pattern.test(`${method} ${path}`));

const operations = Object.entries(paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ method, path, ...operation })),
  )
  .sort((a, b) => rank(a) - rank(b));

test('OpenAPI describes every route', () => assert.equal(operations.length, server.routes.length));

for (const { method, path, tags, parameters = [], requestBody } of operations) {
  test(`${method.toUpperCase()} ${path} never answers 500`, () => {
    const [[mediaType, content] = []] = Object.entries(requestBody?.content ?? {});
    const parameter = ({ name, schema, in: place, required }) => {
      const values = valuesFor(
        schema,
        place === 'path' && name === 'id' ? /([\w-]+)\/\{id\}/.exec(path)[1] : name,
      );
      return required ? values : fc.option(values, { nil: undefined, freq: 2 });
    };
    const requests = fc.tuple(
      fc.tuple(...parameters.map(parameter)),
      content ? valuesFor(content.schema) : fc.constant(undefined),
    );

    return fc.assert(
      fc.asyncProperty(requests, async ([values, payload]) => {
        const given = Object.fromEntries(parameters.map(({ name }, n) => [name, values[n]]));
        const query = parameters
          .filter(({ name, in: place }) => place === 'query' && given[name] !== undefined)
          .map(({ name }) => [name, asText(given[name])]);
        const url = `${path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(asText(given[name])))}?${new URLSearchParams(query)}`;
        const sent =
          mediaType === 'multipart/form-data' && payload?.file ? { form: payload } : { body: payload };
        const { status, headers, body } = await world.request(method.toUpperCase(), url, {
          token: TOKENS[tags[0]],
          ...sent,
        });
        assert.ok(status < 500, `${status}: ${server.logs.at(-1)}`);
        // Pages for people, such as unsubscribing, refuse with a page.
        if (status >= 400 && !headers['content-type'].startsWith('text/html'))
          assert.ok(body.error?.code && body.error.message, `${status} is not in the error format`);
      }),
      { seed: SEED, numRuns: /backup|export/.test(path) ? 3 : RUNS },
    );
  });
}
