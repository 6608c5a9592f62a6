import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Modal,
  Platform,
  ScrollView,
  Text,
  TextInput,
} from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import '~/locales/i18n';
import { Callout } from './Callout';
import { EntryProblem } from './form/entry';
import { KeyboardRoom } from './KeyboardRoom';
import { PageScroller } from './PageScroller';
import { Sheet } from './Sheet';
import { showToast, ToastHost } from './toast';

jest.mock('./Icon', () => ({ Icon: () => null }));
jest.useFakeTimers();

test('a toast that comes as the app starts is not lost', () => {
  render(<ToastHost />);
  act(() => showToast({ title: 'Not sent' }));
  act(() => jest.advanceTimersByTime(500));
  expect(screen.getByText('Not sent')).toBeTruthy();
});

test('a toast shows above an open sheet, and outlasts it', () => {
  const app = (isOpen) => (
    <KeyboardRoom>
      <ToastHost />
      {isOpen && <Sheet title="Menu" onClose={() => {}} />}
    </KeyboardRoom>
  );
  render(app(false));
  act(() => jest.runOnlyPendingTimers());
  screen.rerender(app(true));
  act(() => showToast({ title: 'Copied' }));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Copied')).toBeTruthy();
  screen.rerender(app(false));
  expect(screen.getByText('Copied')).toBeTruthy();
});

test('no room is kept for the home bar while the keyboard covers it', () => {
  const Inset = () => <Text>{useSafeAreaInsets().bottom}</Text>;
  render(
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <KeyboardRoom>
        <Inset />
      </KeyboardRoom>
    </SafeAreaInsetsContext>,
  );
  const keyboard = (change) =>
    act(() =>
      DeviceEventEmitter.emit({ ios: 'keyboardWill', android: 'keyboardDid' }[Platform.OS] + change, {
        endCoordinates: { screenY: 500, height: 344 },
      }),
    );
  keyboard('Show');
  expect(screen.getByText('0')).toBeTruthy();
  keyboard('Hide');
  expect(screen.getByText('34')).toBeTruthy();
});

test('iOS is made to scroll to a field that the keyboard has covered', () => {
  const field = { measureLayout: (_content, onMeasured) => onMeasured(0, 500, 320, 100) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<PageScroller />);
  const scroller = screen.UNSAFE_getByType(ScrollView);
  for (const height of [700, 350]) fireEvent(scroller, 'layout', { nativeEvent: { layout: { height } } });
  expect(scroller.instance.scrollTo.mock.calls).toEqual({ ios: [[{ y: 266 }]], android: [] }[Platform.OS]);
});

test('a screen reader hears errors as they appear, and not mere notes', () => {
  const { mock } = AccessibilityInfo.announceForAccessibility.mockClear();
  render(
    <>
      <Callout message="Doors open at 09:45" />
      <Callout tone="red" message="Not registered" />
      <EntryProblem message="Enter a name" />
    </>,
  );
  expect(mock.calls.map(([text]) => text.trim())).toEqual(['Not registered', 'Enter a name']);
});
