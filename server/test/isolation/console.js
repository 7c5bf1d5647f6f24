import { guestList, LOGO } from '../host/support.js';

const ofCompany = ({ company }) => ({ params: { id: company.id } });
const ofDocument = ({ document }) => ({ params: { id: document.id } });
const ofGuest = ({ guest }) => ({ params: { id: guest.id } });
const plus = (target, more) => ({ request: (scene) => ({ ...target(scene), ...more(scene) }) });
const withList = plus(ofCompany, ({ guest }) => ({
  form: { file: guestList([`${guest.email},Someone,Somewhere`]) },
}));

const createKey = ({ world, company, secret }) =>
  world.asHost(company, 'POST', `/host/companies/${company.id}/api-keys`, { name: `Key ${secret}` });

export async function prepare(scene) {
  await createKey(scene);
}

export const cases = {
  'GET /setup': 'public',
  'POST /setup': 'public',
  'GET /logos/:id': 'public',

  'GET /host/companies': { own: true },
  'GET /host/companies/:id': { request: ofCompany },
  'PATCH /host/companies/:id': plus(ofCompany, ({ company }) => ({ body: { name: company.name } })),
  'PUT /host/companies/:id/logo': plus(ofCompany, () => ({ form: { file: LOGO } })),
  'DELETE /host/companies/:id/logo': { request: ofCompany },
  'GET /host/companies/:id/team': { request: ofCompany },
  'POST /host/companies/:id/team': plus(ofCompany, () => ({
    body: { email: 'team@example.com', displayName: 'Team' },
  })),
  'GET /host/companies/:id/api-keys': { request: ofCompany },
  'POST /host/companies/:id/api-keys': plus(ofCompany, () => ({ body: { name: 'ERP' } })),
  'POST /host/api-keys/:id/revoke': {
    request: async (scene) => ({ params: { id: (await createKey(scene)).id } }),
  },
  'GET /host/companies/:id/audit': { request: ofCompany },
  'GET /host/companies/:id/overview': { request: ofCompany },

  'GET /host/companies/:id/customers': { request: ofCompany },
  'GET /host/memberships/:id': { request: ofGuest },
  'PATCH /host/memberships/:id': plus(ofGuest, ({ guest }) => ({ body: { displayName: guest.displayName } })),
  'POST /host/memberships/:id/resend': { request: ofGuest },
  'GET /host/companies/:id/organisations': { request: ofCompany },
  'PATCH /host/organisations/:id': {
    request: ({ guest }) => ({ params: { id: guest.organisationId }, body: { name: guest.organisation } }),
  },
  'POST /host/companies/:id/invitations/columns': withList,
  'POST /host/companies/:id/invitations/import': withList,

  'GET /host/companies/:id/documents': { request: ofCompany },
  'POST /host/companies/:id/addressing': plus(ofCompany, ({ guest }) => ({
    body: { membershipIds: [guest.id] },
  })),
  'GET /host/documents/:id/recipients': { request: ofDocument },
  'GET /host/documents/:id/recipients.csv': { request: ofDocument },
  'POST /host/documents/:id/remind': { request: ofDocument },
  'GET /host/memberships/:id/earlier-documents': { request: ofGuest },
  'POST /host/memberships/:id/earlier-documents': plus(ofGuest, ({ document }) => ({
    body: { documentIds: [document.id] },
  })),
};
