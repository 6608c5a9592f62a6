import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createCrashReporter } from './crashes';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const FRAME = '    at send (address at index.bundle:1:81234)';
const TYPED = 'Ana Reyes, ana@example.org, wrote:\n    at the north gate, 14:30:00';
const hermesError = () =>
  Object.assign(new TypeError(TYPED), { stack: `TypeError: ${TYPED}\n${FRAME}`, cause: TYPED });
const CENSORED = { name: 'TypeError', message: 'TypeError', stack: `TypeError\n${FRAME}`, cause: undefined };

const contentsOf = ({ name, message, stack, cause }) => ({ name, message, stack, cause });
const settle = () => new Promise((resolve) => setTimeout(resolve));
const reactNativeHandler = jest.fn();
const firebaseHandler = jest.fn();

function reporterWithFirebaseOn(hasFile) {
  Constants.expoConfig.extra.crashlytics = { ios: hasFile('ios'), android: hasFile('android') };
  return createCrashReporter();
}
const thisPlatform = (platform) => platform === Platform.OS;

beforeEach(() => {
  jest.clearAllMocks();
  ErrorUtils.setGlobalHandler(reactNativeHandler);
  getCrashlytics.mockImplementation(() => ErrorUtils.setGlobalHandler(firebaseHandler));
});

test("the other platform's Firebase file starts nothing here", async () => {
  reporterWithFirebaseOn((platform) => !thisPlatform(platform)).report(hermesError());
  await settle();
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(ErrorUtils.getGlobalHandler()).toBe(reactNativeHandler);
});

test('a report has the type and the frames of an error, and nothing that anyone typed', async () => {
  const { report } = reporterWithFirebaseOn(thisPlatform);
  report(hermesError());
  report(TYPED);
  await settle();
  expect(recordError.mock.calls.map(([, error]) => contentsOf(error))).toEqual([
    CENSORED,
    { name: 'Error', message: 'Error', stack: expect.not.stringMatching(/Reyes|gate/) },
  ]);
});

test('so has an uncaught error, before and after Firebase has loaded', async () => {
  reporterWithFirebaseOn(thisPlatform);
  ErrorUtils.reportFatalError(hermesError());
  await settle();
  ErrorUtils.reportFatalError(hermesError());
  for (const handler of [reactNativeHandler, firebaseHandler])
    expect(handler.mock.calls.map(([error, isFatal]) => [contentsOf(error), isFatal])).toEqual([
      [CENSORED, true],
    ]);
});

test('a Firebase that cannot start does not stop the app', async () => {
  getCrashlytics.mockImplementation(() => {
    throw new Error('No Firebase App has been created');
  });
  reporterWithFirebaseOn(thisPlatform).report(hermesError());
  await settle();
  expect(getCrashlytics).toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});
