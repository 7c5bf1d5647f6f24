import { Privacy } from './Privacy';
import { Settings } from './Settings';

/** @type {import('../navigation/feature').Feature} */
export const settings = {
  tab: { name: 'Settings', path: 'settings', title: 'settings.title', icon: 'settings', component: Settings },
  screens: [
    { name: 'Privacy', path: 'settings/privacy', title: 'settings.collected.title', component: Privacy },
  ],
};
