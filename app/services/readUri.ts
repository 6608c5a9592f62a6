import { File } from 'expo-file-system';

/** The bytes of a file that a picker returned. */
export const readUri = (uri: string): Promise<Uint8Array<ArrayBuffer>> => new File(uri).bytes();
