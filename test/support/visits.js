import { northOfSite, planVisit } from '../../server/test/support/visits.js';
import { selectVisit } from '../../src/store/visits/selectors';
import { launchApp, world } from '.';

export { northOfSite };
export const BEACON = 'f7826da6-4fa2-4e98-8024-bc5b71e0893e';

/** A signed-in guest with one visit, which is today and has a beacon unless `fields` say otherwise. */
export async function launchWithVisit(fields, options) {
  const company = await world.createCompany();
  const guest = await world.addGuest(company);
  const given = typeof fields === 'function' ? await fields(company, guest) : fields;
  const { id } = await planVisit(world, company, [guest], { beaconUuid: BEACON, ...given });
  const app = await launchApp(world, options);
  await app.signIn(guest);
  await app.until(selectVisit, company.id, id);
  return {
    app,
    company,
    guest,
    /** The visit as the app now holds it. */
    visit: () => app.select(selectVisit, company.id, id),
    /** The guest as the hosts now see them. */
    asHostsSee: async () => (await world.asHost(company, 'GET', `/host/visits/${id}`)).guests[0],
    change: (body) => world.asHost(company, 'PATCH', `/host/visits/${id}`, body),
    cancel: () => world.asHost(company, 'POST', `/host/visits/${id}/cancel`),
  };
}
