import { say, wholeThread } from '../../server/test/support/chat.js';
import { button, checkAccess, expect, field, link, openPage, row, test } from '../support/console.mjs';

const threads = (page) => page.getByRole('list', { name: 'Conversations' }).getByRole('link');

test('messages arrive live, unanswered first, and a reply or a tick clears them', async ({
  host,
  world,
  company,
}) => {
  const [ada, ben] = [
    await world.addGuest(company, { displayName: 'Ada Buyer' }),
    await world.addGuest(company, { displayName: 'Ben Buyer' }),
  ];
  await say(world, ada.token, ada, '<b>Is lot 4 covered?</b>');
  await expect(host.getByRole('link', { name: /1 customer is waiting for a reply/ })).toBeVisible();
  await openPage(host, 'Inbox');
  await say(world, ben.token, ben, 'Thank you');
  await expect(threads(host)).toHaveText([/Ada Buyer.*1 new/, /Ben Buyer.*1 new/]);

  await threads(host).first().click();
  await expect(host.getByRole('log')).toContainText('<b>Is lot 4 covered?</b>');
  await expect(threads(host).first()).toContainText('Unanswered');
  await checkAccess(host);
  await field(host, 'Message to Ada Buyer').fill('It is.');
  await host.keyboard.press('Control+Enter');
  await expect(threads(host)).toHaveText([/Ben Buyer/, /Ada Buyer.*Your team: It is\./]);
  expect((await wholeThread(world, ada.token, ada)).at(-1)).toMatchObject({
    senderName: 'Hana Host',
    body: 'It is.',
  });

  await threads(host).first().click();
  await button(host, 'No reply needed').click();
  await expect(link(host.getByRole('navigation'), 'Inbox')).toBeVisible();
});

test('a reply whose answer is lost keeps its text, and sending again does not double it', async ({
  host,
  world,
  company,
  guard,
}) => {
  const guest = await world.addGuest(company);
  await host.goto(`/console/${company.id}/customers/${guest.id}`);
  await link(host, 'Messages').click();
  await button(host, 'Send').click();
  await expect(host.getByText('A message must not be blank.')).toBeVisible();

  guard.allow(/net::ERR_FAILED/);
  const loseAnswer = (route) => route.fetch().then(() => route.abort());
  await host.route(/\/messages$/, loseAnswer, { times: 1 });
  const text = field(host, 'Message to Test Buyer');
  await text.fill('Only once');
  await button(host, 'Send').click();
  await expect(host.getByText('The server cannot be reached')).toBeVisible();
  await expect(text).toHaveValue('Only once');
  await button(host, 'Send').click();
  await expect(text).toHaveValue('');
  expect(await wholeThread(world, guest.token, guest)).toHaveLength(1);
});

test('a host sees a deletion request, confirms it, and the customer is erased', async ({
  host,
  world,
  company,
}) => {
  const guest = await world.addGuest(company, { displayName: 'Lea Leaver' });
  await world.call('POST', '/account/delete-request', guest);
  await host.getByRole('link', { name: /1 person asked to be deleted/ }).click();
  await expect(row(host, 'Lea Leaver')).toContainText(guest.email);
  await checkAccess(host);
  await button(host, 'Confirm deleting Lea Leaver').click();
  await button(host, 'Confirm deletion').click();
  await expect(host.getByText('No deletion requests')).toBeVisible();
});

test('a host turns their own e-mails off', async ({ host, world, company }) => {
  await openPage(host, 'Company');
  await host.getByRole('switch', { name: /Tell me what needs attention/, checked: true }).click();
  await expect(host.getByRole('switch')).not.toBeChecked();
  expect(await world.asHost(company, 'GET', `/companies/${company.id}/mail-preference`)).toEqual({
    enabled: false,
  });
});
