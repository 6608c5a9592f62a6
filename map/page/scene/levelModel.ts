import { SURFACES } from '@brassard/domain/venue/plan';
import { Mesh, PlaneGeometry, Vector2, type Box2, type BufferGeometry, type WebGLRenderer } from 'three';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';
import { indexCount, merged, painted, paintMaterial } from './paint';
import { bakeRelief } from './relief';

const SHADOW_MARGIN = 8;
const GROUND_DEPTH = 2.2;

export interface LevelModel {
  mesh: Mesh;
  dispose(): void;
}

function toBytes(base64: string): ArrayBuffer {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes.buffer;
}

function groundUnder(bounds: Box2): BufferGeometry {
  const size = bounds.getSize(new Vector2());
  const centre = bounds.getCenter(new Vector2());
  return new PlaneGeometry(size.x, size.y).rotateX(-Math.PI / 2).translate(centre.x, -GROUND_DEPTH, centre.y);
}

/** A level's glTF as one mesh, with its shadows. */
export async function loadLevelModel(
  renderer: WebGLRenderer,
  glb: string,
  footprint: Box2,
  opacity: { value: number },
): Promise<LevelModel> {
  const { scene } = await new GLTFLoader().parseAsync(toBytes(glb), '');
  const solid: BufferGeometry[] = [];
  const glass: BufferGeometry[] = [];
  for (const surface of SURFACES) {
    const part = scene.getObjectByName(surface);
    if (!(part instanceof Mesh)) continue;
    if (surface === 'glass') glass.push(painted(part.geometry, surface, 0.42));
    else solid.push(painted(part.geometry, surface));
  }

  const bounds = footprint.clone().expandByScalar(SHADOW_MARGIN);
  const ground = groundUnder(bounds);
  // Floors come last among the solids, so that what furniture hides is never shaded.
  const geometry = merged([...solid.reverse(), painted(ground, 'ground', 0.2), ...glass]);
  // The ground reaches past all else, and has four corners to measure rather than fifty thousand.
  ground.computeBoundingSphere();
  geometry.boundingSphere = ground.boundingSphere;
  // Only the solids cast shadows.
  geometry.setDrawRange(0, indexCount(solid));
  const relief = bakeRelief(renderer, geometry, bounds);
  geometry.setDrawRange(0, Infinity);
  const material = paintMaterial(relief, opacity);

  return {
    mesh: new Mesh(geometry, material),
    dispose: () => [geometry, material, relief.target].forEach((resource) => resource.dispose()),
  };
}
