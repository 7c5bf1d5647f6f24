import { after, beforeEach } from 'node:test';
import { startTestServer } from '../support/server.js';
import { planVisit } from '../support/visits.js';

/** A day near the real one, so that sessions last, at 10:00 UTC. Shanghai is then at 18:00. */
export const DAY = new Date().toISOString().slice(0, 10);
export const at = (time, day = DAY) => `${day}T${time}.000Z`;

/** One server and one company in Shanghai for a file's tests. Each test starts at 10:00 UTC on DAY. */
export async function openScene(options) {
  const server = await startTestServer(options);
  after(() => server.close());
  const { world } = server;
  // Notices are deleted once they have gone out, so a trigger keeps a copy of each.
  await server.sql(`
    create table told as select kind, membership_id, subject_id from notices where false;
    create function keep_notice() returns trigger language plpgsql security definer as $$
      begin insert into told values (new.kind, new.membership_id, new.subject_id); return new; end $$;
    create trigger keep_notice after insert on notices for each row execute function keep_notice()`);
  const company = await world.createCompany({ timeZone: 'Asia/Shanghai' });
  const guest = await world.addGuest(company, { displayName: 'First Buyer' });
  const colleague = await world.addGuest(company, { displayName: 'Second Buyer' });
  beforeEach(() => server.clock.set(at('10:00:00')));

  const asGuest = (who, method, path, body) => world.request(method, path, { token: who.token, body });
  return {
    server,
    world,
    company,
    guest,
    colleague,
    asGuest,
    host: (method, path, body) => world.request(method, path, { token: company.hostToken, body }),
    plan: (fields, guests = [guest]) => planVisit(world, company, guests, { visitDate: DAY, ...fields }),
    arm: (visit, who = guest) => asGuest(who, 'POST', `/visits/${visit.id}/pass`),
    move: (pass, body, who = guest) => asGuest(who, 'PATCH', `/passes/${pass.id}`, body),
    seenBy: async (who, visit) =>
      (await asGuest(who, 'GET', `/companies/${company.id}/visits`)).body.items.find(
        ({ id }) => id === visit.id,
      ),
    /** Who was given a kind of notice about something. Null is the host team. */
    told: async (kind, { id }) =>
      (await server.sql('select membership_id from told where kind = $1 and subject_id = $2', [kind, id]))
        .map((row) => row.membership_id)
        .sort(),
  };
}
