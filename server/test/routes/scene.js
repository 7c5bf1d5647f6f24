/** What the cases in isolation/ need in order to call every route. isolation.test.js describes a case. */
import { readdirSync } from 'node:fs';

const folder = new URL('../isolation/', import.meta.url);
const modules = await Promise.all(readdirSync(folder).map((name) => import(new URL(name, folder))));

export const cases = Object.assign({}, ...modules.map((module) => module.cases));

export const keyOf = (route) => `${route.method} ${route.path}`;

/** A company with a little of everything. */
export async function createScene(server) {
  const { world } = server;
  const secret = 'confidential7731';
  const company = await world.createCompany();
  const guest = await world.addGuest(company, {
    displayName: `Buyer ${secret}`,
    organisation: `Retail ${secret}`,
  });
  const colleague = await world.addGuest(company);
  const revoked = await world.addGuest(company);
  const document = await world.publish(company, [guest, revoked], { title: `Report ${secret}` });

  const scene = { server, world, secret, company, guest, colleague, revoked, document };
  for (const module of modules) Object.assign(scene, await module.prepare?.(scene));
  await world.revoke(company, revoked);
  return scene;
}

/** Makes a session last through a call that would end it. */
export async function keepingSessions(server, work) {
  const [{ saved }] = await server.sql('select json_agg(s)::text as saved from sessions s');
  const result = await work();
  await server.sql(
    'insert into sessions select * from json_populate_recordset(null::sessions, $1) on conflict do nothing',
    [saved],
  );
  return result;
}
