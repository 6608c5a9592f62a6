import { loadAsync } from 'expo-font';
import { fontFiles } from './fontFiles';

/** Never rejects: the system's font is better than no app. */
export const loadFonts = (): Promise<void> => loadAsync(fontFiles).catch(() => {});
