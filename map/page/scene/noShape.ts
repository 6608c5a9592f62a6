import { BufferGeometry, Float32BufferAttribute } from 'three';

/** For a mesh that has nothing to draw yet. Without the attribute, three.js would compile another shader for it. */
export const noShape = (): BufferGeometry =>
  new BufferGeometry().setAttribute('position', new Float32BufferAttribute([], 3));
