import { cutHalfway, device, launchApp, until, world } from '../../../test/support';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { writeFileSync } from 'node:fs';
import { pathAt } from '../../../test/device/device';
import { exportBundle, stopExport } from './bundle';
import { checkPickedFile } from './fileCheck';
import { acknowledge, asEarlier, loadHistory } from './history';
import { holdingsReader } from './holdings';
import { askForDocument, takeBackRequest } from './requests';
import { selectEvidence } from './slice';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

let company;
beforeAll(async () => (company = await world.createCompany()));

async function scene(options) {
  const guest = await world.addGuest(company);
  const report = await world.publish(company, [guest], { lot: 'L-1' });
  const app = await launchApp(world, options);
  await app.signIn(guest);
  await app.open(company);
  return { app, guest, report, evidence: () => app.select(selectEvidence, company.id) };
}

const correct = async ({ id }, fields) =>
  world.call('POST', `/host/documents/${id}/versions`, {
    token: company.hostToken,
    form: { reason: 'Wrong lot', ...fields, file: await world.makePdf() },
  });

test('an earlier version is shown with its own details, and a correction can be acknowledged', async () => {
  const { app, report, evidence } = await scene();
  await correct(report, { lot: 'L-2', product: 'Board' });
  await app.sync();
  await app.dispatch(loadHistory(company.id, report.id));

  const viewer = await app.view(report, asEarlier(evidence().histories[report.id].versions[0]));
  expect(viewer().document).toMatchObject({ version: 1, lot: 'L-1', product: undefined, reason: undefined });
  expect(Buffer.compare(device.bytesAt(viewer().uri), report.file)).toBe(0);

  expect(await app.dispatch(acknowledge({ ...report, version: 2 }))).toMatchObject({ ok: true });
  expect(evidence().histories[report.id].versions[1].acknowledgedAt).toEqual(expect.any(String));

  await world.withdraw(company, report);
  await app.dispatch(loadHistory(company.id, report.id));
  expect(evidence().histories[report.id]).toBeUndefined();
});

test("flags and the host's answers arrive live, and are still there after a restart offline", async () => {
  const { app, guest, report, evidence } = await scene();
  const declaration = await world.publish(company, [guest], { type: 'packaging_declaration' });
  await world.asHost(company, 'POST', `/host/documents/${declaration.id}/citations`, {
    citedId: report.id,
    citedVersion: 1,
  });
  const { data: asked } = await app.dispatch(
    askForDocument(company.id, { type: 'inspection', title: 'Audit', note: '' }),
  );
  await correct(report);
  await world.asHost(company, 'POST', `/host/requests/${asked.id}/decline`, { reason: 'None was made' });
  await until(() => evidence().flags[declaration.id] && evidence().requests[0].status === 'declined');
  expect(await app.dispatch(takeBackRequest(asked))).toMatchObject({ code: 'conflict' });

  await app.flush();
  app.goOffline();
  await app.restart();
  expect(evidence()).toMatchObject({
    flags: { [declaration.id]: 'corrected' },
    requests: [{ declineReason: 'None was made' }],
  });
});

test('a picked file is asked about by its hash alone, and its copy is deleted', async () => {
  const { app, report } = await scene({ live: false });
  await correct(report);
  const copy = new File(Paths.cache, 'picked.pdf');
  copy.parentDirectory.create({ intermediates: true, idempotent: true });
  writeFileSync(pathAt(copy.uri), report.file);

  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ name: 'secret-name.pdf', uri: copy.uri }],
  });
  expect((await app.dispatch(checkPickedFile(company.id))).data).toMatchObject({
    status: 'superseded',
    sha256: report.sha256,
  });
  expect(copy.exists).toBe(false);
  expect(app.network.requests.join()).not.toContain('secret-name');

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await app.dispatch(checkPickedFile(company.id))).toMatchObject({ code: 'dropped' });
});

test('a refresh of the as-of list reads as far as the guest had scrolled', async () => {
  const { app, guest, report } = await scene({ live: false });
  for (let count = 0; count < 51; count++) await world.publish(company, [guest], { file: report.file });
  const reader = holdingsReader(company.id);
  const { data: first } = await app.dispatch(reader.read);
  expect([first.items.length, first.total, first.hasMore]).toEqual([50, 52, true]);
  const { data: all } = await app.dispatch(reader.more(first));
  expect([all.items.length, all.until, all.hasMore]).toEqual([52, first.until, false]);

  await world.withdraw(company, report);
  const { data: fresh } = await app.dispatch(reader.read);
  expect(fresh.items.at(-1)).toMatchObject({ id: report.id, status: 'withdrawn' });
}, 120_000);

test('only a bundle that arrived whole, and was not cancelled, is shared', async () => {
  const { app, guest, evidence } = await scene({ live: false });
  const holdings = await world.call('GET', `/companies/${company.id}/holdings`, guest);
  const start = () =>
    app.dispatch(exportBundle({ companyId: company.id, holdings, language: 'en', name: 'Evidence A/B' }));

  const mend = app.network.intercept(/\/evidence/, cutHalfway);
  expect(await start()).toMatchObject({ ok: false });
  mend();

  const held = app.network.hold(/\/evidence/);
  const cancelled = start();
  await held.arrived;
  app.dispatch(stopExport(company.id));
  held.release();
  expect(await cancelled).toMatchObject({ code: 'dropped' });
  expect(device.shared).toEqual([]);

  expect(await start()).toMatchObject({ ok: true });
  expect(device.shared).toMatchObject([{ name: 'Evidence A-B.zip', mimeType: 'application/zip' }]);
  expect(evidence().exporting).toBeNull();
});
