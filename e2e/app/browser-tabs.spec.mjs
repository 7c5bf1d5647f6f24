import { appOn, expect, test } from '../support/app.mjs';

test('an older tab takes up what a newer one stored as soon as the guest returns to it', async ({
  app,
  context,
  page,
  world,
}) => {
  const company = await world.createCompany();
  const guest = await world.invite(company);
  await world.publish(company, [guest], { title: 'Migration test' });
  await page.goto('/app/');
  await expect(app.button('Send sign-in link')).toBeVisible();

  const newer = appOn(await context.newPage(), world);
  await newer.signIn(guest.email);
  await expect(newer.text('Migration test')).toBeVisible();

  await page.bringToFront();
  await page.keyboard.press('Shift');
  await expect(app.text('Migration test')).toBeVisible();
});
