import { MathUtils, PerspectiveCamera, Plane, Raycaster, Vector2, Vector3 } from 'three';

export interface Pose {
  target: Vector3;
  /** Where on the screen the target shows: the middle of what the app's controls leave clear. */
  anchor: Vector2;
  distance: number;
  /** Radians about the vertical. At 0 the drawing's top is the screen's. */
  bearing: number;
  /** Radians from looking straight down. */
  tilt: number;
}

/** A long lens keeps far rooms nearly as large as near ones, like an architect's model. */
const FIELD_OF_VIEW = 26;

/** Converts between the scene and the screen's CSS pixels. */
export class Lens {
  readonly camera = new PerspectiveCamera(FIELD_OF_VIEW);

  constructor(readonly screen: Vector2) {}

  aim({ target, anchor, distance, bearing, tilt }: Pose): void {
    const { camera, screen } = this;
    camera.position.setFromSphericalCoords(distance, tilt, bearing).add(target);
    camera.rotation.set(tilt - Math.PI / 2, bearing, 0, 'YXZ');
    camera.near = distance / 5;
    camera.far = distance * 5;
    camera.setViewOffset(
      screen.x,
      screen.y,
      screen.x / 2 - anchor.x,
      screen.y / 2 - anchor.y,
      screen.x,
      screen.y,
    );
    camera.updateMatrixWorld();
  }

  toScreen(spot: Vector3): Vector2 {
    const { x, y } = spot.clone().project(this.camera);
    return new Vector2((1 + x) / 2, (1 - y) / 2).multiply(this.screen);
  }

  /** Pixels a metre at that spot, and negative behind the camera. */
  scaleAt(spot: Vector3): number {
    const depth = -spot.clone().applyMatrix4(this.camera.matrixWorldInverse).z;
    return this.distanceFor(1) / depth;
  }

  distanceFor(pixelsAMetre: number): number {
    return this.screen.y / (2 * Math.tan(MathUtils.degToRad(FIELD_OF_VIEW / 2)) * pixelsAMetre);
  }

  rayThrough({ x, y }: Vector2): Raycaster {
    const caster = new Raycaster();
    caster.setFromCamera(new Vector2((x / this.screen.x) * 2 - 1, 1 - (y / this.screen.y) * 2), this.camera);
    return caster;
  }

  floorUnder(pixel: Vector2, elevation: number): Vector3 | null {
    return this.rayThrough(pixel).ray.intersectPlane(
      new Plane(new Vector3(0, 1, 0), -elevation),
      new Vector3(),
    );
  }
}
