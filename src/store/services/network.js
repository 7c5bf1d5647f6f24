import NetInfo from '@react-native-community/netinfo';

/** @typedef {{ watch: (listener: (connected: boolean) => void) => () => void }} Network Reports changes only. */

/** @returns {Network} */
export function createNetwork() {
  // By default NetInfo polls a Google address. Whether our own server answers is learnt from real requests.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watch(listener) {
      let wasConnected = true;
      return NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected !== null && isConnected !== wasConnected) listener((wasConnected = isConnected));
      });
    },
  };
}
