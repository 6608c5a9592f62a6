import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { openCamera, QrCamera } from './camera';

jest.mock('expo-camera', () => ({
  CameraView: jest.fn(() => null),
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

test('five callbacks for one code make one reading, which goes to the latest handler', () => {
  const [stale, latest] = [jest.fn(), jest.fn()];
  const { rerender } = render(<QrCamera onRead={stale} />);
  const [{ onBarcodeScanned }] = CameraView.mock.lastCall;
  rerender(<QrCamera onRead={latest} />);

  for (let frame = 0; frame < 5; frame++) onBarcodeScanned({ data: 'ACE347' });
  expect(latest.mock.calls).toEqual([['ACE347']]);
  expect(stale).not.toHaveBeenCalled();
});

test('the user is asked only when that is allowed', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  expect(await openCamera(false)).toBe('refused');
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();

  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  expect(await openCamera(true)).toBe('blocked');
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
  expect(await openCamera(true)).toBe('granted');
});
