/** The server serves the web app itself. Only a development bundler runs on another address. */
export const serverUrl = () => (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin;
