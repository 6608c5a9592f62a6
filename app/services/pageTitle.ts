/** Names the browser's tab and its entry in the history, until the result is called. A phone has neither. */
export const holdPageTitle: (title: string) => (() => void) | undefined = () => undefined;
