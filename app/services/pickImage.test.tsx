import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickImage } from './pickImage';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

test('gives the chosen picture, in a format that the server reads', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/logo.png' }] });
  expect(await pickImage()).toBe('file:///cache/logo.png');
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: 'images',
    preferredAssetRepresentationMode: 'compatible',
  });
});

test('gives nothing when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickImage()).toBeNull();
});
