import { Dimensions, useWindowDimensions } from 'react-native';

const SIDE_BY_SIDE_FROM = 900;

/** Whether a list and its open item fit side by side. */
export const useWide = () => useWindowDimensions().width >= SIDE_BY_SIDE_FROM;

export const isWide = () => Dimensions.get('window').width >= SIDE_BY_SIDE_FROM;
