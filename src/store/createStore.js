import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { storageChecked } from './connection/slice';
import { features as typedFeatures } from './features';
import { createPersistence } from './persistence/persistence';
import { createRootReducer } from './rootReducer';
import { startApp } from './session/start';
import { createTasks } from './tasks';

/** @import { Services } from './services' */
/** @import { Extra, Registry, StartListening } from './types' */

/**
 * Builds the store and starts it: restores what the device holds, then keeps it in step with the server.
 *
 * @param {Services} services
 */
export function createStore(services) {
  const features = /** @type {Registry} */ (/** @type {unknown} */ (typedFeatures));
  /** @param {unknown} error */
  const report = (error) => services.errorReports.report(error);

  const persistence = createPersistence({
    storage: services.storage,
    features,
    getState: () => store.getState(),
    onWrite(error) {
      const failing = error !== undefined;
      if (failing === store.getState().connection.storageFailing) return;
      if (failing) report(error);
      store.dispatch(storageChecked({ failing }));
    },
  });
  /** @type {Extra} */
  const extra = { ...services, features, persistence, tasks: createTasks(report) };

  const listeners = createListenerMiddleware({ extra, onError: report });
  for (const feature of Object.values(features)) {
    feature.listen?.(/** @type {StartListening} */ (listeners.startListening));
  }

  const store = configureStore({
    reducer: createRootReducer(features),
    middleware: (defaults) =>
      // The development checks walk the whole state on every action, which 10,000 documents cannot afford.
      defaults({ thunk: { extraArgument: extra }, immutableCheck: false, serializableCheck: false }).prepend(
        listeners.middleware,
      ),
    devTools: __DEV__,
  });

  const stops = [store.subscribe(persistence.flushSoon), listeners.clearListeners];
  const ready = store.dispatch(startApp()).then(() => {
    for (const feature of Object.values(features)) {
      if (feature.watch) stops.push(store.dispatch(feature.watch()));
    }
  });

  return {
    ...store,
    /** Settles once the stored state is loaded. It does not wait for the network. */
    ready,
    /** Ends every watcher and write, as closing the app does. */
    async stop() {
      await ready;
      for (const stop of stops) stop();
      await persistence.close();
    },
  };
}

/** @typedef {ReturnType<typeof createStore>} Store */
