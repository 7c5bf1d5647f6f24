import { expect, test } from '../support/app.mjs';

const DOCUMENTS = 60;

test('a list behind another screen draws no more rows than one in sight', async ({
  app,
  page,
  world,
  supplier,
}) => {
  const file = await world.makePdf();
  let newest;
  for (let n = 1; n <= DOCUMENTS; n++) newest = await supplier.publish({ title: `Report ${n}`, file });
  const rows = page.locator('[data-row]');
  await app.signIn(supplier.guest.email);

  await app.button(newest.title).click();
  await app.expectInk();
  expect(await rows.count()).toBeLessThan(DOCUMENTS / 2);

  // Opened by its address, the document hides a list that has never been in sight.
  await page.reload();
  await app.expectInk();
  expect(await rows.count()).toBeLessThan(DOCUMENTS / 2);
  await app.button('Back').click();
  await expect(app.button(newest.title)).toBeInViewport();
  await expect(app.button(`Report ${DOCUMENTS - 3}`)).toBeInViewport();
});
