import { say } from '../support/chat.js';

const ofThread = ({ guest }) => ({ params: { id: guest.id } });
const ofCompany = ({ company }) => ({ params: { id: company.id } });

export async function prepare({ world, company, guest, secret }) {
  await say(world, guest.token, guest, `Question ${secret}`);
  await say(world, company.hostToken, guest, `Answer ${secret}`);
}

export const cases = {
  'GET /companies/:id/thread': { request: ofCompany, colleagues: true },
  'GET /threads/:id/messages': { request: ofThread },
  'POST /threads/:id/messages': {
    request: (scene) => ({ ...ofThread(scene), body: { body: 'Hello', clientId: 'isolation' } }),
  },
  'POST /threads/:id/read': { request: (scene) => ({ ...ofThread(scene), body: { seq: 1 } }) },

  'GET /host/companies/:id/threads': { request: ofCompany },
  'GET /host/companies/:id/threads/unanswered': { request: ofCompany },
  'GET /host/threads/:id': { request: ofThread },
  'POST /host/threads/:id/answered': { request: (scene) => ({ ...ofThread(scene), body: { seq: 1 } }) },

  'POST /devices': { own: true, request: () => ({ body: { pushToken: 'isolation' } }) },
  'DELETE /devices': { own: true },
  'GET /companies/:id/mail-preference': { request: ofCompany, colleagues: true },
  'PUT /companies/:id/mail-preference': {
    request: (scene) => ({ ...ofCompany(scene), body: { enabled: true } }),
    colleagues: true,
  },
  'GET /unsubscribe/:id': 'public',
  'POST /unsubscribe/:id': 'public',
};
