import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: () => Asset.fromModule(decoder).uri };

/** Left alone, the library behind expo-camera fetches its decoder from a CDN. This gives it the copy that we serve. */
async function prepareQrDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // The library would otherwise remember the failure, and never try again.
    purgeZXingModule();
    throw error;
  }
}

export async function loadCamera() {
  const { openCamera, QrCamera } = await import('./camera');
  return {
    QrCamera,
    async openCamera(mayAsk: boolean) {
      const access = await openCamera(mayAsk);
      if (access === 'granted') await prepareQrDecoder();
      return access;
    },
  };
}
