import { device } from '../../../test/device';
import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './network';

test('only changes are reported, and an unknown state is none', () => {
  const listener = jest.fn();
  const stop = createNetwork().watch(listener);
  [true, null, false, false, true].forEach(device.setConnected);
  stop();
  device.setConnected(false);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('no outside address is polled', () => {
  createNetwork();
  expect(NetInfo.configuration.reachabilityShouldRun()).toBe(false);
});
