const ofDocument = ({ document }) => ({ params: { id: document.id } });
const ofCompany = ({ company }) => ({ params: { id: company.id } });

const ask = ({ world, company, guest, secret }) =>
  world.call('POST', `/companies/${company.id}/requests`, {
    token: guest.token,
    body: { type: 'test_result', title: `Wanted ${secret}`, note: secret },
  });
const ofNewRequest = async (scene) => ({ params: { id: (await ask(scene)).id } });

/** A corrected report, which the scene's document cites and is flagged by, and an open request. */
export async function prepare(scene) {
  const { world, company, guest, revoked, document, secret } = scene;
  const corrected = await world.publish(company, [guest, revoked], { title: `Cited ${secret}` });
  await world.asHost(company, 'POST', `/host/documents/${document.id}/citations`, {
    citedId: corrected.id,
    citedVersion: 1,
  });
  await world.call('POST', `/host/documents/${corrected.id}/versions`, {
    token: company.hostToken,
    form: { reason: `Reason ${secret}`, file: await world.makePdf() },
  });
  await ask(scene);
  return { corrected };
}

const ofCorrected = ({ corrected }) => ({ params: { id: corrected.id } });

export const cases = {
  'GET /documents/:id/versions': { request: ofCorrected },
  'POST /documents/:id/acknowledge': {
    request: (scene) => ({ ...ofCorrected(scene), body: { version: 2 } }),
  },
  'GET /companies/:id/documents/check': {
    request: (scene) => ({ ...ofCompany(scene), query: { sha256: scene.document.sha256 } }),
    colleagues: true,
  },
  'POST /host/documents/:id/versions': {
    request: async ({ world, company, guest }) => ({
      params: { id: (await world.publish(company, [guest])).id },
      form: { reason: 'Wrong lot', file: await world.makePdf() },
    }),
  },
  'GET /host/documents/:id/versions': { request: ofCorrected },
  'GET /host/documents/:id/acknowledgements': { request: ofCorrected },

  'GET /documents/:id/citations': { request: ofDocument },
  'GET /companies/:id/flagged-citations': { request: ofCompany, colleagues: true },
  'GET /host/documents/:id/citations': { request: ofDocument },
  'GET /host/companies/:id/flagged-citations': { request: ofCompany },
  'POST /host/documents/:id/citations': {
    request: (scene) => ({ ...ofCorrected(scene), body: { citedId: scene.document.id, citedVersion: 1 } }),
  },
  'DELETE /host/documents/:id/citations/:citedId': {
    request: ({ corrected, document }) => ({ params: { id: corrected.id, citedId: document.id } }),
  },

  'POST /companies/:id/requests': {
    request: (scene) => ({ ...ofCompany(scene), body: { type: 'inspection', title: 'Audit' } }),
    colleagues: true,
  },
  'GET /companies/:id/requests': { request: ofCompany, colleagues: true },
  'POST /requests/:id/cancel': { request: ofNewRequest },
  'GET /host/companies/:id/requests': { request: ofCompany },
  'POST /host/requests/:id/fulfil': {
    request: async (scene) => ({ ...(await ofNewRequest(scene)), body: { documentId: scene.document.id } }),
  },
  'POST /host/requests/:id/decline': {
    request: async (scene) => ({ ...(await ofNewRequest(scene)), body: { reason: 'Not ours' } }),
  },

  'GET /companies/:id/holdings': { request: ofCompany, colleagues: true },
  // The ZIP's records are compressed, so evidence/bundle.test.js looks inside a colleague's bundle.
  'GET /companies/:id/evidence': { request: ofCompany, colleagues: true },
  'GET /signing-keys': 'public',
  'POST /operator/signing-keys': {},
};
