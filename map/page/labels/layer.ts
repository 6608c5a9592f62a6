import { Box2, MathUtils, Vector2, type Vector3 } from 'three';
import type { MapScene, PageMessage } from '../../messages';
import type { Lens } from '../camera/lens';
import { icon, type IconName } from './icons';

/** One way to show a label. */
export interface Face {
  style: string;
  icon?: IconName;
  title?: string;
  caption?: string;
  /** The pixels a metre from which, and up to which, it shows. */
  from?: number;
  until?: number;
  /** What lies on the label's spot, if not its middle. */
  hangs?: 'byFoot' | 'bySide' | 'byIcon';
}

export interface Label {
  spot: Vector3;
  /** The fullest first. The first that has room is shown. */
  faces: Face[];
  tapped?: PageMessage;
}

const GAP = 1;
const ICON_SIZE = 22;
/** A pin stands this far above its spot, which leaves room for a booth's code. */
const STEM = 18;
const THUMB = new Vector2(44, 44);

function elementFor(face: Face): HTMLElement {
  const element = document.createElement('div');
  element.className = `label ${face.style}`;
  if (face.icon) {
    element.dataset.icon = face.icon;
    element.append(icon(face.icon));
  }
  for (const [tag, text] of [
    ['b', face.title],
    ['small', face.caption],
  ] as const) {
    if (text) element.appendChild(document.createElement(tag)).textContent = text;
  }
  return element;
}

/** Upright text over the picture. Earlier labels take their room first, so none overlaps another. */
export function createLabelLayer(lens: Lens) {
  const layer = document.body.appendChild(document.createElement('div'));
  layer.className = 'labels';
  layer.ariaHidden = 'true';
  const screen = new Box2(new Vector2(), lens.screen);
  let labels: Label[] = [];
  let placed: { label: Label; pixel: Vector2; box: Box2; element: HTMLElement }[] = [];
  const made = new WeakMap<Face, { element: HTMLElement; size: Vector2 }>();

  /** Adds all before it reads any, which costs the browser one layout. */
  function measure(faces: Face[]) {
    const added = faces.map((face) => ({ face, element: layer.appendChild(elementFor(face)) }));
    for (const { face, element } of added) {
      made.set(face, { element, size: new Vector2(element.offsetWidth, element.offsetHeight) });
    }
  }

  function boxFor({ hangs }: Face, size: Vector2, pixel: Vector2): Box2 {
    const rise = hangs === 'byFoot' ? size.y + STEM : hangs === 'byIcon' ? ICON_SIZE / 2 : size.y / 2;
    const corner = new Vector2(pixel.x - size.x / (hangs === 'bySide' ? 1 : 2), pixel.y - rise).round();
    // A pin or a level's name slides to stay on the screen, where other labels give way.
    if (hangs === 'byFoot' || hangs === 'bySide')
      corner.x = MathUtils.clamp(corner.x, 4, lens.screen.x - size.x - 4);
    if (hangs === 'byFoot') corner.y = Math.max(corner.y, screen.min.y);
    return new Box2(corner, corner.clone().add(size));
  }

  /** Gives the slot to the first of these faces that has room. */
  function place({ label, pixel }: { label: Label; pixel: Vector2 }, faces: Face[], slot: number): boolean {
    return faces.some((face) => {
      const measured = made.get(face);
      if (!measured) return false;
      const box = boxFor(face, measured.size, pixel);
      const padded = box.clone().expandByScalar(GAP);
      const hasRoom =
        screen.containsBox(box) &&
        placed.every((other, index) => index === slot || !other.box.intersectsBox(padded));
      if (hasRoom) placed[slot] = { label, pixel, box, element: measured.element };
      return hasRoom;
    });
  }

  return {
    show(next: Label[]) {
      labels = next;
    },

    arrange({ insets, look }: MapScene) {
      // Above this, a label would mix with the status bar and the search box.
      screen.min.y = insets.top;
      const inView = labels.flatMap((label) => {
        // Larger text shows from nearer, where its place has room for it.
        const scale = lens.scaleAt(label.spot) / look.textScale;
        const faces = label.faces.filter(({ from = 0, until = Infinity }) => scale > from && scale <= until);
        const pixel = faces.length ? lens.toScreen(label.spot) : null;
        return pixel && screen.containsPoint(pixel) ? [{ label, faces, pixel }] : [];
      });
      measure(inView.flatMap(({ faces }) => faces.filter((face) => !made.has(face))));

      placed = [];
      // Every label gets its briefest face before any gets a fuller one, so a firm's name hides no code.
      const withRoom = inView.filter((candidate) =>
        place(candidate, candidate.faces.slice(-1), placed.length),
      );
      withRoom.forEach((candidate, slot) => place(candidate, candidate.faces.slice(0, -1), slot));

      for (const { element, box, pixel } of placed) {
        element.style.cssText = `transform: translate(${box.min.x}px, ${box.min.y}px); --stem: ${Math.round(pixel.x - box.min.x)}px`;
        if (!element.isConnected) layer.append(element);
      }
      const shown = new Set<Element>(placed.map(({ element }) => element));
      for (const element of [...layer.children]) if (!shown.has(element)) element.remove();
    },

    /** The nearest label that a thumb on this pixel covers. */
    at(pixel: Vector2): Label | undefined {
      const reach = (box: Box2) =>
        new Box2().setFromCenterAndSize(box.getCenter(new Vector2()), box.getSize(new Vector2()).max(THUMB));
      return placed
        .filter(({ box, label }) => label.tapped && reach(box).containsPoint(pixel))
        .sort((a, b) => a.box.distanceToPoint(pixel) - b.box.distanceToPoint(pixel))[0]?.label;
    },
  };
}
