import { Dimensions, useWindowDimensions } from 'react-native';

const SIDE_BY_SIDE_FROM = 900;
/** A large phone on its side is wide enough, but too low. The screen is asked, since a keyboard lowers a window. */
const LEAST_SCREEN_SIDE = 500;

export function isWide(windowWidth = Dimensions.get('window').width) {
  const { width, height } = Dimensions.get('screen');
  return windowWidth >= SIDE_BY_SIDE_FROM && Math.min(width, height) >= LEAST_SCREEN_SIDE;
}

/** Whether a list and its open item fit side by side. */
export const useWide = () => isWide(useWindowDimensions().width);
