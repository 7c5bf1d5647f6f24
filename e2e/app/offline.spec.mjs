import { expect, test } from '../support/app.mjs';

const OFFLINE_BANNER = 'You are offline. Showing what was last synced.';

async function saveOffline(app, title) {
  await app.button(title).click();
  await app.expectInk();
  await app.button('Save offline').click();
  await expect(app.text('Saved. It now opens with no connection.')).toBeVisible();
  await app.button('Back').click();
  await expect(app.button(title)).toContainText('Saved offline');
}

test('acceptance check 5: offline, a saved document renders and any other is unavailable', async ({
  app,
  context,
  supplier,
}) => {
  await supplier.publish({ title: 'Saved report' });
  await supplier.publish({ title: 'Other report' });
  await app.signIn(supplier.guest.email);
  await saveOffline(app, 'Saved report');

  await context.setOffline(true);
  await expect(app.text(OFFLINE_BANNER)).toBeVisible();
  await app.button('Saved report').click();
  await app.expectInk();
  await app.button('Back').click();
  await app.button('Other report').click();
  await expect(app.heading('Document unavailable offline')).toBeVisible();
  await app.checkAccess();

  await context.setOffline(false);
  await app.expectInk();
  await expect(app.text(OFFLINE_BANNER)).toHaveCount(0);
});

test('scenario: a document titled "Test 50% / lot #4" is saved and opens offline', async ({
  app,
  context,
  supplier,
}) => {
  const title = 'Test 50% / lot #4';
  await supplier.publish({ title });
  await app.signIn(supplier.guest.email);
  await saveOffline(app, title);

  await context.setOffline(true);
  await app.button(title).click();
  await expect(app.pages.getByText(title)).toBeVisible();
});

test('scenario: a download cut halfway earns no badge, and reopening downloads it afresh', async ({
  app,
  page,
  supplier,
}) => {
  const { file } = await supplier.publish({ title: 'Long report' });
  await app.signIn(supplier.guest.email);
  await page.route('**/documents/*/file*', (route) =>
    route.fulfill({ contentType: 'application/pdf', body: file.subarray(0, file.length / 2) }),
  );

  await app.button('Save all for offline').click();
  await expect(app.text('1 document is not saved')).toBeVisible();
  await expect(app.button('Long report')).not.toContainText('Saved offline');
  await app.button('Long report').click();
  await expect(app.heading('The document could not be fetched')).toBeVisible();
  expect((await app.stored()).files).toBe(0);

  await page.unrouteAll();
  await app.button('Back').click();
  await app.button('Long report').click();
  await app.expectInk();
  await expect(app.button('Save offline')).toBeVisible();
});

test('scenario: version 1 is saved and version 2 published, and the header always describes the file on screen', async ({
  app,
  context,
  world,
  supplier,
}) => {
  const { id } = await supplier.publish({
    title: 'Lab report',
    file: await world.makePdf({ text: 'First figures' }),
  });
  await app.signIn(supplier.guest.email);
  await saveOffline(app, 'Lab report');
  await world.call('POST', `/host/documents/${id}/versions`, {
    token: supplier.company.hostToken,
    form: { reason: 'Wrong unit', file: await world.makePdf({ text: 'Second figures' }) },
  });
  await expect(app.button('Lab report')).toContainText('Older version saved');

  await context.setOffline(true);
  await app.button('Lab report').click();
  await expect(app.pages.getByText('First figures')).toBeVisible();
  await expect(app.text(/^Version1$/)).toBeVisible();
  await expect(app.text('This is version 1. Version 2 has replaced it.')).toBeVisible();

  await context.setOffline(false);
  await expect(app.text(OFFLINE_BANNER)).toHaveCount(0);
  await app.button('Open newest').click();
  await expect(app.pages.getByText('Second figures')).toBeVisible();
  await expect(app.text(/^Version2$/)).toBeVisible();
});

test('removing an offline copy asks first', async ({ app, page, supplier }) => {
  await supplier.publish({ title: 'Saved report' });
  await app.signIn(supplier.guest.email);
  await saveOffline(app, 'Saved report');
  await app.button('Saved report').click();

  await app.button(/^Saved offline$/).click();
  await expect(page.getByRole('dialog', { name: 'Remove the offline copy?' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await app.stored()).files).toBe(1);

  await app.button(/^Saved offline$/).click();
  await app.button('Remove').click();
  await expect.poll(app.stored).toMatchObject({ files: 0 });
});

test.describe('once the browser has kept the app', () => {
  test.use({ serviceWorkers: 'allow' });
  const keptApp = (page) =>
    page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 120_000 });

  test('it starts with no network, and opens a saved PDF that was never opened before', async ({
    app,
    page,
    context,
    supplier,
  }) => {
    await supplier.publish({ title: 'Gate copy' });
    await app.signIn(supplier.guest.email);
    await app.button('Save all for offline').click();
    await expect(app.text('All saved offline')).toBeVisible();
    await keptApp(page);

    await context.setOffline(true);
    await page.goto('/app/');
    await expect(app.text(OFFLINE_BANNER)).toBeVisible();
    await app.button('Gate copy').click();
    await app.expectInk();
  });

  test('a new release takes over and offers to reload', async ({ app, page, supplier }) => {
    await app.signIn(supplier.guest.email);
    await keptApp(page);
    await expect(app.button('Reload')).toHaveCount(0);

    // A browser installs a worker whose address differs just as it does one whose bytes differ.
    await page.evaluate(() => navigator.serviceWorker.register('/app/sw.js?next'));
    await expect(app.text('A new version of the app is ready.')).toBeVisible();
    await Promise.all([page.waitForEvent('load'), app.button('Reload').click()]);
    await expect(app.heading('Documents')).toBeVisible();
  });
});
