import { useEffect, useEffectEvent, useState, type ComponentType } from 'react';
import { AppState, Linking } from 'react-native';
import type { CameraAccess, QrCameraProps } from '~/services/camera';
import { loadCamera } from '~/services/loadCamera';
import { useLocalValue } from '~/store/hooks';
import type { LocalValue } from '~/store/localValues';

const cameraRefused: LocalValue<boolean> = { name: 'cameraRefused', owner: 'device', initial: false };

interface CameraState {
  /** Present once the camera can be shown. */
  QrCamera?: ComponentType<QrCameraProps>;
  trouble?: Exclude<CameraAccess, 'granted'> | 'failed';
}

export type Camera = ReturnType<typeof useCamera>;

/** Asks for the camera when it is first wanted. After a refusal, only `ask` does. */
export function useCamera(isWanted: boolean) {
  const [wasRefused, setRefused] = useLocalValue(cameraRefused);
  const [state, setState] = useState<CameraState>({});
  const fail = () => setState({ trouble: 'failed' });

  async function open(mayAsk: boolean): Promise<void> {
    const { openCamera, QrCamera } = await loadCamera();
    const access = await openCamera(mayAsk);
    setRefused(access !== 'granted');
    setState(access === 'granted' ? { QrCamera } : { trouble: access });
  }

  const openUnprompted = useEffectEvent(() => void open(!wasRefused).catch(fail));
  const isDue = isWanted && !state.QrCamera && !state.trouble;
  useEffect(() => {
    if (isDue) openUnprompted();
  }, [isDue]);

  const isBlocked = state.trouble === 'blocked';
  useEffect(() => {
    if (!isBlocked) return;
    const returning = AppState.addEventListener('change', (app) => app === 'active' && openUnprompted());
    return () => returning.remove();
  }, [isBlocked]);

  return { ...state, fail, ask: () => (isBlocked ? Linking.openSettings() : open(true).catch(fail)) };
}
