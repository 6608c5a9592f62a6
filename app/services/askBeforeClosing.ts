/** Has the system ask before the app is closed, until the returned function is called. A phone offers no such thing. */
export const askBeforeClosing = (): (() => void) => () => {};
