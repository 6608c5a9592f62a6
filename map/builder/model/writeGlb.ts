import type { Surface } from '@brassard/domain/venue/plan';
import { Document, WebIO } from '@gltf-transform/core';
import type { Mesh } from './solids';

/** glTF reserves the highest 16-bit index. */
const SHORT_INDEX_VERTICES = 0xffff;

export function writeGlb(meshes: Map<Surface, Mesh>): Promise<Uint8Array> {
  const document = new Document();
  const buffer = document.createBuffer();
  const scene = document.createScene();
  document.getRoot().setDefaultScene(scene);

  for (const [surface, { positions, indices }] of meshes) {
    if (indices.length === 0) continue;
    const Indices = positions.length / 3 < SHORT_INDEX_VERTICES ? Uint16Array : Uint32Array;
    const primitive = document
      .createPrimitive()
      .setAttribute(
        'POSITION',
        document.createAccessor('', buffer).setType('VEC3').setArray(new Float32Array(positions)),
      )
      .setIndices(document.createAccessor('', buffer).setArray(new Indices(indices)))
      .setMaterial(document.createMaterial(surface).setMetallicFactor(0));
    scene.addChild(
      document.createNode(surface).setMesh(document.createMesh(surface).addPrimitive(primitive)),
    );
  }
  return new WebIO().writeBinary(document);
}
