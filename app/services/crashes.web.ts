import type { CrashReporter } from './services';

/** Crashlytics has no browser side, so errors go to the browser's own console. */
export const createCrashReporter = (): CrashReporter => ({ report: (error) => reportError(error) });
