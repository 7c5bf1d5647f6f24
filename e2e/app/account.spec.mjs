import { expect, test } from '../support/app.mjs';

test('Delete account asks first, signs out and wipes the browser, and signing in offers to cancel', async ({
  app,
  page,
  world,
}) => {
  const company = await world.createCompany();
  const guest = await world.invite(company);
  const requests = async () =>
    (await world.asHost(company, 'GET', `/host/companies/${company.id}/deletion-requests`)).items;
  await app.signIn(guest.email);
  await app.tab('Settings').click();
  await app.button(/Delete account/).click();
  await expect(page.getByRole('dialog')).toContainText('or after 30 days');
  await app.checkAccess();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();

  await expect(app.text('Your request was sent.')).toBeVisible();
  await expect.poll(async () => (await app.stored()).text).not.toContain(guest.email);
  expect(await requests()).toHaveLength(1);

  await app.signIn(guest.email);
  await page.getByRole('dialog').getByRole('button', { name: 'Keep my account' }).click();
  await expect(app.text('Your account will be kept.')).toBeVisible();
  expect(await requests()).toEqual([]);
});

test('the e-mail summary can be turned off in Settings', async ({ app, page, world }) => {
  const company = await world.createCompany();
  const guest = await world.addGuest(company);
  await app.signIn(guest.email);
  await app.tab('Settings').click();
  await page.getByRole('switch', { name: /By e-mail/, checked: true }).click();
  await expect
    .poll(() => world.call('GET', `/companies/${company.id}/mail-preference`, guest))
    .toEqual({ enabled: false });
});
