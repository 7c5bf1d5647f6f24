import { Linking, Platform } from 'react-native';

/** @returns {import('./device.types').MapsService} */
export const createMaps = () => ({
  async open({ name, latitude, longitude }) {
    // Fixed notation, because a map app cannot read 1e-7.
    const [lat, lng] = [latitude.toFixed(6), longitude.toFixed(6)];
    // Android ends the label at the first bracket.
    const label = encodeURIComponent(name.replace(/[()]/g, ''));
    const webMap = `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=16/${lat}/${lng}`;
    const mapApp = Platform.select({
      ios: `https://maps.apple.com/?ll=${lat},${lng}&q=${label}`,
      android: `geo:${lat},${lng}?q=${lat},${lng}(${label})`,
    });
    // Not every phone has a map app.
    await (mapApp ? Linking.openURL(mapApp).catch(() => Linking.openURL(webMap)) : Linking.openURL(webMap));
  },
});
