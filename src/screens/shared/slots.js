import { createContext, createElement, useContext } from 'react';

/** @import { Feature, SlotProps } from '../navigation/feature' */

/** Features reach a slot through context, since importing them from their own screens would be a cycle. */
export const FeaturesContext = createContext(/** @type {Feature[]} */ ([]));

/**
 * Gives what the features draw in a slot, as a list, so that a sheet can rule between the items.
 * @template {keyof SlotProps} Name
 * @param {Name} name
 */
export function useSlot(name) {
  const features = useContext(FeaturesContext);
  return (/** @type {SlotProps[Name]} */ props) =>
    features.flatMap(({ slots }, key) => {
      const Piece = /** @type {import('react').ComponentType<object> | undefined} */ (slots?.[name]);
      return Piece ? createElement(Piece, { key, ...props }) : [];
    });
}
