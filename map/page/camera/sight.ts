import type { Vector2 } from 'three';
import type { MapScene } from '../../messages';

function add(className: string): HTMLElement {
  const element = Object.assign(document.createElement('div'), { className, ariaHidden: 'true' });
  return document.body.appendChild(element);
}

/** Shown while the keyboard is on the picture: a ring on what Enter would choose, and a line about the keys. */
export function createSight() {
  const [ring, legend] = [add('sight'), add('keys')];
  // The line covers part of the picture, so it goes once one of its keys has been used.
  addEventListener('keydown', (event) => event.defaultPrevented && (legend.style.visibility = 'hidden'));
  addEventListener('focusin', () => (legend.style.visibility = ''));
  return {
    place: ({ x, y }: Vector2) => void (ring.style.transform = `translate(${x}px, ${y}px)`),
    explain({ wording, insets }: MapScene) {
      legend.textContent = wording.keys;
      legend.style.top = `${insets.top}px`;
    },
  };
}
