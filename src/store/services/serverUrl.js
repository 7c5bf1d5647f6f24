/**
 * The server's address, fixed when the app is built. A release build refuses to send sessions over plain HTTP.
 *
 * @param {string | undefined} [address]
 */
export function serverUrl(address = process.env.EXPO_PUBLIC_API_URL, isRelease = !__DEV__) {
  if (!address) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the server, then build again.');
  if (!(isRelease ? /^https:\/\//i : /^https?:\/\//i).test(address)) {
    throw new Error('EXPO_PUBLIC_API_URL must start with https://. Only development builds accept http://.');
  }
  return address.replace(/\/+$/, '');
}
