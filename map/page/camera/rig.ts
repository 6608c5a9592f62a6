import { contains, sidesOf } from '@brassard/domain/venue/geometry';
import type { Point } from '@brassard/domain/venue/plan';
import { Line3, MathUtils, Vector2, Vector3 } from 'three';
import type { Motion } from '../motion';
import type { Lens, Pose } from './lens';

const { clamp, degToRad, euclideanModulo, lerp } = MathUtils;
const STEEPEST_TILT = degToRad(62);
const CLOSEST_PIXELS_A_METRE = 40;
const FLIGHT_MILLIS = 650;
const DESCENT = 1.35;
const GLIDE_MILLIS = 540;

interface Move {
  from?: Vector2;
  to?: Vector2;
  zoom?: number;
  turn?: number;
  tilt?: number;
}

interface Limits {
  outlines: Point[][];
  farthest: number;
}

function nearestOnFloor(target: Vector3, outlines: Point[][]): Vector3 {
  if (outlines.some((ring) => contains(ring, [target.x, target.z]))) return target;
  const lift = ([x, y]: Point) => new Vector3(x, target.y, y);
  const onEdges = outlines
    .flatMap(sidesOf)
    .map(([from, to]) => new Line3(lift(from), lift(to)).closestPointToPoint(target, true, new Vector3()));
  return onEdges.sort((a, b) => a.distanceTo(target) - b.distanceTo(target))[0] ?? target;
}

/** Moves the camera, and keeps the building under the middle of the view whatever a person does. */
export class Rig {
  pose: Pose = { target: new Vector3(), anchor: new Vector2(), distance: 1, bearing: 0, tilt: 0 };
  limits: Limits = { outlines: [], farthest: Infinity };
  /** Whether the person has moved the map since it last flew. */
  movedByHand = false;
  private elevation = 0;

  constructor(
    private readonly lens: Lens,
    private readonly motion: Motion,
  ) {}

  flyTo(end: Pose): void {
    const start = this.pose;
    const turn = euclideanModulo(end.bearing - start.bearing + Math.PI, 2 * Math.PI) - Math.PI;
    this.movedByHand = false;
    this.elevation = end.target.y;
    this.motion.animate('camera', FLIGHT_MILLIS, (progress) => {
      this.pose = {
        target: start.target.clone().lerp(end.target, progress),
        anchor: start.anchor.clone().lerp(end.anchor, progress),
        distance: lerp(start.distance, end.distance, progress),
        bearing: start.bearing + turn * progress,
        tilt: lerp(start.tilt, end.tilt, progress),
      };
      this.lens.aim(this.pose);
    });
  }

  /** Flies down to where the camera is from a little above, so the target is in view all the way. */
  descend(): void {
    const end = this.pose;
    this.pose = { ...end, distance: end.distance * DESCENT };
    this.flyTo(end);
  }

  /** Applies a change at once. The floor that was under `from` ends up under `to`. */
  move(change: Move): void {
    this.motion.stop('camera');
    this.step(change);
    this.motion.redraw();
  }

  /** Spreads a change over a moment. */
  glide({ from = this.pose.anchor, to = from, zoom = 1, turn = 0, tilt = 0 }: Move): void {
    let done = 0;
    this.motion.animate('camera', GLIDE_MILLIS, (progress) => {
      const share = progress - done;
      done = progress;
      this.step({
        from,
        to: from.clone().lerp(to, share),
        zoom: zoom ** share,
        turn: turn * share,
        tilt: tilt * share,
      });
    });
  }

  /** Carries a drag on after the finger lifts. The velocity is in pixels a millisecond. */
  fling(velocity: Vector2): void {
    // A glide starts at three times its mean speed.
    const to = this.pose.anchor.clone().addScaledVector(velocity, GLIDE_MILLIS / 3);
    if (!this.motion.instant) this.glide({ to });
  }

  private step({ from = this.pose.anchor, to = from, zoom = 1, turn = 0, tilt = 0 }: Move): void {
    const { lens, pose, limits } = this;
    this.movedByHand = true;
    // A flight between levels may have been cut short.
    pose.target.y = this.elevation;
    lens.aim(pose);
    const held = lens.floorUnder(from, pose.target.y);
    pose.distance = clamp(pose.distance / zoom, lens.distanceFor(CLOSEST_PIXELS_A_METRE), limits.farthest);
    pose.bearing += turn;
    pose.tilt = clamp(pose.tilt + tilt, 0, STEEPEST_TILT);
    lens.aim(pose);
    const reached = lens.floorUnder(to, pose.target.y);
    if (held && reached) pose.target = nearestOnFloor(pose.target.add(held.sub(reached)), limits.outlines);
    lens.aim(pose);
  }
}
