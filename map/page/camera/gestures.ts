import { Vector2 } from 'three';
import type { Rig } from './rig';

const TAP_SLOP = 8;
const DOUBLE_TAP = { millis: 300, pixels: 30 };
const RADIANS_A_PIXEL = 0.006;
/** A finger that rested this long before lifting was not throwing the map. */
const FLING_MILLIS = 60;

interface Finger {
  start: Vector2;
  at: Vector2;
}

/** Two fingers side by side that move up or down together tilt. Anything else pinches and turns. */
function twoFingerGesture(a: Finger, b: Finger): 'tilt' | 'pinch' | undefined {
  const [first, second] = [a.at.clone().sub(a.start), b.at.clone().sub(b.start)];
  const [least, most] = [
    Math.min(first.length(), second.length()),
    Math.max(first.length(), second.length()),
  ];
  // Fingers report one at a time, so the first to move says little by itself.
  if (least < TAP_SLOP / 2 && most < TAP_SLOP * 3) return undefined;
  const steep = ({ x, y }: Vector2) => Math.abs(y) > Math.abs(x);
  const together = steep(first) && steep(second) && first.y * second.y > 0;
  return together && !steep(a.at.clone().sub(b.at)) ? 'tilt' : 'pinch';
}

const pixelOf = (event: MouseEvent) => new Vector2(event.clientX, event.clientY);

export function listenForGestures(surface: HTMLElement, rig: Rig, onTap: (pixel: Vector2) => void): void {
  const fingers = new Map<number, Finger>();
  let gesture: 'tap' | 'drag' | 'tilt' | 'pinch' | undefined;
  let lastMove = { time: 0, velocity: new Vector2() };
  let lastTap = { time: -Infinity, at: new Vector2() };

  function drag(event: PointerEvent, from: Vector2, to: Vector2) {
    const shift = to.clone().sub(from);
    gesture = 'drag';
    if (event.buttons === 2 || event.shiftKey || event.ctrlKey) {
      return rig.move({ turn: -shift.x * RADIANS_A_PIXEL, tilt: -shift.y * RADIANS_A_PIXEL });
    }
    rig.move({ from, to });
    lastMove = {
      time: event.timeStamp,
      velocity: shift.divideScalar(Math.max(8, event.timeStamp - lastMove.time)),
    };
  }

  function pinch(from: Vector2, to: Vector2, still: Vector2) {
    const [before, after] = [from.clone().sub(still), to.clone().sub(still)];
    if (!before.length() || !after.length()) return;
    rig.move({
      from: from.clone().lerp(still, 0.5),
      to: to.clone().lerp(still, 0.5),
      zoom: after.length() / before.length(),
      turn: Math.atan2(before.cross(after), before.dot(after)),
    });
  }

  function tap(event: PointerEvent) {
    const at = pixelOf(event);
    const again =
      event.timeStamp - lastTap.time < DOUBLE_TAP.millis && at.distanceTo(lastTap.at) < DOUBLE_TAP.pixels;
    lastTap = { time: again ? -Infinity : event.timeStamp, at };
    if (again) rig.glide({ from: at, zoom: 2 });
    else onTap(at);
  }

  surface.addEventListener('pointerdown', (event) => {
    surface.setPointerCapture(event.pointerId);
    fingers.forEach((finger) => (finger.start = finger.at));
    fingers.set(event.pointerId, { start: pixelOf(event), at: pixelOf(event) });
    gesture = fingers.size === 1 && event.button === 0 ? 'tap' : undefined;
  });

  surface.addEventListener('pointermove', (event) => {
    const finger = fingers.get(event.pointerId);
    const to = pixelOf(event);
    if (!finger || (gesture === 'tap' && to.distanceTo(finger.start) < TAP_SLOP)) return;
    const from = finger.at;
    finger.at = to;
    const other = [...fingers.values()].find((candidate) => candidate !== finger);
    if (!other) return drag(event, from, to);
    gesture ??= twoFingerGesture(finger, other);
    if (gesture === 'tilt') rig.move({ tilt: ((from.y - to.y) / 2) * RADIANS_A_PIXEL });
    if (gesture === 'pinch') pinch(from, to, other.at);
  });

  surface.addEventListener('pointerup', (event) => {
    if (!fingers.delete(event.pointerId) || fingers.size) return;
    if (gesture === 'tap') tap(event);
    else if (gesture === 'drag' && event.timeStamp - lastMove.time < FLING_MILLIS)
      rig.fling(lastMove.velocity);
  });

  surface.addEventListener('pointercancel', (event) => fingers.delete(event.pointerId));
  surface.addEventListener('contextmenu', (event) => event.preventDefault());
  surface.addEventListener(
    'wheel',
    (event) => {
      event.preventDefault();
      // A pinch on a trackpad arrives as a wheel with Control, in much smaller steps.
      rig.move({ from: pixelOf(event), zoom: Math.exp(-event.deltaY * (event.ctrlKey ? 0.01 : 0.002)) });
    },
    { passive: false },
  );
}
