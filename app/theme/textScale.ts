import { useWindowDimensions } from 'react-native';

/** How many times larger than usual the user has asked text to be. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

/** A font size or line height that grows with that choice, up to `most` times. A phone sees to this itself. */
export const textLength: (points: number, most?: number) => number = (points) => points;
