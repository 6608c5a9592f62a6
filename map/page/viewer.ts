import { LinearSRGBColorSpace, Scene, Vector2, WebGLRenderer } from 'three';
import type { MapScene } from '../messages';
import { tellApp } from './bridge';
import { framing, overview } from './camera/framing';
import { listenForGestures } from './camera/gestures';
import { listenForKeys } from './camera/keys';
import { Lens } from './camera/lens';
import { Rig } from './camera/rig';
import { createSight } from './camera/sight';
import { labelsFor } from './labels/labelsFor';
import { createLabelLayer } from './labels/layer';
import { layOut, type Layout } from './layout';
import { createMotion } from './motion';
import { pick } from './picking';
import { createBuilding, type Building } from './scene/building';
import { createOverlays } from './scene/overlays';
import { setTheme } from './scene/palette';
import { prepareRehearsal } from './scene/rehearsal';

/** A third pixel a point is more than twice the work, and nobody sees it. */
const MOST_PIXELS_A_POINT = 2;

function dress(canvas: HTMLCanvasElement, { look, wording }: MapScene) {
  setTheme(look.theme);
  document.documentElement.lang = wording.language;
  document.body.className = look.theme;
  document.body.style.setProperty('--text-scale', String(look.textScale));
  canvas.ariaLabel = wording.description;
}

/** Resolves at the first size. A new frame can start with none, and get it without a resize event. */
const watchSize = (element: Element, onSize: () => void) =>
  new Promise<void>((resolve) => {
    function report() {
      onSize();
      if (element.clientWidth && element.clientHeight) resolve();
    }
    report();
    new ResizeObserver(report).observe(element);
  });

/** Throws where there is no WebGL. */
export function createViewer(canvas: HTMLCanvasElement) {
  const renderer = new WebGLRenderer({ canvas, antialias: true, alpha: true });
  renderer.outputColorSpace = LinearSRGBColorSpace;
  // Each check waits for the graphics process.
  renderer.debug.checkShaderErrors = false;
  const lens = new Lens(new Vector2(1, 1));
  const motion = createMotion(draw);
  const rig = new Rig(lens, motion);
  const labels = createLabelLayer(lens);
  const sight = createSight();
  const overlays = createOverlays(motion);
  const world = new Scene().add(overlays.group);
  const models = new Map<number, string>();
  let shown: { scene: MapScene; layout: Layout; building: Building } | undefined;
  let everDrawn = false;
  const rehearse = prepareRehearsal(renderer);

  function draw(moving: boolean) {
    if (!shown) return;
    overlays.setScale(lens.scaleAt(rig.pose.target));
    labels.arrange(shown.scene);
    sight.place(rig.pose.anchor);
    renderer.render(world, lens.camera);
    canvas.ariaBusy = String(moving);
    if (!everDrawn) tellApp({ type: 'drawn' });
    everDrawn = true;
  }

  /** Until the person moves it, the camera keeps its focus clear of sheets that grow and windows that turn. */
  const isFollowing = () => !rig.movedByHand && shown?.scene.focus.on !== 'nothing';

  function aim(fly: boolean, focus = shown?.scene.focus) {
    if (!shown || !focus) return;
    const { scene, layout } = shown;
    rig.limits = {
      outlines: layout.storeysOf(scene.level).flatMap((storey) => storey.outlines),
      farthest: overview(scene, layout, lens.screen).distance * 1.5,
    };
    if (fly)
      rig.flyTo(framing({ ...scene, focus }, layout, lens.screen, everDrawn ? rig.pose.bearing : undefined));
  }

  function resize() {
    motion.redraw();
    const screen = new Vector2(canvas.clientWidth, canvas.clientHeight);
    // A frame in a hidden tab has no size, and comes back as it was.
    if (motion.paused || !screen.x || !screen.y || screen.equals(lens.screen)) return;
    rig.pose.anchor.multiply(screen).divide(lens.screen);
    lens.screen.copy(screen);
    lens.aim(rig.pose);
    renderer.setDrawingBufferSize(screen.x, screen.y, Math.min(devicePixelRatio, MOST_PIXELS_A_POINT));
    aim(isFollowing());
  }

  function choose(pixel: Vector2) {
    if (!shown) return;
    const { building, layout, scene } = shown;
    tellApp(labels.at(pixel)?.tapped ?? pick(lens.rayThrough(pixel), building.group, layout, scene.level));
  }

  const hasSize = watchSize(canvas, resize);
  listenForKeys(canvas, rig, { reset: () => aim(true, { on: 'level' }), choose });
  listenForGestures(canvas, rig, choose);

  return {
    zoom: (zoom: number) => rig.glide({ zoom }),
    keepModel(level: number, glb: string) {
      // By now the shaders have compiled, so this does not wait for them.
      if (models.size === 0) rehearse();
      models.set(level, glb);
    },

    /** What has not changed since the last scene is the same object, and is left as it is. */
    async show(scene: MapScene) {
      const kept = shown?.scene.venue === scene.venue ? shown : undefined;
      const changed = (...parts: (keyof MapScene)[]) =>
        parts.some((part) => scene[part] !== kept?.scene[part]);
      const layout = kept?.layout ?? layOut(scene.venue);
      const building = kept?.building ?? createBuilding(renderer, motion, layout, models);
      await Promise.all([building.load(scene.level), hasSize]);
      if (!kept) {
        shown?.building.dispose();
        world.add(building.group);
      }
      shown = { scene, layout, building };
      motion.paused = scene.isCovered;
      resize();

      if (changed('look', 'wording')) dress(canvas, scene);
      if (changed('wording', 'insets')) sight.explain(scene);
      // The first picture that someone sees already holds what they came for.
      const isArrival = !kept || !everDrawn || kept.scene.isCovered;
      motion.instant = scene.look.reduceMotion || isArrival;
      if (changed('level')) building.show(scene.level);
      if (changed('level', 'marks', 'pin', 'route')) overlays.show(scene, kept?.scene, layout);
      if (changed('level', 'marks', 'pin', 'route', 'focus', 'wording', 'look'))
        labels.show(labelsFor(scene, layout));
      if (changed('level', 'focus', 'insets')) {
        const isSent = changed('level') || (changed('focus') && scene.focus.on !== 'nothing');
        aim(isSent || isFollowing());
      }
      motion.instant = scene.look.reduceMotion;
      if (isArrival && scene.pin && changed('focus')) rig.descend();
      motion.redraw();
    },
  };
}
