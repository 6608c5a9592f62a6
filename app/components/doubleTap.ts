// The second half of a double tap would land on whatever has taken the button's place, such as the next Accept.
import type { MouseEvent, PointerEvent } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP = { ms: 400, distance: 30 };
let last = { x: 0, y: 0, at: -Infinity };
let isFinger = false;

function isNew(tap: typeof last, mayBeDouble = true): boolean {
  const isNear = Math.hypot(tap.x - last.x, tap.y - last.y) < DOUBLE_TAP.distance;
  if (mayBeDouble && isNear && Math.abs(tap.at - last.at) < DOUBLE_TAP.ms) return false;
  last = tap;
  return true;
}

/** A phone's handler that acts once for a double tap. */
export const oncePerTap =
  (act: () => unknown) =>
  ({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): void => {
    if (isNew({ x: pageX, y: pageY, at: timestamp })) act();
  };

/** The same for a browser's element. */
export const oncePerClick = (act: () => unknown) => ({
  // Safari's click does not tell whether a finger made it.
  onPointerDown: ({ pointerType }: PointerEvent) => void (isFinger = pointerType !== 'mouse'),
  onClick({ clientX, clientY, timeStamp, detail }: MouseEvent): void {
    // `detail` is 0 for a key, and the system counts a mouse's clicks in it.
    if (isNew({ x: clientX, y: clientY, at: timeStamp }, detail > (isFinger ? 0 : 1))) act();
  },
});
