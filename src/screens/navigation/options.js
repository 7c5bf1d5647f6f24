/** @type {import('@react-navigation/stack').StackNavigationOptions} */
export const STACK_OPTIONS = {
  // Each screen draws its own spine.
  headerShown: false,
  // Without it a browser scrolls the whole page, spine and all.
  cardStyle: { flex: 1 },
};
