import { say } from '../../server/test/support/chat.js';
import {
  button,
  checkAccess,
  expect,
  field,
  heading,
  link,
  pdfNamed,
  row,
  test,
  textFile,
} from '../support/console.mjs';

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

async function typeInto(target, text) {
  await tabTo(target);
  await target.page().keyboard.type(text);
}

async function chooseFile(target, file) {
  const [chooser] = await Promise.all([target.page().waitForEvent('filechooser'), activate(target)]);
  await chooser.setFiles(file);
}

async function goTo(page, name) {
  await activate(page.getByRole('navigation').getByRole('link', { name }));
  await expect(heading(page, name)).toBeVisible();
}

/** When the focused control vanishes, the keyboard should carry on from the page and not from nowhere. */
const expectFocusInPage = (page) => expect(page.locator('main:focus-within')).toHaveCount(1);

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
  await chooseFile(button(host, 'Drop PDFs here, or choose them'), await pdfNamed('typed.pdf'));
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

test('importing a list and planning a visit need only the keyboard', async ({ host }) => {
  const { keyboard } = host;
  await goTo(host, 'Customers');
  await activate(link(host, 'Import a list'));
  await chooseFile(
    button(host, 'Drop a customer list here, or choose one'),
    textFile('list.csv', 'email,name,organisation\nlisted@example.com,Kay Board,Typists Ltd\n'),
  );
  await expect(row(host, 'Kay Board')).toBeVisible();
  await expectFocusInPage(host);
  await activate(button(host, 'Invite 1 customer'));
  await expect(host.getByText('1 customer invited')).toBeVisible();
  await expectFocusInPage(host);

  await goTo(host, 'Visits');
  await activate(link(host, 'Plan a visit'));
  await activate(button(host, 'Add a site'));
  await typeInto(field(host, 'Site name'), 'Carton plant');
  await typeInto(field(host, 'Coordinates'), '52.52, 13.405\n');
  await expect(field(host, 'Site')).toHaveValue('Carton plant');
  await expectFocusInPage(host);
  // Day and month are the same, so the browser's order of them does not matter.
  await typeInto(field(host, 'Date'), '03032099');
  await typeInto(host.getByRole('combobox', { name: 'Guests' }), 'kay');
  await expect(host.getByRole('listbox').getByRole('option')).toHaveText([/Kay Board/]);
  await keyboard.press('ArrowDown');
  await keyboard.press('Enter');
  await activate(button(host, 'Add a stop'));
  await activate(button(host, 'Remove stop 1'));
  await expectFocusInPage(host);
  await activate(button(host, 'Plan visit'));
  await expect(heading(host, 'Carton plant')).toBeVisible();
  await expect(row(host, 'Kay Board')).toBeVisible();
});

test('the Inbox, Requests and Company need only the keyboard', async ({ host, world, company }) => {
  const guest = await world.addGuest(company, { displayName: 'Kay Board' });
  await say(world, guest.token, guest, 'Is lot 4 covered?');
  await world.call('POST', `/companies/${company.id}/requests`, {
    token: guest.token,
    body: { type: 'test_result', title: 'Recipes' },
  });

  await goTo(host, 'Inbox');
  await activate(host.getByRole('link', { name: /Kay Board/ }));
  await activate(button(host, 'No reply needed'));
  await expect(button(host, 'No reply needed')).toHaveCount(0);
  await typeInto(field(host, 'Message to Kay Board'), 'It is.');
  await activate(button(host, 'Send'));
  await expect(field(host, 'Message to Kay Board')).toHaveValue('');
  await expect(field(host, 'Message to Kay Board')).toBeFocused();

  await goTo(host, 'Requests');
  await activate(button(host, 'Decline'));
  await typeInto(field(host, 'Reason'), 'A trade secret.');
  await activate(button(host, 'Decline request'));
  await expect(host.getByText('No request is waiting')).toBeVisible();

  await goTo(host, 'Company');
  await typeInto(field(host, 'Company name'), 'Typed Mills');
  await activate(button(host, 'Save'));
  await expect(host.getByRole('banner')).toContainText('Typed Mills');
  await activate(button(host, 'Audit log'));
  await expect(row(host, 'Company updated')).toBeVisible();
  await typeInto(field(host, 'Show'), 'Inbox');
  await expect(row(host, 'Company updated')).toHaveCount(0);
  await expect(row(host, 'Conversation marked as needing no reply')).toBeVisible();
});
