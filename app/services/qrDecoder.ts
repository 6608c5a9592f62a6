/** A phone's own camera software reads QR codes. */
export const prepareQrDecoder = (): Promise<void> => Promise.resolve();
