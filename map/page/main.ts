import type { AppMessage, MapScene } from '../messages';
import { listenToApp, tellApp } from './bridge';
import { createViewer } from './viewer';

function giveUp(error: unknown) {
  console.warn(error);
  tellApp({ type: 'cannotDraw' });
}

/** Phones take the context from an app in the background, and give no new one until it is back. */
function reportLostContext() {
  if (document.hidden) document.addEventListener('visibilitychange', reportLostContext, { once: true });
  else tellApp({ type: 'contextLost' });
}

function start() {
  // The app's answer waits until this script has run, so it can be on its way while WebGL starts.
  tellApp({ type: 'ready' });
  const canvas = document.body.appendChild(document.createElement('canvas'));
  canvas.tabIndex = 0;
  canvas.setAttribute('role', 'img');
  canvas.addEventListener('webglcontextlost', reportLostContext);
  const viewer = createViewer(canvas);
  let scene: MapScene | undefined;

  async function obey(message: AppMessage) {
    if (message.type === 'zoom') return viewer.zoom(message.factor);
    if (message.type === 'model') return viewer.keepModel(message.level, message.glb);
    scene = message.type === 'show' ? message.scene : scene && { ...scene, ...message.changes };
    if (scene) await viewer.show(scene);
  }

  // Labels are measured once, so the font comes first. Messages then take turns, since models load slowly.
  let turn: Promise<unknown> = document.fonts.load('700 1em Raleway').catch(console.warn);
  listenToApp((message) => (turn = turn.then(() => obey(message)).catch(giveUp)));
}

try {
  start();
} catch (error) {
  giveUp(error);
}
