/**
 * For tests of the store against the real server. Import it before the app's code.
 *
 *   const company = await world.createCompany();
 *   const guest = await world.addGuest(company);
 *   const app = await launchApp(world);
 *   await app.signIn(guest);
 */
export { device } from '../device';
export { phone } from '../native';
export { launchApp } from './app';
export { apiError, cutHalfway, webPage } from './network';
export { until } from './until';
export { world } from './world';
