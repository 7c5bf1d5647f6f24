const ofCompany = ({ company }) => ({ params: { id: company.id } });

export const cases = {
  'GET /.well-known/apple-app-site-association': 'public',
  'GET /.well-known/assetlinks.json': 'public',
  'GET /metrics': {},
  'GET /operator/backup': {},
  'POST /operator/file-checks': { request: () => ({ body: {} }) },
  'GET /operator/companies/:id/export': { request: ofCompany },
  'GET /operator/companies/:id/quota': { request: ofCompany },
  'PUT /operator/companies/:id/quota': {
    request: (scene) => ({ ...ofCompany(scene), body: { megabytes: 1000 } }),
  },
  'POST /operator/companies/:id/close': {
    async request({ world }) {
      const { id, name } = await world.createCompany();
      return { params: { id }, body: { name } };
    },
  },
};
