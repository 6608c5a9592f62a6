import { openCamera, QrCamera } from './camera';

/** A phone has the scanner built in. A browser downloads it when it is first wanted. */
export const loadCamera = async () => ({ openCamera, QrCamera });
