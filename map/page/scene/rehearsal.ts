import {
  Box2,
  BoxGeometry,
  Group,
  Mesh,
  OrthographicCamera,
  Vector2,
  Vector3,
  type WebGLRenderer,
} from 'three';
import { merged, painted, paintMaterial } from './paint';
import { bakeRelief, reliefPasses } from './relief';
import { createRouteLine } from './routeLine';

/**
 * Starts to compile every shader, and gives a function that draws a booth and a route with them, unseen: a driver
 * finishes a shader only at its first use. The materials are kept, because their shaders would go with them.
 */
export function prepareRehearsal(renderer: WebGLRenderer): () => void {
  const camera = new OrthographicCamera().translateZ(2);
  const booth = new Mesh(merged([painted(new BoxGeometry(), 'booth')]), paintMaterial());
  const route = createRouteLine();
  route.follow([[new Vector3(), new Vector3(0, 1, 0)]]);
  const stage = new Group().add(booth, route.mesh);
  for (const object of [...reliefPasses(booth.geometry), stage]) renderer.compile(object, camera);
  renderer.getContext().flush();

  return () => {
    const bounds = new Box2(new Vector2(-1, -1), new Vector2(1, 1));
    booth.material = paintMaterial(bakeRelief(renderer, booth.geometry, bounds));
    renderer.render(stage, camera);
    renderer.clear();
    renderer.getContext().flush();
  };
}
