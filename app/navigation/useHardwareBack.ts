import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's Back button to a step within the screen. Without `stepBack`, it leaves the screen as usual. */
export function useHardwareBack(stepBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !stepBack) return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        stepBack();
        return true;
      });
      return () => listener.remove();
    }, [stepBack]),
  );
}
