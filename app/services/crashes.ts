import Constants from 'expo-constants';
import type { CrashReporter } from './services';

/** An error's message can quote what someone typed, so only its type and its stack frames leave the phone. */
function withoutMessage(error: unknown): Error {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  return Object.assign(new Error(name), { stack: stack.replace(message, '') });
}

/** Reports to Crashlytics in a build that has Firebase's files, and nowhere otherwise. */
export function createCrashReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.crashlytics) return { report: () => {} };
  return {
    report(error) {
      import('@react-native-firebase/crashlytics')
        .then(({ getCrashlytics, recordError }) => recordError(getCrashlytics(), withoutMessage(error)))
        .catch(() => {});
    },
  };
}
