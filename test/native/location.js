import { phone } from './phone';

export const expoLocation = {
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: () => phone.ask('location'),
  async getForegroundPermissionsAsync() {
    phone.calls.push('check location');
    return phone.status('location');
  },
  hasServicesEnabledAsync: async () => phone.locationServices,
  async watchPositionAsync(_options, listener) {
    phone.calls.push('watch position');
    if (!phone.isGranted('location')) throw new Error('Not authorized to use location services');
    return { remove: phone.listen('position', listener) };
  },
};
