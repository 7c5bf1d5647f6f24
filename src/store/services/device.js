import { createBeacon } from './beacon';
import { createCalendar } from './calendar';
import { createErrorReports } from './errorReports';
import { createKeepAwake } from './keepAwake';
import { createLocation } from './location';
import { createLockScreen } from './lockScreen';
import { createMaps } from './maps';
import { createPush } from './push';

/**
 * Creating these touches no sensor, permission or push token. The web gets the same types.
 *
 * @returns {import('./device.types').DeviceServices}
 */
export const createDeviceServices = () => ({
  location: createLocation(),
  beacon: createBeacon(),
  lockScreen: createLockScreen(),
  push: createPush(),
  errorReports: createErrorReports(),
  calendar: createCalendar(),
  maps: createMaps(),
  keepAwake: createKeepAwake(),
});
