import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

const TOGGLES = ['checkbox', 'radio', 'switch', 'tab'];

/** Anything that can be pressed. It dims under the finger. */
export function Tappable({ style, disabled, role = 'button', onPress, ...props }: TappableProps) {
  // In a browser, Pressable answers the space bar only as a button.
  const keys = Platform.OS === 'web' &&
    TOGGLES.includes(role) && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ' || disabled) return;
        event.preventDefault();
        onPress?.();
      },
    };
  return (
    <Pressable
      {...props}
      {...(keys as object)}
      role={role}
      disabled={disabled}
      onPress={onPress && (() => void onPress())}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
