import { uniqueEmail } from '../../server/test/support/index.js';
import { appOn, expect, test } from '../support/app.mjs';

async function askForLink({ page, button, heading }, email, address = '/app/') {
  await page.goto(address);
  await page.getByLabel('E-mail').fill(email);
  await button('Send sign-in link').click();
  await expect(heading('Check your e-mail')).toBeVisible();
}

async function inviteSomeone(world, name = 'Sample Mills') {
  const company = await world.createCompany({ name });
  return { company, guest: await world.invite(company) };
}

test('acceptance check 1: an address with no invitation gets the same message, and no account', async ({
  app,
  page,
  world,
}) => {
  const { guest } = await inviteSomeone(world);
  const stranger = uniqueEmail('stranger');
  const screenFor = async (email) => {
    await askForLink(app, email);
    return (await page.locator('body').innerText()).replace(email, '');
  };

  const strangersScreen = await screenFor(stranger);
  expect(strangersScreen).toContain('If this address has been invited');
  expect(await screenFor(guest.email)).toBe(strangersScreen);
  await app.checkAccess();

  // Mail goes out in order, so the stranger's would have arrived before the guest's.
  await world.awaitSignInMail(guest.email);
  expect(await world.mailTo(stranger)).toEqual([]);
  const verify = await world.request('POST', '/auth/verify', { body: { email: stranger, code: '00000000' } });
  expect(verify.status).toBe(400);
});

test('the form names a bad address or a lost connection, keeps what was typed, and offers no registration', async ({
  app,
  page,
  context,
}) => {
  await page.goto('/app/');
  await page.getByLabel('E-mail').fill('buyer@example');
  await app.button('Send sign-in link').click();
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');
  await expect(page.getByText(/register|sign up|create/i)).toHaveCount(0);
  await app.checkAccess();

  await page.getByLabel('E-mail').fill('buyer@example.com');
  await context.setOffline(true);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('This needs a connection');
  await expect(page.getByLabel('E-mail')).toHaveValue('buyer@example.com');
});

test('the browser that asked for a link signs in at once, and skips the picker for one company', async ({
  app,
  page,
  world,
}) => {
  const { company, guest } = await inviteSomeone(world);
  await askForLink(app, ` ${guest.email.toUpperCase()} `);
  await page.goto((await world.awaitSignInMail(guest.email)).link);

  await expect(app.text("This company hasn't sent you any documents yet.")).toBeVisible();
  await expect(page).toHaveURL(`/app/c/${company.id}/documents`);
  await app.checkAccess();
});

test('the code signs in after a wrong try, and leads to the address that was first opened', async ({
  app,
  page,
  world,
}) => {
  const { company, guest } = await inviteSomeone(world);
  const document = await world.publish(company, [guest], { title: 'Migration test' });
  await page.goto(`/app/c/${company.id}/documents/${document.id}`);
  await page.getByLabel('E-mail').fill(guest.email);
  await app.button('Send sign-in link').click();
  const { code } = await world.awaitSignInMail(guest.email);

  await page
    .getByLabel('8-digit code')
    .fill(code.replace(/^\d/, (digit) => String((Number(digit) + 1) % 10)));
  await app.button('Sign in with code').click();
  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired');
  await page.getByLabel('8-digit code').fill(code);
  await app.button('Sign in with code').click();

  await expect(app.heading('Migration test')).toBeVisible();
  await app.expectInk();
});

test('the mailed link, in a tab of its own, leads to the address that was first opened', async ({
  app,
  page,
  context,
  world,
}) => {
  const { company, guest } = await inviteSomeone(world);
  const document = await world.publish(company, [guest], { title: 'Migration test' });
  const address = `/app/c/${company.id}/documents/${document.id}`;
  await askForLink(app, guest.email, address);

  const mailed = appOn(await context.newPage(), world);
  await mailed.page.goto((await world.awaitSignInMail(guest.email)).link);
  await expect(mailed.heading('Migration test')).toBeVisible();
  await expect(mailed.page).toHaveURL(address);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(document.id);
});

test('scenario: a mail scanner fetches and loads the link, and the guest is still signed in by it', async ({
  app,
  page,
  world,
  newPage,
}) => {
  const { guest } = await inviteSomeone(world);
  await askForLink(app, guest.email);
  const { link } = await world.awaitSignInMail(guest.email);

  for (const method of ['HEAD', 'GET']) expect((await fetch(link, { method })).ok).toBe(true);
  const scanner = appOn(await newPage(), world);
  await scanner.page.goto(link);
  await expect(scanner.button('Continue')).toBeVisible();
  await scanner.checkAccess();

  await page.goto(link);
  await expect(app.heading('Documents')).toBeVisible();

  await scanner.button('Continue').click();
  await expect(scanner.text('That link has expired or was already used')).toBeVisible();
  await expect(scanner.button('Send sign-in link')).toBeVisible();
});

test("scenario: guest A signs out and guest B signs in on the same device, and sees nothing of A's", async ({
  app,
  page,
  world,
}) => {
  const { company, guest: first } = await inviteSomeone(world);
  const second = await world.invite(company, { displayName: 'Second Buyer', organisation: 'Other Retail' });
  await world.publish(company, [first], { title: 'For the first guest' });
  await world.publish(company, [second], { title: 'For the second guest' });

  await app.signIn(first.email);
  await app.button('Save all for offline').click();
  await expect(app.text('All saved offline')).toBeVisible();
  expect(await app.stored()).toMatchObject({
    files: 1,
    text: expect.stringContaining('For the first guest'),
  });
  await app.tab('Settings').click();
  await app.button('Sign out').click();
  await expect(app.button('Send sign-in link')).toBeVisible();
  await expect(page).toHaveURL('/app/');

  await app.signIn(second.email);
  await expect(app.button('For the second guest')).toBeVisible();
  await expect(page.getByText('For the first guest')).toHaveCount(0);
  const { files, text } = await app.stored();
  expect(files).toBe(0);
  expect(text).not.toContain('For the first guest');
  expect(text).not.toContain(first.email);
});

test("someone else's link asks before it replaces the session", async ({ app, page, world }) => {
  const { guest: first } = await inviteSomeone(world, 'First Mills');
  const { guest: second } = await inviteSomeone(world, 'Second Mills');
  await app.signIn(first.email);
  const { link } = await world.requestSignIn(second.email);

  await page.goto(link);
  await expect(page.getByRole('dialog')).toContainText(`You are signed in as ${first.email}`);
  await app.checkAccess();
  await app.button('Stay signed in').click();
  await expect(app.text('First Mills')).toBeVisible();

  await page.goto(link);
  await app.button('Continue').click();
  await expect(app.text('Second Mills')).toBeVisible();
  await expect(page.getByText('First Mills')).toHaveCount(0);
});

test('a 401 signs the guest out and says so', async ({ app, page, world }) => {
  const { guest } = await inviteSomeone(world);
  const verified = page.waitForResponse('**/auth/verify');
  await app.signIn(guest.email);
  await expect(app.heading('Documents')).toBeVisible();

  await world.call('POST', '/auth/sign-out', { token: (await (await verified).json()).token });
  await page.reload();
  await expect(app.text('Your session has ended')).toBeVisible();
});
