import { BufferAttribute, BufferGeometry, ShaderMaterial, Vector4 } from 'three';
import { mergeAttributes } from 'three/addons/utils/BufferGeometryUtils.js';
import { PAINTS, type Paint } from '../../palettes';
import { colours } from './palette';
import { RELIEF_GLSL, type Relief } from './relief';

/** The shape alone, with its paint on each vertex, ready to be merged with others into one draw call. */
export function painted(shape: BufferGeometry, paint: Paint, opacity = 1): BufferGeometry {
  const position = shape.getAttribute('position');
  const everywhere = (value: number) => new BufferAttribute(new Float32Array(position.count).fill(value), 1);
  return new BufferGeometry()
    .setAttribute('position', position)
    .setAttribute('paint', everywhere(PAINTS.indexOf(paint)))
    .setAttribute('cover', everywhere(opacity))
    .setIndex(shape.index ?? Array.from({ length: position.count }, (_, vertex) => vertex));
}

export const indexCount = (parts: BufferGeometry[]): number =>
  parts.reduce((count, part) => count + (part.index?.count ?? 0), 0);

/** three.js's own merge pushes each of a level's 130,000 indices on to a plain array, and then copies that. */
function mergedIndex(parts: BufferGeometry[]): BufferAttribute {
  const indices = new Uint32Array(indexCount(parts));
  let [written, firstVertex] = [0, 0];
  for (const part of parts) {
    const own = part.index?.array ?? [];
    for (let read = 0; read < own.length; read++) indices[written++] = firstVertex + (own[read] ?? 0);
    firstVertex += part.getAttribute('position').count;
  }
  return new BufferAttribute(indices, 1);
}

/** Parts are drawn in their order, so those that can be seen through go last. */
export function merged(parts: BufferGeometry[]): BufferGeometry {
  if (parts.length === 0) return new BufferGeometry();
  const whole = new BufferGeometry().setIndex(mergedIndex(parts));
  for (const name of ['position', 'paint', 'cover']) {
    whole.setAttribute(
      name,
      mergeAttributes(parts.map((part) => part.getAttribute(name) as BufferAttribute)),
    );
  }
  return whole;
}

const vertexShader = /* glsl */ `
  uniform vec3 paints[${PAINTS.length}];
  attribute float paint;
  attribute float cover;
  varying vec4 colour;
  varying vec3 spot;
  varying float isGround;

  void main() {
    colour = vec4(paints[int(paint)], cover);
    isGround = float(int(paint) == ${PAINTS.indexOf('ground')});
    spot = position;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }`;

const fragmentShader = /* glsl */ `
  ${RELIEF_GLSL}
  uniform sampler2D relief;
  uniform vec3 shade;
  uniform float opacity;
  varying vec4 colour;
  varying vec3 spot;
  varying float isGround;

  void main() {
    vec3 normal = normalize(cross(dFdx(spot), dFdy(spot)));
    float upright = 1.0 - abs(normal.y);
    vec3 towardsSun = texture2D(relief, reliefUv(spot.xz + SHADOW * spot.y)).rgb;
    vec3 around = texture2D(relief, reliefUv(spot.xz + normal.xz * 0.3)).rgb;

    float above = max(spot.y, 0.0);
    float castShadow = smoothstep(0.1, 2.0, towardsSun.r * TALLEST - above);
    float cornerShadow = clamp((around.g * TALLEST - above) / 1.4, 0.0, 1.0);
    float turnedAway = upright * (0.42 + 0.26 * dot(normal.xz, normalize(SHADOW)));
    float darkness = turnedAway + (0.36 * castShadow + 0.34 * cornerShadow) * (1.0 - 0.5 * upright);

    vec4 lit = vec4(colour.rgb * mix(vec3(1.0), shade, darkness), colour.a);
    gl_FragColor = mix(lit, vec4(colour.rgb, colour.a * towardsSun.b), isGround);
    gl_FragColor.a *= opacity;
  }`;

/** The one shader of the model. Two texture reads give it soft shadows, however much the level holds. */
export const paintMaterial = (relief?: Relief, opacity = { value: 1 }): ShaderMaterial =>
  new ShaderMaterial({
    vertexShader,
    fragmentShader,
    transparent: true,
    uniforms: {
      ...colours,
      opacity,
      relief: { value: relief?.target.texture ?? null },
      reliefArea: { value: relief?.area ?? new Vector4(0, 0, 1, 1) },
    },
  });
