import { device } from '../device';
import '../native';
import { companyChosen } from '../../src/store/companies/slice';
import { createStore } from '../../src/store/createStore';
import { loadAllDocuments } from '../../src/store/documents/load';
import { selectDocuments, selectViewer } from '../../src/store/documents/selectors';
import { openViewer } from '../../src/store/documents/viewer';
import { createServices } from '../../src/store/services';
import { signInWithCode } from '../../src/store/session/signIn';
import { beginSession } from '../../src/store/session/start';
import { syncAll } from '../../src/store/sync/thunks';
import { createNetwork } from './network';
import { until } from './until';

const running = new Set();
let viewers = 0;

/** Cuts a store off from the device, as the end of its process would. */
function kill({ storage, files, sessionToken }) {
  for (const service of [storage, files, sessionToken]) {
    for (const name of Object.keys(service)) service[name] = () => new Promise(() => {});
  }
}

/**
 * The real store and services on the pretend device, reaching `server.url` through a network that the test
 * can break. It stops when the test ends, and fails the test if it reported an error that is still in
 * `app.errors`. With `live: false` there is no socket, so nothing syncs unless the test causes it.
 * With no server, every request fails.
 */
export async function launchApp(server, { live = true } = {}) {
  const network = await createNetwork(server?.url);
  network.blockSockets = !live;
  process.env.EXPO_PUBLIC_API_URL = network.url;

  function start() {
    app.services = createServices();
    app.services.errorReports = { ...app.services.errorReports, report: (error) => app.errors.push(error) };
    app.store = createStore(app.services);
    return app.store.ready;
  }

  const flush = () => app.dispatch((_, __, { persistence }) => persistence.flush());

  const app = {
    network,
    errors: [],
    dispatch: (action) => app.store.dispatch(action),
    select: (selector, ...args) => selector(app.store.getState(), ...args),
    /** Waits for a selector to return something truthy. */
    until: (selector, ...args) => until(() => app.select(selector, ...args)),
    /** Resolves once everything is fetched and stored. */
    sync: () => app.dispatch(syncAll()).then(flush),
    flush,

    /** Signs in with a fresh mail, or with the session that `world.addGuest` made, and syncs. */
    async signIn({ email, token, user }) {
      if (token) {
        await app.services.sessionToken.write(token);
        await app.dispatch(beginSession({ token, user }));
      } else {
        const { code } = await server.requestSignIn(email);
        expect(await app.dispatch(signInWithCode({ email, code }))).toMatchObject({ ok: true });
      }
      await app.sync();
    },

    async open(company) {
      app.dispatch(companyChosen(company.id));
      await app.sync();
    },

    async documents(company) {
      await app.dispatch(loadAllDocuments(company.id));
      return app.select(selectDocuments, company.id);
    },

    /** Opens a document, and resolves to a function that gives the viewer's state. */
    async view({ companyId, id: documentId }, earlier) {
      const viewerId = `viewer-${++viewers}`;
      await app.dispatch(openViewer({ companyId, documentId, viewerId, earlier }));
      return () => app.select(selectViewer, companyId, viewerId);
    },

    /** Airplane mode. */
    goOffline() {
      network.cut();
      device.setConnected(false);
    },
    goOnline() {
      network.restore();
      device.setConnected(true);
    },

    /** Kills the app with no chance to write, and starts it again on the same device. */
    async restart() {
      await halt();
      await start();
    },

    async stop() {
      running.delete(app);
      await halt();
      await network.close();
      expect(app.errors).toEqual([]);
    },
  };

  async function halt() {
    const { services, store } = app;
    kill(services);
    services.api.call = () => new Promise(() => {});
    services.socket.connect = () => {};
    // Stopping waits for writes, which now never finish. The one already handed to the device still lands.
    void store.stop();
    await createServices()
      .storage.keys()
      .catch(() => {});
  }

  running.add(app);
  await start();
  return app;
}

afterEach(() => Promise.all([...running].map((app) => app.stop())));
