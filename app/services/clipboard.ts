import { setStringAsync } from 'expo-clipboard';

/** Says whether it worked, which a browser may not allow. */
export const copyText = (text: string): Promise<boolean> => setStringAsync(text);
