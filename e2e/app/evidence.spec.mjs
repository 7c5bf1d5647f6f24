import { readFile } from 'node:fs/promises';
import { dateIn } from '@shared-compliance/contract/time-zone';
import { verifyBundle } from '../../server/src/features/evidence/bundle/verify.js';
import { cite, correct, unzip } from '../../server/test/support/evidence.js';
import { startTestServer } from '../../server/test/support/server.js';
import { DESKTOP, expect, test as base } from '../support/app.mjs';
import {
  addressAll,
  button,
  dropFiles,
  fillIn,
  link,
  pdfNamed,
  signInToConsole,
} from '../support/console.mjs';

const DAY_MS = 24 * 3600 * 1000;

// A date before a correction needs a server whose clock can be moved, which means one inside this process.
const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 240_000 },
  ],
});

async function checkFile(app, file) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.button(/^(Choose a|Check another) PDF$/).click();
  await (await chooser).setFiles(file);
}

test('a report is published, corrected, acknowledged, found superseded and exported as it stood before', async ({
  app,
  newPage,
  server,
  world,
}) => {
  const { page } = app;
  server.clock.advance(-3 * DAY_MS);
  const company = await world.createCompany();
  const guest = await world.invite(company);
  const [wrong, right] = [
    await pdfNamed('Migration test.pdf'),
    await pdfNamed('Migration test, revised.pdf'),
  ];

  const host = await newPage({ viewport: DESKTOP });
  await signInToConsole(host, world, company.hostEmail);
  await link(host, 'Publish PDFs').first().click();
  await dropFiles(host, [wrong, await pdfNamed('Odour test.pdf')]);
  await addressAll(host, 'Test result', 'Test Buyer');
  await host.getByRole('button', { name: /^Review/ }).click();
  await host.getByRole('button', { name: /^Publish/ }).click();
  await app.signIn(guest.email);
  await expect(app.button(/Odour test/)).toBeVisible();
  await app.button(/Migration test/).click();
  await app.expectInk();
  await expect
    .poll(
      async () =>
        (await world.asHost(company, 'GET', `/host/companies/${company.id}/documents?opened=all`)).total,
    )
    .toBe(1);
  const dayBefore = dateIn(company.timeZone, server.clock.now());
  await app.button('Back').click();

  server.clock.reset();
  await link(host, 'Migration test').click();
  await button(host, 'Correct or renew').click();
  await dropFiles(host, wrong);
  await fillIn(host, { Reason: 'The lot number was wrong.' });
  await button(host, 'Publish new version').click();
  await expect(host.getByRole('dialog')).toContainText('identical to version 1');
  await dropFiles(host, right);
  await fillIn(host, { Lot: 'L-2' });
  await button(host, 'Publish new version').click();
  await button(host, 'See who').click();
  await expect(host.getByRole('dialog')).toContainText('Opened only version 1');

  await app.button(/Migration test.*Corrected/).click();
  await expect(app.text('Version 2 replaces version 1')).toBeVisible();
  await expect(app.text('The lot number was wrong.')).toBeVisible();
  await app.checkAccess();
  await app.button('Acknowledge').click();
  await expect(host.getByRole('dialog')).toContainText(/Acknowledged \d/);
  await host.keyboard.press('Escape');
  await expect(app.text('Version 2 replaces version 1')).toBeHidden();

  await app.tab('Details').click();
  await expect(app.text('L-2')).toBeVisible();
  await app.button('Open version 1').scrollIntoViewIfNeeded();
  await app.button('Open version 1').click();
  await expect(app.text('This is version 1. Version 2 has replaced it.')).toBeVisible();
  await expect(app.text('Migration test.pdf')).toBeVisible();
  await app.checkAccess();

  await page.goto(`/app/c/${company.id}/documents`);
  await app.button('Evidence and requests').click();
  await app.button(/Is this file current/).click();
  for (const [file, verdict] of [
    [right, 'Current'],
    [await pdfNamed('Other.pdf'), 'Unknown'],
    [wrong, 'Superseded'],
  ]) {
    await checkFile(app, file);
    await expect(app.heading(verdict)).toBeVisible();
  }
  await app.checkAccess();

  await app.button('Back').click();
  await app.button(/As of a date/).click();
  await expect(app.button(/Migration test/)).toContainText('Version 2 was current');
  await page.getByLabel('Held on').fill(dayBefore);
  await expect(app.button(/Migration test/)).toContainText(
    /Version 1 was current.*Replaced.*Sent.*First opened/,
  );
  await app.checkAccess();

  const downloading = page.waitForEvent('download');
  await app.button(/Export bundle/).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe(`Evidence ${company.name} ${dayBefore}.zip`);
  const fingerprint = await app.text(/^[0-9a-f]{64}$/).textContent();
  const manifest = await verifyBundle(await download.path(), [fingerprint]);
  const record = manifest.documents.find(({ title }) => title === 'Migration test');
  expect([manifest.asOf, record.version]).toEqual([dayBefore, 1]);
  expect((await unzip(await readFile(await download.path()))).get(record.file).equals(wrong.buffer)).toBe(
    true,
  );
});

test('a declaration is flagged when its report is corrected, and offline the viewer says when that was confirmed', async ({
  app,
  context,
  world,
}) => {
  const company = await world.createCompany();
  const guest = await world.invite(company);
  const report = await world.publish(company, [guest], { title: 'Ink test', validUntil: '2020-01-01' });
  const declaration = await world.publish(company, [guest], {
    title: 'Carton declaration',
    type: 'packaging_declaration',
  });
  await cite(world, company, declaration, report);
  await app.signIn(guest.email);
  await expect(app.button(/Ink test/)).toContainText('Expired 1 Jan 2020');

  await correct(world, company, report);
  await app.button(/1 document flagged/).click();
  await app.checkAccess();
  await app.button(/Carton declaration.*corrected/).click();
  await app.tab('Details').click();
  await expect(app.button(/Ink test/)).toContainText('Replaced by version 2');
  await app.button(/Ink test/).scrollIntoViewIfNeeded();
  await world.withdraw(company, report);
  await expect(app.text('It cites a report that has since been withdrawn.')).toBeVisible();

  await context.setOffline(true);
  await expect(app.text(/^Status last confirmed \d/)).toBeVisible();
});

test('a guest asks for a document, keeps their words through a failure, and sees each answer', async ({
  app,
  context,
  world,
}) => {
  const { page } = app;
  const company = await world.createCompany();
  const guest = await world.invite(company);
  const audit = await world.publish(company, [guest], { title: 'Hygiene audit', type: 'inspection' });
  const waiting = async () =>
    (await world.asHost(company, 'GET', `/host/companies/${company.id}/requests?status=open`)).items;
  await app.signIn(guest.email);

  await app.button(/Hygiene audit/).click();
  await app.tab('Details').click();
  await app.button('Request a renewal').click();
  await app.button('Send request').click();
  await expect(app.text(/^Renewal requested \d/)).toBeVisible();

  await app.button('Request a document').click();
  await app.button('Send request').click();
  await expect(app.text('Choose the type of document.')).toBeVisible();
  await page.getByRole('radio', { name: 'Test result' }).click();
  await page.getByRole('textbox', { name: 'What you need' }).fill('Migration test, lot 7');
  await app.button('Back').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await context.setOffline(true);
  await app.button('Send request').click();
  await expect(app.text(/This needs a connection/)).toBeVisible();
  await app.checkAccess();
  await context.setOffline(false);
  await app.button('Send request').click();
  await expect(app.text('Waiting')).toHaveCount(2);

  const [renewal, missing] = await waiting();
  expect([renewal.renewsId, missing.title]).toEqual([audit.id, 'Migration test, lot 7']);
  await world.asHost(company, 'POST', `/host/requests/${renewal.id}/decline`, {
    reason: 'The next audit is in May.',
  });
  await expect(app.text('Reason: The next audit is in May.')).toBeVisible();
  await app.checkAccess();
  const answer = await world.publish(company, [await world.invite(company)], { title: 'Lot 7 report' });
  await world.asHost(company, 'POST', `/host/requests/${missing.id}/fulfil`, { documentId: answer.id });
  await app.button(/Migration test, lot 7.*Fulfilled/).click();
  await expect(app.heading('Lot 7 report')).toBeVisible();
});

test('a long as-of list loads as it is scrolled, and a page that failed can be tried again', async ({
  app,
  page,
  world,
}) => {
  const company = await world.createCompany();
  const guest = await world.invite(company);
  const { file } = await world.publish(company, [guest], { title: 'Oldest report' });
  for (let count = 0; count < 54; count++)
    await world.publish(company, [guest], { title: `Report ${count}`, file });
  await app.signIn(guest.email);
  await expect(app.button(/Report 53/)).toBeVisible();

  const laterPages = /holdings.*cursor=/;
  await page.route(laterPages, (route) => route.fulfill({ json: {} }));
  await page.goto(new URL(`/app/c/${company.id}/evidence/held`, page.url()).href);
  await expect(app.text(/^55 documents by the end of/)).toBeVisible();
  const scrollTo = (target, first = async () => {}) =>
    expect(async () => {
      await first();
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, 5000);
      await expect(target).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [100] });
  await scrollTo(app.text('More documents could not be loaded'));
  await page.unroute(laterPages);
  // A sync that comes first tries the page again by itself.
  const retry = () => app.button('Try again').evaluateAll((buttons) => buttons.at(-1)?.click());
  await scrollTo(app.button(/Oldest report.*was current/), retry);
});
