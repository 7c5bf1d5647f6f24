export const cases = {
  'POST /host/documents/:id/versions': {
    request: async ({ world, company, guest }) => ({
      params: { id: (await world.publish(company, [guest])).id },
      form: { reason: 'Wrong lot', file: await world.makePdf() },
    }),
  },
};
