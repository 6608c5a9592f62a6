import { boundsOf } from '@brassard/domain/venue/geometry';
import plan from '@brassard/map/bundled/plan';
import fc from 'fast-check';
import { Vector2 } from 'three';
import { expect, test, vi } from 'vitest';
import { layOut } from '../layout';
import { createMotion } from '../motion';
import { framing, overview } from './framing';
import { Lens } from './lens';
import { Rig } from './rig';

vi.stubGlobal('requestAnimationFrame', () => 0);

const layout = layOut(plan);
const PHONE = { screen: new Vector2(320, 520), insets: { top: 70, right: 0, bottom: 230, left: 0 } };
const LAPTOP = { screen: new Vector2(1280, 740), insets: { top: 0, right: 0, bottom: 0, left: 420 } };

function startRig({ screen, insets }) {
  const lens = new Lens(screen);
  const rig = new Rig(lens, Object.assign(createMotion(vi.fn()), { instant: true }));
  const whole = overview({ level: 0, insets, look: { textScale: 1 } }, layout, screen);
  rig.limits = { outlines: plan.levels[0].outlines, farthest: whole.distance * 1.5 };
  rig.flyTo(whole);
  return { lens, rig };
}

test.each([PHONE, LAPTOP])(
  'a flight leaves every place whole and clear of the controls',
  ({ screen, insets }) => {
    const lens = new Lens(screen);
    const hidden = plan.places.filter(({ id, level, outline }) => {
      lens.aim(
        framing(
          { level, insets, look: { textScale: 2 }, route: null, focus: { on: 'places', placeIds: [id] } },
          layout,
          screen,
        ),
      );
      return outline
        .map((corner) => lens.toScreen(layout.spot(level, corner)))
        .some(
          ({ x, y }) => !(x > insets.left && x < screen.x && y > insets.top && y < screen.y - insets.bottom),
        );
    });
    expect(hidden.map(({ name }) => name)).toEqual([]);
  },
);

test('the floor stays under the fingers through a pinch and a turn', () => {
  const { lens, rig } = startRig(PHONE);
  const [from, to] = [new Vector2(140, 170), new Vector2(170, 200)];
  const held = lens.floorUnder(from, 0);
  rig.move({ from, to, zoom: 2.5, turn: 0.8 });
  expect(lens.toScreen(held).distanceTo(to)).toBeLessThan(0.01);
});

test('no run of moves loses the building', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const pixel = fc
    .tuple(fc.integer({ min: -3000, max: 3000 }), fc.integer({ min: -3000, max: 3000 }))
    .map(([x, y]) => new Vector2(x, y));
  const move = fc.record({
    from: pixel,
    to: pixel,
    zoom: between(0.001, 1000),
    turn: between(-9, 9),
    tilt: between(-9, 9),
  });
  const [left, top, right, bottom] = boundsOf(plan.levels[0].outlines.flat(), 0.01);

  fc.assert(
    fc.property(fc.array(move), (moves) => {
      const { lens, rig } = startRig(PHONE);
      moves.forEach((change) => rig.move(change));
      const { x, z } = lens.floorUnder(rig.pose.anchor, 0);
      return x > left && x < right && z > top && z < bottom && lens.scaleAt(rig.pose.target) > 0.5;
    }),
    { seed: 5 },
  );
});
