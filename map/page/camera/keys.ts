import { Vector2 } from 'three';
import type { Rig } from './rig';

const ARROWS: Record<string, Vector2> = {
  ArrowLeft: new Vector2(1, 0),
  ArrowRight: new Vector2(-1, 0),
  ArrowUp: new Vector2(0, 1),
  ArrowDown: new Vector2(0, -1),
};
const ZOOMS: Record<string, number> = { '+': 1.5, '=': 1.5, '-': 1 / 1.5 };

/** Less than a booth that carries its firm's name, so that a step can land on each. */
const STEP_PIXELS = 32;
/** Each repeat of a held key cuts the last glide short. */
const HELD_PIXELS = 120;

interface Commands {
  reset(): void;
  choose(pixel: Vector2): void;
}

/** Arrows pan, and with Shift turn and tilt. Plus and minus zoom, Enter chooses what is in the middle, and Home resets. */
export function listenForKeys(surface: HTMLElement, rig: Rig, { reset, choose }: Commands): void {
  surface.addEventListener('keydown', (event) => {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const [arrow, zoom] = [ARROWS[event.key], ZOOMS[event.key]];
    if (arrow && event.shiftKey) rig.glide({ turn: arrow.x * 0.35, tilt: arrow.y * 0.2 });
    else if (arrow)
      rig.glide({
        to: rig.pose.anchor.clone().addScaledVector(arrow, event.repeat ? HELD_PIXELS : STEP_PIXELS),
      });
    else if (zoom) rig.glide({ zoom });
    else if (event.key === 'Home') reset();
    else if (event.key === 'Enter') choose(rig.pose.anchor);
    else return;
    event.preventDefault();
  });
}
