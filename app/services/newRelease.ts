/** Starts the app afresh if the error may mean that a release has replaced its code. A phone has all of its own. */
export const reloadIfOutdated: (error: unknown) => boolean = () => false;
