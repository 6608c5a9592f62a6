import { Camera, CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

/** When `blocked`, only the phone's settings can allow it again. */
export type CameraAccess = 'granted' | 'refused' | 'blocked';

export async function openCamera(mayAsk: boolean): Promise<CameraAccess> {
  const known = await Camera.getCameraPermissionsAsync();
  const { granted, canAskAgain } =
    mayAsk && !known.granted ? await Camera.requestCameraPermissionsAsync() : known;
  if (!granted) return canAskAgain ? 'refused' : 'blocked';
  return 'granted';
}

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

export interface QrCameraProps {
  /** Called once. Mount the camera again to read another code. */
  onRead(text: string): void;
  onFailure(): void;
}

export function QrCamera({ onRead, onFailure }: QrCameraProps) {
  // The camera reports a code in every frame, and to the first callback that it was given.
  const reader = useRef({ onRead, hasRead: false });
  useEffect(() => {
    reader.current.onRead = onRead;
  });

  function read({ data }: BarcodeScanningResult) {
    if (reader.current.hasRead) return;
    reader.current.hasRead = true;
    reader.current.onRead(data);
  }

  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={read}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
