import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { CrashReporter } from './services';

const STACK_FRAME = /^ +at .+:\d+:\d+\)?$/gm;

/** An error's message can quote what someone typed, so only its type and its stack frames leave the phone. */
function withoutMessage(error: unknown): Error {
  const { name, message, stack = '' } = error instanceof Error ? error : new Error();
  const frames = stack.replace(message, '').match(STACK_FRAME) ?? [];
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}

function censorUncaughtErrors(): void {
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handle(withoutMessage(error), isFatal));
}

async function startCrashlytics(): Promise<(error: Error) => void> {
  // React Native's handler copies the message into a native crash, which Crashlytics hears from launch.
  censorUncaughtErrors();
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  // That call has put Firebase's handler, which sends the message too, in front of ours.
  censorUncaughtErrors();
  return (error) => recordError(crashlytics, error);
}

/** Reports to Crashlytics in a build that has Firebase's file for this platform, and nowhere otherwise. */
export function createCrashReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.crashlytics?.[Platform.OS]) return { report: () => {} };
  const started = startCrashlytics().catch(() => undefined);
  return { report: (error) => void started.then((record) => record?.(withoutMessage(error))) };
}
