import { device, launchApp, world } from '../../../test/support';
import { planVisit } from '../../../server/test/support/visits';

test('a sync with no changes receives under 1 kB and writes nothing, and the next change still arrives', async () => {
  const company = await world.createCompany();
  const guest = await world.addGuest(company);
  await world.publish(company, [guest]);
  for (let inDays = 1; inDays <= 5; inDays += 1) await planVisit(world, company, [guest], { inDays });
  const app = await launchApp(world, { live: false });
  await app.signIn(guest);
  await app.open(company);
  await app.sync();

  let bytes = 0;
  app.network.intercept(/^GET \/(companies|threads)/, async (ask) => {
    const reply = await ask();
    bytes += reply.body.length;
    return reply;
  });
  const visits = () => app.store.getState().visits[company.id].kept;
  device.writes.length = 0;
  await app.sync();
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThan(1000);
  expect(device.writes).toEqual([]);
  expect(visits()).toHaveLength(5);

  await planVisit(world, company, [guest], { inDays: 6 });
  await app.sync();
  expect(visits()).toHaveLength(6);
});
