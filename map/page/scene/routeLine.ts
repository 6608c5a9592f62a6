import {
  BufferGeometry,
  DoubleSide,
  Float32BufferAttribute,
  Mesh,
  ShaderMaterial,
  type Vector3,
} from 'three';
import { colours } from './palette';

const HALF_WIDTH_PIXELS = 5.5;

const vertexShader = /* glsl */ `
  uniform float halfWidth;
  attribute vec3 run;
  // Which end, which side, the metres walked before this stretch, and whether this is the inner coat.
  attribute vec4 corner;
  varying vec2 within;
  varying vec3 stretch;

  void main() {
    vec3 ahead = normalize(run);
    vec3 facing = abs(ahead.y) > 0.5 ? cameraPosition - position : vec3(0.0, 1.0, 0.0);
    within = vec2(mix(-halfWidth, length(run) + halfWidth, corner.x), corner.y * halfWidth);
    stretch = vec3(length(run), corner.zw);
    vec3 spot = position + ahead * within.x + normalize(cross(ahead, facing)) * within.y;
    gl_Position = projectionMatrix * viewMatrix * vec4(spot, 1.0);
  }`;

const fragmentShader = /* glsl */ `
  uniform float halfWidth;
  uniform float drawnMetres;
  uniform vec3 route;
  uniform vec3 routeEdge;
  varying vec2 within;
  varying vec3 stretch;

  void main() {
    float drawn = min(stretch.x, drawnMetres - stretch.y);
    if (drawn < 0.0) discard;
    float fromMiddle = length(vec2(within.x - clamp(within.x, 0.0, drawn), within.y)) / halfWidth;
    float edge = mix(1.0, 0.74, stretch.z);
    float arrowPhase = mod((stretch.y + within.x + abs(within.y)) / halfWidth, 3.6);
    float arrow = (1.0 - smoothstep(0.14, 0.28, abs(arrowPhase - 1.8))) * (1.0 - smoothstep(0.4, 0.5, fromMiddle));
    vec3 colour = mix(routeEdge, route, stretch.z * (1.0 - arrow));
    gl_FragColor = vec4(colour, 1.0 - smoothstep(edge - 0.12, edge, fromMiddle));
  }`;

const QUAD = [
  [0, -1],
  [1, -1],
  [1, 1],
  [0, -1],
  [1, 1],
  [0, 1],
];

/** A line with round corners and arrows, of the same width on the screen at any distance. */
export function createRouteLine() {
  const uniforms = { ...colours, halfWidth: { value: 1 }, drawnMetres: { value: 0 } };
  const mesh = new Mesh(
    new BufferGeometry(),
    new ShaderMaterial({
      vertexShader,
      fragmentShader,
      uniforms,
      transparent: true,
      // Booths would hide most of an aisle's floor.
      depthTest: false,
      side: DoubleSide,
    }),
  );
  mesh.frustumCulled = false;
  let metres = 0;

  return {
    mesh,
    follow(paths: Vector3[][]) {
      const stretches = paths
        .flatMap((path) =>
          path.map((from, index) => ({ from, run: (path[index + 1] ?? from).clone().sub(from) })),
        )
        .filter(({ run }) => run.length() > 0);
      const [positions, runs, corners]: [number[], number[], number[]] = [[], [], []];
      for (const coat of [0, 1]) {
        metres = 0;
        for (const { from, run } of stretches) {
          for (const corner of QUAD) {
            positions.push(...from.toArray());
            runs.push(...run.toArray());
            corners.push(...corner, metres, coat);
          }
          metres += run.length();
        }
      }
      mesh.visible = metres > 0;
      mesh.geometry.dispose();
      mesh.geometry = new BufferGeometry()
        .setAttribute('position', new Float32BufferAttribute(positions, 3))
        .setAttribute('run', new Float32BufferAttribute(runs, 3))
        .setAttribute('corner', new Float32BufferAttribute(corners, 4));
    },
    reveal(share: number) {
      uniforms.drawnMetres.value = share * metres;
    },
    setScale(pixelsAMetre: number) {
      uniforms.halfWidth.value = HALF_WIDTH_PIXELS / pixelsAMetre;
    },
  };
}
