import { expect, test } from '../support/app.mjs';

test('settings show the profile, and explain permissions and what is collected', async ({
  app,
  supplier,
}) => {
  await app.signIn(supplier.guest.email);
  await app.tab('Settings').click();
  for (const words of ['Sample Buyer', supplier.guest.email, 'Your position never leaves this device']) {
    await expect(app.text(words)).toBeVisible();
  }
  await app.checkAccess();

  await app.button('What is collected').click();
  await expect(app.text('within 30 days')).toBeVisible();
  await app.checkAccess();
});

test('a chosen language applies at once, by keyboard too, and is kept', async ({ app, page, supplier }) => {
  await supplier.publish({ title: 'Lab report' });
  await app.signIn(supplier.guest.email);
  await app.tab('Settings').click();
  await page.getByRole('radio', { name: '简体中文' }).press('Space');
  await expect(app.heading('设置')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'zh-CN');

  await app.tab(/^文件/).click();
  await expect(app.button('Lab report')).toContainText(/检测结果\d{4}年/);
  await app.checkAccess();
  await expect.poll(async () => (await app.stored()).text).toContain('\\"zh\\"');
  await page.reload();
  await expect(app.heading('文件')).toBeVisible();
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-AT', colorScheme: 'dark' });

  test('the app speaks German from sign-in to the viewer', async ({ app, page, supplier }) => {
    await supplier.publish({ title: 'Lab report' });
    await page.goto('/app/');
    await expect(app.button('Anmeldelink senden')).toBeVisible();
    await app.checkAccess();

    await app.signIn(supplier.guest.email);
    await expect(app.button('Lab report')).toContainText('Prüfergebnis');
    await app.checkAccess();
    await app.button('Lab report').click();
    await expect(app.text('Seite 1 von 1')).toBeVisible();
    await app.checkAccess();
  });
});
