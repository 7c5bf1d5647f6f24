import { useSyncExternalStore } from 'react';

const releases = new EventTarget();
let isReleaseReady = false;

/** The service worker starts the app with no network, and fetches each new release behind the running one. */
async function keepOffline() {
  const { serviceWorker } = navigator;
  // The first worker to take control brings the release that is already running.
  let isControlled = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => {
    isReleaseReady = isControlled;
    isControlled = true;
    releases.dispatchEvent(new Event('change'));
  });
  const registration = await serviceWorker.register(`${process.env.EXPO_BASE_URL}/sw.js`);
  document.addEventListener(
    'visibilitychange',
    () => document.hidden || registration?.update().catch(carryOn),
  );
}

/** Offline, or in a window that allows no worker, the app runs as it is and tries again on its next start. */
function carryOn() {}

if (!__DEV__ && 'serviceWorker' in navigator) keepOffline().catch(carryOn);

/** @param {() => void} listener */
function subscribe(listener) {
  releases.addEventListener('change', listener);
  return () => releases.removeEventListener('change', listener);
}

/** @type {typeof import('./platform').useNewRelease} */
export const useNewRelease = () =>
  useSyncExternalStore(subscribe, () => isReleaseReady) ? () => location.reload() : null;

/** @type {typeof import('./platform').replaceAddress} */
export const replaceAddress = (path) => history.replaceState(null, '', path);

const KEPT_ADDRESS = 'address-before-sign-in';

/** @type {typeof import('./platform').keepAddress} */
export function keepAddress() {
  const { pathname, search } = location;
  if (!pathname.includes('sign-in')) localStorage.setItem(KEPT_ADDRESS, pathname + search);
}

/** @type {typeof import('./platform').keptAddress} */
export const keptAddress = () => localStorage.getItem(KEPT_ADDRESS);

/** @type {typeof import('./platform').forgetAddress} */
export const forgetAddress = () => localStorage.removeItem(KEPT_ADDRESS);

/** @type {typeof import('./platform').setPageLanguage} */
export function setPageLanguage(locale) {
  document.documentElement.lang = locale;
}

export const CAN_PULL_TO_REFRESH = false;

/** A browser's back button retraces every step. */
export const TAB_BACK_BEHAVIOUR = 'fullHistory';
