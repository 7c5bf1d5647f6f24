import { launchApp, phone, until, world } from '../../../test/support';
import { showApp } from '../../../test/support/screens';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectPushPermission } from '../../store/push/slice';

test('a tapped notification opens the thread; the guest answers, and is then offered notifications', async () => {
  const company = await world.createCompany();
  const guest = await world.addGuest(company);
  const path = `/threads/${guest.id}/messages`;
  await world.asHost(company, 'POST', path, { body: 'Which lot?', clientId: 'first' });
  const app = await launchApp(world);
  await app.signIn(guest);
  showApp(app);

  await act(() => phone.tapPush({ kind: 'messages', companyId: company.id }));
  expect(await screen.findByText('Which lot?')).toBeOnTheScreen();
  await until(async () => (await world.call('GET', '/companies', guest)).items[0].unreadMessages === 0);

  fireEvent.changeText(screen.getByLabelText('Message to Test Supplier'), 'Lot 4');
  const send = screen.getByRole('button', { name: 'Send' });
  fireEvent.press(send);
  fireEvent.press(send);
  expect(await screen.findByLabelText(/^You, Lot 4, .*, Sent$/)).toBeOnTheScreen();
  expect(app.store.getState().messages[company.id].outbox).toEqual([]);
  expect((await world.asHost(company, 'GET', path)).items.map(({ body }) => body)).toEqual([
    'Which lot?',
    'Lot 4',
  ]);

  expect(phone.prompts).toEqual([]);
  fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));
  await until(() => app.select(selectPushPermission) === 'granted');
});
