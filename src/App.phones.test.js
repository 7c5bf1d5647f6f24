import { device, launchApp, world } from '../test/support';
import { showApp } from '../test/support/screens';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { App } from './App';
import * as badges from './screens/documents/DocumentBadges';
import { TABS } from './screens/navigation/features';
import * as slots from './screens/shared/slots';
import { markDocumentRead } from './store/documents/sync';
import { navigationRequested } from './store/navigation/slice';

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

async function signedInWith(...titles) {
  const company = await world.createCompany({ name: 'Sample Mills' });
  const guest = await world.addGuest(company);
  const documents = [];
  for (const title of titles) documents.push(await world.publish(company, [guest], { title }));
  const app = await launchApp(world);
  await app.signIn(guest);
  return { app, company, guest, documents };
}

test("the app starts on sign-in, in the phone's language", async () => {
  process.env.EXPO_PUBLIC_API_URL = world.url;
  device.languages = ['de'];
  render(<App />);
  expect(await screen.findByRole('button', { name: 'Anmeldelink senden' })).toBeOnTheScreen();
  await screen.UNSAFE_getByType(Provider).props.store.stop();
});

test('a guest opens a PDF from a local file, and every tab draws', async () => {
  const { app, documents } = await signedInWith('Lab report');
  showApp(app);

  await press('button', /Lab report/);
  const pdf = await screen.findByLabelText('Lab report');
  expect(pdf.props.trustAllCerts).toBe(false);
  expect(Buffer.compare(device.bytesAt(pdf.props.source.uri), documents[0].file)).toBe(0);
  fireEvent(pdf, 'pageChanged', 2, 7);
  expect(screen.getByText('Page 2 of 7')).toBeOnTheScreen();
  await press('button', 'Zoom in');
  expect(screen.getByLabelText('Lab report').props.scale).toBe(1.25);

  await press('button', 'Back');
  await waitFor(() =>
    expect(screen.getAllByRole('tab', { name: /^(Documents|Visits|Messages|Settings)/ })).toHaveLength(
      TABS.length,
    ),
  );
  for (const { name } of TABS) {
    await press('tab', new RegExp(`^${name}`));
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('marking one document read draws one row again', async () => {
  const { app, documents } = await signedInWith('First', 'Second', 'Third');
  // Every row draws its badges whenever it is drawn.
  const drawn = jest.spyOn(badges, 'DocumentBadges');
  showApp(app);
  await waitFor(() => expect(screen.getAllByLabelText('Unread')).toHaveLength(3));

  drawn.mockClear();
  await app.dispatch(markDocumentRead(documents[1]));
  await waitFor(() => expect(screen.getAllByLabelText('Unread')).toHaveLength(2));
  expect([...new Set(drawn.mock.calls.map(([{ document }]) => document.title))]).toEqual(['Second']);
  drawn.mockRestore();
});

test('a notification from another company leads to its document, and nothing of the first stays drawn', async () => {
  const { app, guest } = await signedInWith('Mill report');
  showApp(app);
  await screen.findByText('Mill report');
  const other = await world.createCompany({ name: 'Other Plastics' });
  const { id } = await world.publish(other, [await world.invite(other, { email: guest.email })], {
    title: 'Resin test',
  });

  app.dispatch(navigationRequested({ companyId: other.id, screen: 'Document', params: { documentId: id } }));

  expect(await screen.findByRole('heading', { name: 'Resin test' })).toBeOnTheScreen();
  expect(screen.queryByText(/Mill report|Sample Mills/, { includeHiddenElements: true })).toBeNull();
});

test('a screen that fails is reported, and offers a way back', async () => {
  const { app } = await signedInWith('Lab report');
  showApp(app);
  await screen.findByText('Lab report');
  const failure = new Error('Cannot draw');
  const { useSlot } = slots;
  const broken = jest.spyOn(slots, 'useSlot').mockImplementation((name) => {
    if (name === 'settings') throw failure;
    return useSlot(name);
  });
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});

  await press('tab', 'Settings');
  await press('button', 'Back to the start');

  expect(await screen.findByText('Lab report')).toBeOnTheScreen();
  expect(app.errors.splice(0)).toEqual([failure]);
  broken.mockRestore();
  logged.mockRestore();
});
