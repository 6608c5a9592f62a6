import { useWindowDimensions } from 'react-native';
import { useTextScale } from '~/theme';

const LAPTOP_WIDTH = 900;
export const SIDE_MENU_WIDTH = 256;

/** Larger text leaves less room, as a narrower window does. */
const useRoom = () => useWindowDimensions().width / useTextScale();

export const useIsWide = (): boolean => useRoom() >= LAPTOP_WIDTH;

export const useHasSideMenu = (): boolean => useRoom() >= LAPTOP_WIDTH + SIDE_MENU_WIDTH;
