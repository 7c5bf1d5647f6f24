/**
 * For tests of whole screens on a phone. Import it after `./index` and before the app's code.
 *
 *   const app = await launchApp(world);
 *   await app.signIn(guest);
 *   showApp(app);
 *   fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
 */
import 'react-native-gesture-handler/jestSetup';
import { configure, render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { Root } from '../../src/screens/navigation/Root';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));
// Jest lays nothing out, so the list is told that it is a phone's size and that each row is 100 points high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});

configure({ asyncUtilTimeout: 45_000 });

// The store answers to a real server, so its updates arrive when they arrive, outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Draws the app over the store of a `launchApp`. */
export const showApp = (app) =>
  render(
    <Provider store={app.store}>
      <Root />
    </Provider>,
  );
