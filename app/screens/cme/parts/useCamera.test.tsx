import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { AppState, Linking } from 'react-native';
import { useCamera } from './useCamera';

const mockDevice = { refused: false };
jest.mock('~/store/hooks', () => ({
  useLocalValue: () => [mockDevice.refused, (refused) => Object.assign(mockDevice, { refused })],
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

test('the camera is asked for at the first check-in only, and comes back once Settings allow it', async () => {
  const refusal = { granted: false, canAskAgain: false };
  Camera.getCameraPermissionsAsync.mockResolvedValue(refusal);
  Camera.requestCameraPermissionsAsync.mockResolvedValue(refusal);
  async function visit() {
    const { result } = renderHook(() => useCamera(true));
    await waitFor(() => expect(result.current.trouble).toBe('blocked'));
    return result;
  }

  await visit();
  const camera = await visit();
  await act(() => camera.current.ask());
  expect(Linking.openSettings).toHaveBeenCalled();

  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const [, setAppState] = AppState.addEventListener.mock.lastCall;
  setAppState('active');
  await waitFor(() => expect(camera.current.QrCamera).toBeDefined());
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});
