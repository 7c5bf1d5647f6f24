import { PassBanner } from './PassBanner';
import { PassScreen } from './PassScreen';

/** @type {import('../navigation/feature').Feature} */
export const pass = {
  screens: [{ name: 'Pass', path: 'visits/:visitId/pass', title: 'pass.title', component: PassScreen }],
  slots: { companyBanner: PassBanner },
};
