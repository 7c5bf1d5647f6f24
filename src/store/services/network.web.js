/** NetInfo's web build does not listen for these two events in Chromium. @returns {import('./network').Network} */
export const createNetwork = () => ({
  watch(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    return () => controller.abort();
  },
});
