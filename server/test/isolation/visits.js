import { planVisit, SITE } from '../support/visits.js';

export async function prepare({ world, company, guest, revoked, document, secret }) {
  const visit = await planVisit(world, company, [guest, revoked], {
    siteName: `Plant ${secret}`,
    siteRules: `Rules ${secret}`,
    documentIds: [document.id],
  });
  await world.call('POST', `/visits/${visit.id}/acknowledge`, {
    token: guest.token,
    body: { rulesVersion: 1 },
  });
  return { visit, pass: await world.call('POST', `/visits/${visit.id}/pass`, { token: guest.token }) };
}

const of = (name, body) => (scene) => ({ params: { id: scene[name].id }, body });
const made = async (creating) => ({ params: { id: (await creating).id } });

export const cases = {
  'GET /companies/:id/visits': { request: of('company'), colleagues: true },
  'POST /visits/:id/acknowledge': { request: of('visit', { rulesVersion: 1 }) },
  'POST /visits/:id/pass': { request: of('visit') },
  'PATCH /passes/:id': { request: of('pass', { state: 'arrived' }) },

  'GET /host/companies/:id/sites': { request: of('company') },
  'POST /host/companies/:id/sites': { request: of('company', { ...SITE, siteName: 'New site' }) },
  'PATCH /host/sites/:id': {
    request: ({ visit }) => ({ params: { id: visit.siteId }, body: { geofenceRadiusM: 200 } }),
  },
  'DELETE /host/sites/:id': {
    request: ({ world, company }) =>
      made(
        world.asHost(company, 'POST', `/host/companies/${company.id}/sites`, {
          ...SITE,
          siteName: 'Old site',
        }),
      ),
  },

  'GET /host/companies/:id/visits': { request: of('company') },
  'POST /host/companies/:id/visits': {
    request: (scene) =>
      of('company', { ...SITE, visitDate: '2099-01-01', membershipIds: [scene.guest.id] })(scene),
  },
  'GET /host/visits/:id': { request: of('visit') },
  'PATCH /host/visits/:id': { request: of('visit', { bringItems: ['Photo ID'] }) },
  'POST /host/visits/:id/cancel': {
    request: ({ world, company, guest }) => made(planVisit(world, company, [guest])),
  },

  'GET /host/visits/:id/gate-links': { request: of('visit') },
  'POST /host/visits/:id/gate-links': { request: of('visit') },
  'POST /host/gate-links/:id/revoke': {
    request: ({ world, company, visit }) =>
      made(world.asHost(company, 'POST', `/host/visits/${visit.id}/gate-links`)),
  },
  'GET /gate': 'public',
  'POST /gate/open': 'public',
  'POST /gate/check': 'public',
};
