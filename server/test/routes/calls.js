import { CONSOLE_HEADER } from '@shared-compliance/contract/auth';
import { pathOf } from '@shared-compliance/contract/route';
import { LOGO } from '../host/support.js';
import { cases, keepingSessions, keyOf } from './scene.js';

const proofFor = async ({ world }, email) => ({ body: { token: (await world.requestSignIn(email)).token } });

async function gateKey({ world, company, visit }) {
  const { url } = await world.asHost(company, 'POST', `/host/visits/${visit.id}/gate-links`);
  return { token: new URL(url).hash.slice(1) };
}

async function subscription({ server, colleague }) {
  const [params] = await server.sql(
    `insert into mail_preferences (membership_id, company_id) values ($1, $2)
     on conflict (membership_id, company_id) do update set enabled = true returning unsubscribe_id as id`,
    [colleague.id, colleague.companyId],
  );
  return { params };
}

/** The public routes that need an input. */
const PUBLIC = {
  'POST /auth/link': ({ revoked }) => ({ body: { email: revoked.email } }),
  'POST /auth/verify': (scene) => proofFor(scene, scene.colleague.email),
  'POST /auth/console': async (scene) => ({
    ...(await proofFor(scene, scene.company.hostEmail)),
    headers: { [CONSOLE_HEADER]: '1' },
  }),
  async 'GET /logos/:id'({ world, company }) {
    const upload = { token: company.hostToken, form: { file: LOGO } };
    const { logoUrl } = await world.call('PUT', `/host/companies/${company.id}/logo`, upload);
    return { params: { id: logoUrl.split('/').at(-1) } };
  },
  'POST /gate/open': async (scene) => ({ body: await gateKey(scene) }),
  'POST /gate/check': async (scene) => ({ body: { ...(await gateKey(scene)), code: scene.pass.passCode } }),
  'GET /unsubscribe/:id': subscription,
  'POST /unsubscribe/:id': subscription,
};

/** Setting up succeeds only on a server that has no company, and so no scene. */
export const callableRoutes = (server) => server.routes.filter((route) => keyOf(route) !== 'POST /setup');

/**
 * Makes what a route's case needs, then calls it as someone who may, and throws unless that succeeds.
 * `around(send)` wraps the call alone, and gives the result. `change` replaces parts of the request.
 */
export async function callRoute(scene, route, { around = (send) => send(), change } = {}) {
  const { server, world, company, guest } = scene;
  const rule = cases[keyOf(route)];
  const made = await (rule === 'public' ? PUBLIC[keyOf(route)] : rule.request)?.(scene);
  const tokens = {
    guest: guest.token,
    session: guest.token,
    host: company.hostToken,
    operator: server.operatorToken,
  };
  const { params, query, ...payload } = { token: tokens[route.access], ...made, ...change };
  const path = `${pathOf(route, params)}?${new URLSearchParams(query)}`;
  const attempt = () => around(() => world.call(route.method, path, payload));
  return rule.endsSession ? keepingSessions(server, attempt) : attempt();
}
