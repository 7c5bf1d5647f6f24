import { EventEmitter } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const freshState = () => ({
  /** AsyncStorage's rows. */
  rows: new Map(),
  /** The keys read, and the keys written or removed, in order. */
  reads: [],
  writes: [],
  keychain: new Map(),
  /** The files handed to the share sheet, as { name, mimeType, bytes }. */
  shared: [],
  /** Which of 'read', 'write', 'remove', 'copy' and 'delete' throw. */
  failing: new Set(),
  languages: ['en'],
  connected: true,
  appState: 'active',
  launchUrl: null,
  events: new EventEmitter(),
});

let root;

export const device = {
  reset() {
    if (root) rmSync(root, { recursive: true, force: true });
    root = undefined;
    Object.assign(device, freshState());
  },

  /** The app's container. The space in its name is there to be mishandled. */
  get root() {
    return (root ??= mkdtempSync(join(tmpdir(), 'app container-')));
  },
  /** Every file in the container, saved or temporary. */
  get files() {
    return readdirSync(device.root, { recursive: true }).filter((path) =>
      statSync(join(root, path)).isFile(),
    );
  },
  get savedFiles() {
    return device.files.filter((path) => path.startsWith('document'));
  },
  /** All rows as one text, to search for traces. */
  get storedText() {
    return JSON.stringify([...device.rows]);
  },
  bytesAt: (uri) => readFileSync(pathAt(uri)),

  setConnected(connected) {
    device.connected = connected;
    device.events.emit('network', { isConnected: connected });
  },
  /** @param {'active' | 'inactive' | 'background'} appState */
  setAppState(appState) {
    device.appState = appState;
    device.events.emit('appState', appState);
  },
  openUrl: (url) => device.events.emit('url', { url }),

  // For the fakes.
  listen(event, listener) {
    const { events } = device;
    events.on(event, listener);
    return { remove: () => events.off(event, listener) };
  },
  check(operation) {
    if (device.failing.has(operation)) throw new Error(`The device could not ${operation}`);
  },
};

export const pathAt = (uri) => decodeURIComponent(uri.slice('file://'.length));

device.reset();
