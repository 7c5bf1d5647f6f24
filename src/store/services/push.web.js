/** The web build has no push: its guests hear by e-mail and over the open socket. */
export function registerBackgroundPush() {}

const neverFires = () => () => {};

/** @returns {import('./device.types').PushService} */
export const createPush = () => ({
  permission: async () => 'unavailable',
  requestPermission: async () => 'unavailable',
  getToken: async () => null,
  deleteToken: async () => {},
  onTokenRefresh: neverFires,
  onTap: neverFires,
  onMessage: neverFires,
});
