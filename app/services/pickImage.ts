import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

/** The address of a picture from the photo library, or null when the user cancels. The system's picker needs no permission. */
export async function pickImage(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // An iPhone would otherwise hand over HEIC, which the server cannot read.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0]?.uri ?? null;
}
