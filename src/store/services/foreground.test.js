import { device } from '../../../test/device';
import { createForeground } from './foreground';

test('a system dialog on iOS is not leaving the app', () => {
  const listener = jest.fn();
  const stop = createForeground().watch(listener);
  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(device.setAppState);
  stop();
  device.setAppState('background');
  expect(listener.mock.calls).toEqual([[false], [true]]);
  expect(createForeground().isActive()).toBe(false);
});
