import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { raiseBrightness } from './brightness';

/** A code can be read off a dim screen too. */
const ignore = () => {};

let holders = 0;
let restoreBrightness: (() => Promise<void>) | undefined;
/** Changes run in turn, or a quick return would take our own full brightness for the user's. */
let lastChange = Promise.resolve();

async function change(readable: boolean): Promise<void> {
  if (readable) {
    activateKeepAwakeAsync().catch(ignore);
    restoreBrightness ??= await raiseBrightness();
  } else {
    deactivateKeepAwake().catch(ignore);
    await restoreBrightness?.();
    restoreBrightness = undefined;
  }
}

function setReadable(readable: boolean): void {
  lastChange = lastChange.then(() => change(readable)).catch(ignore);
}

/** Keeps the screen awake and at full brightness while the app is in front. Returns how to let go. */
export function holdScreenReadable(): () => void {
  holders++;
  setReadable(true);
  const watching = AppState.addEventListener('change', (state) => setReadable(state === 'active'));
  return () => {
    watching.remove();
    setReadable(--holders > 0);
  };
}
