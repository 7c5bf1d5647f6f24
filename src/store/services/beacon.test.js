import { phone } from '../../../test/native';
import { Platform } from 'react-native';
import { createBeacon } from './beacon';

const GATE = '5C0FFEE0-0000-4000-8000-000000000001';
const OTHER_GATE = '5c0ffee0-0000-4000-8000-000000000002';
const onAndroid = Platform.OS === 'android' ? describe : () => {};
const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

let beacon;
beforeEach(() => {
  jest.useFakeTimers();
  beacon = createBeacon();
});

async function scanning(uuid = GATE) {
  const [readings, problems] = [[], []];
  await beacon.requestPermission();
  const stop = beacon.scan(
    uuid,
    ({ rssi }) => readings.push(rssi),
    (problem) => problems.push(problem),
  );
  await settle();
  return { readings, problems, stop };
}

test('a beacon is heard again as the guest walks closer, until the scan stops', async () => {
  const { readings, stop } = await scanning();
  for (const rssi of [-95, 127, -70]) phone.advertise(GATE, rssi);
  phone.advertise(OTHER_GATE, -40);
  expect(readings).toEqual([-95, 127, -70]);
  stop();
  await settle();
  expect(phone.isScanning).toBe(false);
});

test('two passes each hear only their own gate', async () => {
  const [first, second] = [await scanning(GATE), await scanning(OTHER_GATE)];
  phone.advertise(GATE, -60);
  first.stop();
  await settle();
  phone.advertise(OTHER_GATE, -50);
  expect([first.readings, second.readings]).toEqual([[-60], [-50]]);
});

test('the scan waits for Bluetooth to be switched on', async () => {
  phone.bluetooth = 'off';
  const { problems } = await scanning();
  expect(problems).toEqual(['off']);
  expect(phone.calls).not.toContain('start scan');
  phone.switchBluetooth('on');
  await settle();
  expect(phone.isScanning).toBe(true);
});

test('a denial is reported', async () => {
  phone.answers.bluetooth = 'denied';
  expect(await beacon.requestPermission()).toBe('denied');
  expect((await scanning()).problems).toEqual(['denied']);
  expect(phone.prompts).toEqual(['bluetooth']);
});

test('a scan that fails is reported and tried again', async () => {
  const { problems } = await scanning();
  phone.scan.listener({ errorCode: 600 }, null);
  await settle();
  expect([problems, phone.isScanning]).toEqual([['unavailable'], false]);
  await settle(10_000);
  expect(phone.isScanning).toBe(true);
});

onAndroid('Android', () => {
  test('a sixth start within 30 seconds waits its turn', async () => {
    for (let start = 0; start < 5; start++) (await scanning()).stop();
    const { problems } = await scanning();
    expect(phone.isScanning).toBe(false);
    await settle(31_000);
    expect([problems, phone.isScanning]).toEqual([[], true]);
  });

  test('a waiting scan that is stopped never starts', async () => {
    for (let start = 0; start < 6; start++) (await scanning()).stop();
    await settle(60_000);
    expect(phone.scanStarts).toHaveLength(5);
  });

  test.each([
    [31, 'granted'],
    [30, 'denied'],
  ])('with location denied, scanning on API level %i is %s', async (level, answer) => {
    phone.osVersion = level;
    phone.permissions.location = 'denied';
    expect(await beacon.requestPermission()).toBe(answer);
  });
});
