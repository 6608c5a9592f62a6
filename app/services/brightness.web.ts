/** Browsers give a page no say in the screen's brightness. */
export const raiseBrightness = async (): Promise<() => Promise<void>> => () => Promise.resolve();
