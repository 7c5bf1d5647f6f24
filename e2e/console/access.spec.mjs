import { button, expect, checkAccess, link, openPage, test } from '../support/console.mjs';

const LONG = 'Donaudampfschifffahrtsgesellschaftskapitänsmützenfabrikationsprüfbericht';

async function expectSound(page) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  await expect(page.getByText(/could not be loaded|stopped working|nothing at this address/)).toHaveCount(0);
  await checkAccess(page);
  expect(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth), page.url()).toBe(0);
}

for (const [width, colorScheme] of [
  [1280, 'light'],
  [390, 'dark'],
]) {
  test(`every page passes axe and fits at ${width} px, ${colorScheme}`, async ({ host, world, company }) => {
    test.slow();
    const customer = await world.invite(company, { displayName: LONG, organisation: LONG });
    const report = await world.publish(company, [customer], {
      title: LONG,
      lot: LONG,
      validUntil: '2020-01-01',
    });
    const home = host.url();
    const spine = await host
      .getByRole('navigation')
      .getByRole('link')
      .evaluateAll((links) => links.map(({ href }) => href));
    const inner = [
      'documents/publish',
      `documents/${report.id}`,
      'customers/import',
      `customers/${customer.id}`,
    ];
    await host.setViewportSize({ width, height: 800 });
    await host.emulateMedia({ colorScheme });

    for (const address of [...spine, ...inner.map((path) => `${home}/${path}`)]) {
      await host.goto(address);
      await expect(host.getByRole('banner')).toBeVisible();
      await expectSound(host);
      for (const tab of await host
        .getByRole('group', { name: /^(Section|Show)$/ })
        .getByRole('button')
        .all()) {
        if ((await tab.getAttribute('aria-pressed')) === 'true') continue;
        await tab.click();
        await expect(tab).toHaveAttribute('aria-pressed', 'true');
        await expectSound(host);
      }
    }
  });
}

test('on a phone the spine folds into a menu', async ({ host }) => {
  await host.setViewportSize({ width: 390, height: 800 });
  await expect(host.getByRole('navigation')).toBeHidden();
  await button(host, 'Menu').click();
  await openPage(host, 'Customers');
  await expect(host.getByRole('navigation')).toBeHidden();
});

test('a page that cannot load says so, and recovers when the connection returns', async ({
  host,
  world,
  company,
}) => {
  await host.context().setOffline(true);
  await openPage(host, 'Customers');
  await expect(host.getByRole('alert')).toContainText('No connection');
  await checkAccess(host);
  await world.invite(company, { displayName: 'Invited Meanwhile' });
  await host.context().setOffline(false);
  await expect(link(host, 'Invited Meanwhile')).toBeVisible();
});
