import { phone } from '../../../test/native';
import { AppState, Linking, Platform } from 'react-native';
import { createDeviceServices } from './device';
import { registerBackgroundPush } from './push';

const EVENT = { id: 'v1', title: 'Visit', location: 'Gate 2', notes: '' };

test('starting the app touches no sensor, permission or push token', () => {
  registerBackgroundPush();
  const { push } = createDeviceServices();
  push.onTap(() => {});
  push.onMessage(() => {});
  push.onTokenRefresh(() => {});
  expect(phone.calls).toEqual([]);
});

test('a visit goes to the calendar dialog with no permission asked', async () => {
  const when = {
    startsAtMs: Date.UTC(2030, 0, 7, 1),
    endsAtMs: Date.UTC(2030, 0, 7, 8),
    timeZone: 'Asia/Shanghai',
  };
  expect(await createDeviceServices().calendar.add({ ...EVENT, when })).toBe('opened');
  expect(phone.prompts).toEqual([]);
  expect(phone.calendarEvents).toMatchObject([
    { startDate: new Date(when.startsAtMs), timeZone: when.timeZone },
  ]);
});

test('an all-day visit keeps its date', async () => {
  await createDeviceServices().calendar.add({ ...EVENT, when: { date: '2030-01-07' } });
  const [{ allDay, startDate }] = phone.calendarEvents;
  expect([allDay, startDate.getDate()]).toEqual([true, 7]);
});

test('only iOS 16 needs the calendar permission', async () => {
  phone.osVersion = Platform.select({ ios: '16.7', android: 26 });
  phone.answers.calendar = 'denied';
  const outcome = await createDeviceServices().calendar.add({ ...EVENT, when: { date: '2030-01-07' } });
  expect(outcome).toBe(Platform.select({ ios: 'denied', android: 'opened' }));
});

test("a site's name stays text in the map link, and a phone with no map app gets a web map", async () => {
  Linking.openURL.mockClear().mockRejectedValueOnce(new Error('No app')).mockResolvedValueOnce(true);
  await createDeviceServices().maps.open({ name: 'A&B (north) #2', latitude: 1e-7, longitude: -3.5 });
  expect(Linking.openURL.mock.calls.flat()).toEqual([
    Platform.select({
      ios: 'https://maps.apple.com/?ll=0.000000,-3.500000&q=A%26B%20north%20%232',
      android: 'geo:0.000000,-3.500000?q=0.000000,-3.500000(A%26B%20north%20%232)',
    }),
    'https://www.openstreetmap.org/?mlat=0.000000&mlon=-3.500000#map=16/0.000000/-3.500000',
  ]);
});

test('the screen stays on until the last hold stops', () => {
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  const { keepAwake } = createDeviceServices();
  const [first, second] = [keepAwake.hold(), keepAwake.hold()];
  first();
  expect(phone.wakeLocks.size).toBe(1);
  second();
  expect(phone.wakeLocks.size).toBe(0);
});
