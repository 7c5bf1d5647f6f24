import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

/** @returns {import('./device.types').KeepAwakeService} */
export function createKeepAwake() {
  let holds = 0;
  return {
    hold(onRefused) {
      const tag = `hold-${++holds}`;
      let stopped = false;
      // Releasing fails only when there is nothing left to release.
      const release = () => deactivateKeepAwake(tag).catch(() => {});
      const acquire = () =>
        activateKeepAwakeAsync(tag).then(
          () => (stopped ? release() : undefined),
          () => (stopped ? undefined : onRefused?.()),
        );
      acquire();
      // A browser drops its wake lock whenever the tab is hidden.
      const subscription = AppState.addEventListener('change', (state) => state === 'active' && acquire());
      return () => {
        stopped = true;
        subscription.remove();
        release();
      };
    },
  };
}
