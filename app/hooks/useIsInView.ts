import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether this screen is on top, and the app in front. */
export function useIsInView(): boolean {
  const isInFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  return useIsFocused() && isInFront;
}
