import {
  button,
  expect,
  checkAccess,
  field,
  heading,
  link,
  openPage,
  signInToConsole,
  test,
} from '../support/console.mjs';

async function askForLink(page, world, email) {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send sign-in link').click();
  await expect(heading(page, 'Check your mail')).toBeVisible();
  // The first sign-in mail made the company's API session.
  return world.awaitSignInMail(email, 1);
}

test('scenario: a mail scanner opens the console link, and the host still signs in', async ({
  page,
  newPage,
  world,
  company,
}) => {
  await page.goto('/console/customers');
  await expect(heading(page, 'Sign in')).toBeVisible();
  await checkAccess(page);
  const mail = await askForLink(page, world, company.hostEmail);

  const scanner = await newPage();
  await scanner.goto(mail.link);
  await expect(button(scanner, 'Continue')).toBeEnabled();
  await checkAccess(scanner);

  await page.goto(mail.link);
  await expect(heading(page, 'Customers')).toBeVisible();
  expect(page.url()).not.toContain(mail.token);

  await button(scanner, 'Continue').click();
  await expect(heading(scanner, 'This link no longer works')).toBeVisible();
});

test('the code signs in after a typo, and page scripts never see the session', async ({
  page,
  world,
  company,
}) => {
  await page.goto('/console/');
  const { code } = await askForLink(page, world, company.hostEmail);
  await field(page, 'Code').fill(code === '00000000' ? '11111111' : '00000000');
  await page.keyboard.press('Enter');
  await expect(page.getByText(/code.*(wrong|expired|not valid)/i)).toBeVisible();
  await checkAccess(page);
  await field(page, 'Code').fill(`${code.slice(0, 4)} ${code.slice(4)}`);
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Overview')).toBeVisible();

  const [cookie] = await page.context().cookies();
  expect(cookie).toMatchObject({ httpOnly: true, sameSite: 'Strict' });
  expect(
    await page.evaluate(() => JSON.stringify([document.cookie, localStorage, sessionStorage])),
  ).not.toContain(cookie.value);
});

test('after signing out, Back shows nothing of the company', async ({ host, world, company }) => {
  await world.invite(company, { displayName: 'Private Person' });
  await openPage(host, 'Customers');
  await expect(link(host, 'Private Person')).toBeVisible();
  await openPage(host, 'Documents');
  await button(host, 'Sign out').click();
  await expect(heading(host, 'Sign in')).toBeVisible();
  await host.goBack();
  await expect(heading(host, 'Sign in')).toBeVisible();
  await host.reload();
  await expect(heading(host, 'Sign in')).toBeVisible();
});

test('someone on two teams sees one company at a time', async ({ page, world }) => {
  const alpha = await world.createCompany({ name: 'Alpha Mills' });
  const beta = await world.createCompany({ name: 'Beta Works', hostEmail: alpha.hostEmail });
  const report = await world.publish(alpha, [await world.invite(alpha)], { title: 'Alpha report' });
  await world.publish(beta, [await world.invite(beta)], { title: 'Beta report' });
  await signInToConsole(page, world, alpha.hostEmail);

  for (const [name, own, other] of [
    ['Alpha Mills', 'Alpha report', 'Beta report'],
    ['Beta Works', 'Beta report', 'Alpha report'],
  ]) {
    await page.getByRole('button', { name: 'Switch company' }).click();
    await page.getByRole('menuitem', { name }).click();
    await openPage(page, 'Documents');
    await expect(link(page, own)).toBeVisible();
    await expect(page.getByText(other)).toHaveCount(0);
  }

  await page.goto(`/console/${beta.id}/documents/${report.id}`);
  await expect(heading(page, 'Not found')).toBeVisible();
  await expect(page.getByText('Alpha report')).toHaveCount(0);
});
