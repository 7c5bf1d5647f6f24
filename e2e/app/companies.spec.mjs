import { expect, test } from '../support/app.mjs';

test('among many companies, those with something unread come first, and the logo switches between them', async ({
  app,
  page,
  world,
  supplier,
}) => {
  const join = async (name) => {
    const company = await world.createCompany({ name });
    return { company, guest: await world.invite(company, { email: supplier.guest.email }) };
  };
  for (const letter of 'ABCDE') await join(`${letter} Mills`);
  const last = await join('Z Mills');
  await world.publish(last.company, [last.guest], { title: 'Migration test' });
  await page.emulateMedia({ colorScheme: 'dark' });

  await app.signIn(supplier.guest.email);
  await expect(app.button('Mills').first()).toHaveAccessibleName('Z Mills 1 unread document');
  await expect(app.button('Mills')).toHaveCount(7);
  await app.checkAccess();

  await app.button('A Mills').click();
  await app.button('All companies, 1 other has something unread').click();
  await app.button('Z Mills').click();
  await expect(app.button('Migration test')).toBeVisible();
  await expect(app.button('All companies')).toHaveAccessibleName('All companies');
  await app.checkAccess();
});
