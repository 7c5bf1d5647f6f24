import {
  button,
  expect,
  checkAccess,
  field,
  heading,
  link,
  openPage,
  pdfNamed,
  row,
  test,
} from '../support/console.mjs';

const LONG = 'Donaudampfschifffahrtsgesellschaftskapitänsmützenfabrikationsprüfbericht';

async function expectSound(page) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  await expect(page.getByText(/could not be loaded|stopped working|nothing at this address/)).toHaveCount(0);
  await checkAccess(page);
  expect(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth), page.url()).toBe(0);
}

/** Presses Tab until the focus arrives, which proves that the keyboard can get there. */
async function tabTo(target) {
  await target.waitFor();
  for (let presses = 0; presses < 80; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await target.page().keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

async function activate(target) {
  await tabTo(target);
  await target.page().keyboard.press('Enter');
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

test('inviting, publishing and revoking need only the keyboard', async ({ host }) => {
  const { keyboard } = host;
  const spine = host.getByRole('navigation');
  await activate(link(spine, 'Customers'));
  await activate(button(host, 'Invite customer'));
  await expect(field(host, 'E-mail')).toBeFocused();
  for (const text of ['keys@example.com', 'Kay Board', 'Typists Ltd']) {
    await keyboard.type(text);
    await keyboard.press('Tab');
  }
  await activate(button(host, 'Send invitation'));
  await expect(button(host, 'Invite customer')).toBeFocused();

  await activate(link(spine, 'Documents'));
  await activate(link(host, 'Publish PDFs'));
  const [chooser] = await Promise.all([
    host.waitForEvent('filechooser'),
    activate(button(host, 'Drop PDFs here, or choose them')),
  ]);
  await chooser.setFiles(await pdfNamed('typed.pdf'));
  await tabTo(field(host, 'Type'));
  await keyboard.type('Test');
  await keyboard.press('Tab');
  await keyboard.type('kay');
  await expect(host.getByRole('listbox').getByRole('option')).toHaveCount(1);
  await checkAccess(host);
  await keyboard.press('ArrowDown');
  await keyboard.press('Enter');
  await activate(button(host, 'Review 1 document'));
  await expect(host.getByText('keys@example.com')).toBeVisible();
  await activate(button(host, 'Publish 1 document'));
  await expect(heading(host, 'Documents')).toBeVisible();
  await activate(link(host, 'typed'));
  await expect(row(host, 'Kay Board')).toBeVisible();

  await activate(link(spine, 'Customers'));
  await activate(button(host, 'Actions for Kay Board'));
  await expect(host.getByRole('menuitem', { name: 'Edit' })).toBeFocused();
  await keyboard.press('ArrowUp');
  await keyboard.press('Enter');
  await expect(button(host, 'Cancel')).toBeFocused();
  await keyboard.press('Escape');
  await expect(button(host, 'Actions for Kay Board')).toBeFocused();
});
