import { useWindowDimensions } from 'react-native';

const LAPTOP_WIDTH = 900;

export const useIsWide = (): boolean => useWindowDimensions().width >= LAPTOP_WIDTH;
