import {
  Camera,
  CustomBlending,
  DoubleSide,
  MaxEquation,
  Mesh,
  PlaneGeometry,
  ShaderMaterial,
  Texture,
  Vector2,
  Vector4,
  WebGLRenderTarget,
  type Box2,
  type BufferGeometry,
  type WebGLRenderer,
} from 'three';

/**
 * A blurred picture of a level's heights, made once. Red is as the sun sees them, for cast shadows;
 * green is from above, for the shade in corners; blue is the footprint, for the building's own shadow.
 */
export interface Relief {
  target: WebGLRenderTarget;
  /** The corner and size of what it covers, in metres. */
  area: Vector4;
}

const TEXELS_A_METRE = 3.5;
const MOST_TEXELS = 1024;

export const RELIEF_GLSL = /* glsl */ `
  const float TALLEST = 10.0;
  const vec2 SHADOW = vec2(0.62, 0.42);
  uniform vec4 reliefArea;
  vec2 reliefUv(vec2 ground) { return (ground - reliefArea.xy) / reliefArea.zw; }`;

const heightUniforms = { reliefArea: { value: new Vector4() }, fromSun: { value: 0 } };
const heights = new ShaderMaterial({
  uniforms: heightUniforms,
  side: DoubleSide,
  blending: CustomBlending,
  blendEquation: MaxEquation,
  vertexShader: /* glsl */ `
    ${RELIEF_GLSL}
    uniform float fromSun;
    varying vec2 height;
    void main() {
      height = vec2(fromSun, 1.0 - fromSun) * position.y / TALLEST;
      gl_Position = vec4(reliefUv(position.xz + SHADOW * position.y * fromSun) * 2.0 - 1.0, 0.0, 1.0);
    }`,
  fragmentShader: /* glsl */ `
    varying vec2 height;
    void main() { gl_FragColor = vec4(height, 1.0, 1.0); }`,
});

const blurUniforms = { source: { value: new Texture() }, stride: { value: new Vector2() } };
const blur = new Mesh(
  new PlaneGeometry(2, 2),
  new ShaderMaterial({
    uniforms: blurUniforms,
    vertexShader: /* glsl */ `
      varying vec2 at;
      void main() { at = uv; gl_Position = vec4(position, 1.0); }`,
    fragmentShader: /* glsl */ `
      uniform sampler2D source;
      uniform vec2 stride;
      varying vec2 at;
      vec3 pair(float texels) {
        return texture2D(source, at + stride * texels).rgb + texture2D(source, at - stride * texels).rgb;
      }
      void main() {
        vec3 near = pair(0.6) * 0.33 + pair(2.4) * 0.17;
        gl_FragColor = vec4(near.rg, near.b * 0.4 + pair(4.5).b * 0.19 + pair(7.5).b * 0.11, 1.0);
      }`,
  }),
);

export const reliefPasses = (model: BufferGeometry): Mesh[] => [new Mesh(model, heights), blur];

export function bakeRelief(renderer: WebGLRenderer, model: BufferGeometry, bounds: Box2): Relief {
  const size = bounds.getSize(new Vector2());
  const area = new Vector4(bounds.min.x, bounds.min.y, size.x, size.y);
  const texels = size.multiplyScalar(Math.min(TEXELS_A_METRE, MOST_TEXELS / Math.max(size.x, size.y))).ceil();
  const target = new WebGLRenderTarget(texels.x, texels.y, { depthBuffer: false });
  const spare = target.clone();

  function pass(mesh: Mesh, into: WebGLRenderTarget) {
    mesh.frustumCulled = false;
    renderer.setRenderTarget(into);
    renderer.render(mesh, new Camera());
  }

  renderer.autoClear = false;
  heightUniforms.reliefArea.value = area;
  for (const fromSun of [0, 1]) {
    heightUniforms.fromSun.value = fromSun;
    pass(new Mesh(model, heights), target);
  }
  for (const [from, into, across, down] of [
    [target, spare, 1, 0],
    [spare, target, 0, 1],
  ] as const) {
    blurUniforms.source.value = from.texture;
    blurUniforms.stride.value.set(across, down).divide(texels);
    pass(blur, into);
  }
  renderer.autoClear = true;
  renderer.setRenderTarget(null);
  spare.dispose();
  // A covered page has no frame that would send this work on its way.
  renderer.getContext().flush();
  return { target, area };
}
