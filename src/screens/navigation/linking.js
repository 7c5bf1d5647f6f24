/**
 * Addresses. The same ones serve the browser, app links and the app's own scheme:
 *
 *     /app/                 the company last opened, or the picker
 *     /app/companies        the picker
 *     /app/c/:companyId/<a tab's or page's path>
 */
import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';
import { keptAddress } from '../shared/platform';
import { isWide } from '../shared/useWide';
import { PAGES, TABS } from './features';

/** @import { LinkingOptions, ParamListBase } from '@react-navigation/native' */

export const HOME_PATH = '/app/';

/** @param {import('./feature').Page[]} pages */
const pathsOf = (pages) => Object.fromEntries(pages.map(({ name, path }) => [name, path]));

// The library's types cannot follow nested navigators whose screens are listed at run time.
const config = /** @type {LinkingOptions<ParamListBase>['config']} */ (
  /** @type {unknown} */ ({
    screens: {
      Start: '',
      Companies: 'companies',
      Company: {
        path: 'c/:companyId',
        initialRouteName: 'Tabs',
        screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(PAGES) },
      },
    },
  })
);

/** @type {LinkingOptions<ParamListBase>} */
export const linking = {
  prefixes: ['sharedcompliance://', 'https://*', 'http://*'],
  // A sign-in link is the store's to handle, and must not move the screen.
  filter: (url) => !url.includes('sign-in'),
  config,
  // A document has one address, whether it opens on a screen of its own or beside the list.
  getStateFromPath(path, options) {
    const wanted = path.includes('sign-in') ? (keptAddress() ?? HOME_PATH) : path;
    const local = wanted.replace(/^\/?app(\/|$)/, '/');
    const state = getStateFromPath(
      isWide() ? local.replace(/\/documents\/([^/?]+)$/, '/documents?open=$1') : local,
      options,
    );
    // A route that remembered the rewritten path would put that one in the address bar.
    Object.assign((state && findFocusedRoute(state)) ?? {}, { path: undefined });
    return state;
  },
  getPathFromState: (state, options) =>
    getPathFromState(state, options)
      .replace(/\/documents\?open=([^&]+)$/, '/documents/$1')
      .replace(/^\//, HOME_PATH),
};

/**
 * The navigation state of one screen of a company, with the tabs beneath it.
 * @param {{ companyId: string, screen?: string, params?: object }} place
 * @returns {import('@react-navigation/native').PartialState<import('@react-navigation/native').NavigationState>}
 */
export function stateOf({ companyId, screen = TABS[0].name, params }) {
  const routes = PAGES.some(({ name }) => name === screen)
    ? [{ name: 'Tabs' }, { name: screen, params }]
    : [{ name: 'Tabs', state: { routes: [{ name: screen, params }] } }];
  return {
    routes: [{ name: 'Company', params: { companyId }, state: { index: routes.length - 1, routes } }],
  };
}
