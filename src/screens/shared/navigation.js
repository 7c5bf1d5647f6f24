import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { FeaturesContext } from './slots';

/** @typedef {import('@react-navigation/stack').StackNavigationProp<import('@react-navigation/native').ParamListBase>} Navigation */

/** Params survive in an address, so they are all text. @typedef {Partial<Record<string, string>>} Params */

export const useAppNavigation = () => /** @type {Navigation} */ (/** @type {unknown} */ (useNavigation()));

/** The params of the screen that calls it. They may come from a typed address, so any can be missing. */
export const useParams = () => /** @type {Params} */ (useRoute().params ?? {});

/**
 * Gives a function that shows a tab or a screen of the open company, by name.
 * @returns {(name: string, params?: Params) => void}
 */
export function useGo() {
  const navigation = useAppNavigation();
  const features = useContext(FeaturesContext);
  return useCallback(
    (name, params) =>
      features.some(({ tab }) => tab?.name === name)
        ? navigation.navigate('Tabs', { screen: name, params }, { pop: true })
        : navigation.navigate(name, params),
    [features, navigation],
  );
}
