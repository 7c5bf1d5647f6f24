import { AppState } from 'react-native';

/** iOS is `inactive` under a permission dialog or the control centre, which is not the user leaving. */
export const createForeground = () => ({
  isActive: () => AppState.currentState !== 'background',

  /** @param {(active: boolean) => void} listener */
  watch(listener) {
    let wasActive = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (status) => {
      const active = status !== 'background';
      if (active !== wasActive) listener((wasActive = active));
    });
    return () => subscription.remove();
  },
});
