import { CommonActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ScreenName } from './params';

/** After the screen has slid in, and before anyone has read it. */
const PAUSE_MS = 300;

/** Draws the likeliest next screen out of sight, so that opening it only uncovers it. */
export function useReadyBehind(name: ScreenName): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => navigation.dispatch(CommonActions.preload(name)), PAUSE_MS);
      return () => clearTimeout(timer);
    }, [navigation, name]),
  );
}
