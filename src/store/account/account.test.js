import { launchApp, until, world } from '../../../test/support';
import { draftChanged } from '../messages/slice';
import { selectEndReason, selectSessionStatus } from '../session/selectors';
import { deleteAccount, keepAccount } from './deletion';
import { selectDeletion } from './slice';

async function scene() {
  const company = await world.createCompany();
  const guest = await world.addGuest(company);
  const app = await launchApp(world);
  await app.signIn(guest);
  app.dispatch(draftChanged({ companyId: company.id, draft: 'Private draft' }));
  const requests = async () =>
    (await world.asHost(company, 'GET', `/host/companies/${company.id}/deletion-requests`)).items;
  return { app, guest, requests };
}

test('deleting tells the host and wipes the device, even when a 401 overtakes the reply', async () => {
  const { app, guest, requests } = await scene();
  const held = app.network.hold(/^POST \/account/);
  const deleting = app.dispatch(deleteAccount());
  await held.arrived;
  await app.sync();
  await until(() => app.select(selectEndReason) === 'expired');
  held.release();
  expect(await deleting).toMatchObject({ ok: true });

  await app.flush();
  const { storage } = app.services;
  const keys = await storage.keys();
  const left = JSON.stringify([keys, await storage.read(keys)]);
  for (const trace of ['Private draft', guest.email, guest.user.id]) expect(left).not.toContain(trace);
  expect([app.select(selectEndReason), (await requests()).length]).toEqual(['deleted', 1]);
});

test('offline, deleting fails and the guest stays signed in', async () => {
  const { app, requests } = await scene();
  app.goOffline();
  expect(await app.dispatch(deleteAccount())).toMatchObject({ code: 'offline' });
  expect([app.select(selectSessionStatus), await requests()]).toEqual(['signedIn', []]);
});

test('signing in again shows the request, which can be cancelled', async () => {
  const { app, guest, requests } = await scene();
  const { data } = await app.dispatch(deleteAccount());
  await app.signIn({ email: guest.email });
  expect(app.select(selectDeletion)).toEqual(data);
  await app.dispatch(keepAccount());
  expect([app.select(selectDeletion), await requests()]).toEqual([null, []]);
});
