import { Group, MathUtils, type WebGLRenderer } from 'three';
import type { Layout } from '../layout';
import type { Motion } from '../motion';
import { loadLevelModel, type LevelModel } from './levelModel';

const FADE_MILLIS = 450;

export interface Building {
  group: Group;
  /** Reads the models that this view needs, and no others, so the first frame waits for one level only. */
  load(level: number | 'all'): Promise<void>;
  show(level: number | 'all'): void;
  dispose(): void;
}

export function createBuilding(
  renderer: WebGLRenderer,
  motion: Motion,
  layout: Layout,
  models: ReadonlyMap<number, string>,
): Building {
  const group = new Group();
  const loaded = new Map<number, LevelModel & { opacity: { value: number } }>();

  return {
    group,
    async load(level) {
      for (const storey of layout.storeysOf(level)) {
        if (loaded.has(storey.number)) continue;
        const opacity = { value: 0 };
        const glb = models.get(storey.number) ?? '';
        const model = await loadLevelModel(renderer, glb, storey.bounds, opacity);
        model.mesh.visible = false;
        model.mesh.position.y = storey.elevation;
        // From the bottom up, so that each level's shadow and glass blend over the one below.
        model.mesh.renderOrder = storey.number;
        group.add(model.mesh);
        loaded.set(storey.number, { ...model, opacity });
      }
    },
    show(level) {
      for (const [number, { mesh, opacity }] of loaded) {
        const [from, to] = [opacity.value, Number(level === 'all' || level === number)];
        if (from === to) motion.stop(`fade ${number}`);
        else
          motion.animate(`fade ${number}`, FADE_MILLIS, (progress) => {
            opacity.value = MathUtils.lerp(from, to, progress);
            mesh.visible = opacity.value > 0.02;
          });
      }
    },
    dispose() {
      group.removeFromParent();
      loaded.forEach((model) => model.dispose());
    },
  };
}
