const addressed = ({ guest }) => ({ membershipIds: [guest.id] });
const ofDocument = ({ document }) => ({ params: { id: document.id } });
const ofCompany = ({ company }) => ({ params: { id: company.id } });

export const cases = {
  'POST /auth/link': 'public',
  'POST /auth/verify': 'public',
  'POST /auth/console': 'public',
  'POST /auth/sign-out': { own: true, endsSession: true },
  'GET /me': { own: true },
  'PUT /me/language': { own: true, request: () => ({ body: { language: 'en' } }) },

  'GET /companies': { own: true },
  'GET /companies/:id/documents': { request: ofCompany, colleagues: true },
  'GET /documents/:id': { request: ofDocument },
  'GET /documents/:id/file': { request: ofDocument },
  'POST /documents/:id/read': { request: ofDocument },

  'POST /host/companies/:id/invitations': {
    request: (scene) => ({
      ...ofCompany(scene),
      body: { email: 'new@example.com', displayName: 'New', organisation: 'New Ltd' },
    }),
  },
  'POST /host/memberships/:id/revoke': {
    request: async ({ world, company }) => ({ params: { id: (await world.invite(company)).id } }),
  },
  'POST /host/companies/:id/documents': {
    request: async (scene) => ({
      ...ofCompany(scene),
      form: { type: 'inspection', title: 'More', ...addressed(scene), file: await scene.world.makePdf() },
    }),
  },
  'GET /host/documents/:id': { request: ofDocument },
  'GET /host/documents/:id/file': { request: ofDocument },
  'POST /host/documents/:id/withdraw': {
    request: async ({ world, company, guest }) => ({
      params: { id: (await world.publish(company, [guest])).id },
      body: { reason: 'Wrong lot' },
    }),
  },
  'POST /host/documents/:id/recipients': {
    request: (scene) => ({ ...ofDocument(scene), body: addressed(scene) }),
  },
  'DELETE /host/documents/:id/recipients/:membershipId': {
    request: async ({ world, company, guest }) => ({
      params: { id: (await world.publish(company, [guest])).id, membershipId: guest.id },
    }),
  },

  'POST /operator/companies': {
    request: () => ({ body: { name: 'New', timeZone: 'UTC', hostEmail: 'new@example.com' } }),
  },
  'GET /operator/companies': {},
  'POST /operator/companies/:id/session': { request: ofCompany },
  'POST /operator/companies/:id/guest-lookup': {
    request: (scene) => ({ ...ofCompany(scene), body: { emails: [scene.guest.email] } }),
  },
};
