import { readAppMessage, type PageMessage } from '@brassard/map/messages';
import { jest } from '@jest/globals';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Camera, PermissionStatus } from 'expo-camera';
import { DeviceEventEmitter } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

// What iOS and Android do to the app.

interface Node {
  type: unknown;
  children: unknown[];
}

export const followLink = (path: string) =>
  act(async () => DeviceEventEmitter.emit('url', { url: `brassard://${path}` }));

export function answerCameraRequest(granted: boolean): void {
  const status = granted ? PermissionStatus.GRANTED : PermissionStatus.DENIED;
  for (const call of ['getCameraPermissionsAsync', 'requestCameraPermissionsAsync'] as const) {
    jest.spyOn(Camera, call).mockResolvedValue({ granted, status, canAskAgain: true, expires: 'never' });
  }
}

/** A browser shows text that is outside a `Text`, and a phone does not. */
export const strayText = (): string[] =>
  screen.UNSAFE_root.findAll(({ type }: Node) => typeof type === 'string' && type !== 'Text').flatMap(
    ({ children }: Node) => children.filter((child) => typeof child === 'string'),
  );

export const pressAndroidBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

/** Drags the topmost sheet's grip slowly down by so many points. */
export async function dragSheet(translationY: number): Promise<void> {
  const gesture = screen.UNSAFE_getAllByType(GestureDetector).at(-1)?.props.gesture;
  await act(async () => fireGestureHandler(gesture, [{ translationY: 0 }, { translationY, velocityY: 0 }]));
}

const { dispatchCommand } = jest.requireMock<{
  dispatchCommand: jest.Mock<(view: unknown, name: string, values: unknown[]) => void>;
}>('react-native/Libraries/ReactNative/RendererProxy');

/** The page in the map's WebView. */
export const mapPage = {
  async says(message: PageMessage): Promise<void> {
    const nativeEvent = { data: JSON.stringify(message) };
    await fireEventAsync(await screen.findByLabelText('Venue map'), 'message', { nativeEvent });
  },
  /** A message that the page could not read is null. */
  heard: () =>
    dispatchCommand.mock.calls
      .filter(([, name]) => name === 'postMessage')
      .map(([, , [text]]) => readAppMessage(text)),
};
