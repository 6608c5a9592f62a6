import type { RecordStorage } from './services';

/** A phone runs one copy of the app. */
export const watchOtherTabs: RecordStorage['watch'] = undefined;
