import { preventAutoHideAsync } from 'expo-splash-screen';
import { Provider } from 'react-redux';
import { Root } from './screens/navigation/Root';
import { createStore } from './store/createStore';
import { createServices } from './store/services';

void preventAutoHideAsync();

/** @type {import('./store/createStore').Store | undefined} */
let store;

export function App() {
  // Made on the first render, since a background push loads this file without showing the app. Kept
  // outside React, since Android can mount the app again in a process that is still running.
  store ??= createStore(createServices());
  return (
    <Provider store={store}>
      <Root />
    </Provider>
  );
}
