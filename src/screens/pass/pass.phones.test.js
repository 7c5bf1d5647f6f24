import { device, phone, until } from '../../../test/support';
import { showApp } from '../../../test/support/screens';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchWithVisit, northOfSite } from '../../../test/support/visits';
import { navigationRequested } from '../../store/navigation/slice';

const PROMPTS = ['location', 'bluetooth', ...(Platform.OS === 'android' ? ['notifications'] : [])];

const see = (text) => screen.findAllByText(text);
const press = async (label) => fireEvent.press(await screen.findByText(label));

/** The whole app, on the Visit detail screen. */
async function openVisit(fields) {
  const scene = await launchWithVisit(fields);
  const { app, company, visit } = scene;
  app.dispatch(
    navigationRequested({ companyId: company.id, screen: 'Visit', params: { visitId: visit().id } }),
  );
  showApp(app);
  await see('Itinerary');
  return scene;
}

test('acceptance check 6: a visit set for tomorrow shows no pass button', async () => {
  await openVisit({ inDays: 1 });
  await see('You can switch on your pass on the day of the visit.');
  expect(screen.queryByText('Turn on visitor pass')).toBeNull();
});

test('acceptance check 7: permissions are asked for only once the pass is armed', async () => {
  const { asHostsSee } = await openVisit();
  await see('Turn on visitor pass');
  expect([phone.calls, phone.prompts]).toEqual([[], []]);

  const statesAtPrompts = [];
  phone.duringPrompt = async () => statesAtPrompts.push((await asHostsSee()).passState);
  await press('Turn on visitor pass');
  await see('Keep the app open as you arrive');
  expect(phone.prompts).toEqual(PROMPTS);
  expect(statesAtPrompts).toEqual(PROMPTS.map(() => 'armed'));
  expect(screen.getByText((await asHostsSee()).passCode)).toBeTruthy();
  expect(screen.queryByText("I've arrived")).toBeNull();
});

test('acceptance check 8: 100 m from the site, the lock screen shows the name, the company and the code', async () => {
  const { asHostsSee } = await openVisit();
  await press('Turn on visitor pass');
  await until(() => phone.isLocating && phone.isScanning);
  await phone.moveTo(northOfSite(2000));
  await see(/about 2 km from the site/);
  expect(phone.lockScreen).toEqual([]);

  await phone.moveTo(northOfSite(100));
  await see('Your pass is on the lock screen');
  await see(/The host team has been told/);
  const { passState, passCode: code, arrivalMethod } = await asHostsSee();
  expect([passState, arrivalMethod]).toEqual(['arrived', 'geofence']);
  expect(phone.lockScreen).toMatchObject([
    { guestName: 'Test Buyer', organisation: 'Test Retail', companyName: 'Test Supplier', code },
  ]);
  await until(() => !phone.isLocating && !phone.isScanning);
});

test("acceptance check 9: with location and Bluetooth denied, I've arrived shows the pass and records no method", async () => {
  Object.assign(phone.answers, { location: 'denied', bluetooth: 'denied' });
  const { asHostsSee } = await openVisit();
  await press('Turn on visitor pass');
  await see('Show pass at the gate');
  await press("I've arrived");
  await see(/The host team has been told/);
  const { passState, passCode: code, arrivalMethod } = await asHostsSee();
  expect([passState, arrivalMethod]).toEqual(['arrived', null]);
  expect(phone.lockScreen).toMatchObject([{ code }]);
});

test('where the lock screen is disabled, the pass says why and keeps the screen on', async () => {
  Object.assign(phone.answers, { location: 'denied', notifications: 'denied' });
  phone.liveActivities = false;
  await openVisit();
  await press('Turn on visitor pass');
  await press("I've arrived");
  await see('Show this screen at the gate');
  await see(Platform.OS === 'ios' ? /Live Activities are off/ : /notifications are off/);
  expect([phone.lockScreen, phone.wakeLocks.size]).toEqual([[], 1]);

  device.setAppState('background');
  phone.liveActivities = true;
  phone.permissions.notifications = 'granted';
  device.setAppState('active');
  await see('Your pass is on the lock screen');
});

test('arming offline asks for no permission and offers a retry', async () => {
  const { app } = await openVisit();
  app.goOffline();
  await press('Turn on visitor pass');
  await see('Fetching the pass code needs a connection.');
  expect(phone.calls).toEqual([]);
  app.goOnline();
  await press('Try again');
  await see('Keep the app open as you arrive');
});
