import { fireEventAsync } from '@testing-library/react-native';

let timestamp = 0;

/** Jest lays nothing out, so every tap falls on one spot, and only its time tells it from a double tap. */
export const tap = (element: Parameters<typeof fireEventAsync.press>[0], msAfterLast = 1000) =>
  fireEventAsync.press(element, {
    nativeEvent: { pageX: 0, pageY: 0, timestamp: (timestamp += msAfterLast) },
  });
