/**
 * Replaces the native side of storage, files, the keychain, sharing, links, the network state and AppState.
 * Import it before the app's code; the services in src/store/services then run for real.
 * device.js lists what a test can set and inspect.
 */
import { AppState } from 'react-native';
import { device } from './device';

jest.mock('@react-native-async-storage/async-storage', () => require('./modules').asyncStorage);
jest.mock('@react-native-community/netinfo', () => require('./modules').netInfo);
jest.mock('expo-file-system', () => require('./fileSystem'));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), ...require('./modules').linking }));
jest.mock('expo-localization', () => require('./modules').localization);
jest.mock('expo-secure-store', () => require('./modules').secureStore);
jest.mock('expo-sharing', () => require('./modules').sharing);
jest.mock('react-native-blob-util', () => require('./modules').blobUtil);

Object.defineProperty(AppState, 'currentState', { get: () => device.appState });
AppState.addEventListener = (_, listener) => device.listen('appState', listener);

beforeEach(() => device.reset());
afterAll(() => device.reset());

export { device };
