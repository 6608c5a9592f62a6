import { Pressable, StyleSheet, type ViewProps } from 'react-native';
import { oncePerTap } from './doubleTap';

export interface TappableProps extends Pick<
  ViewProps,
  'children' | 'style' | 'role' | 'accessibilityHint' | Extract<keyof ViewProps, `aria-${string}`>
> {
  disabled?: boolean;
  onPress?: () => unknown;
  /** For a stepper. Anything else takes a double tap as one. */
  repeats?: boolean;
  /** Phones only, so a tap must lead to the same place. */
  onLongPress?: () => void;
}

/** Anything that can be pressed. It dims under the finger. */
export const Tappable = ({ style, disabled, role = 'button', onPress, repeats, ...props }: TappableProps) => (
  <Pressable
    {...props}
    role={role}
    disabled={disabled}
    onPress={onPress && (repeats ? () => void onPress() : oncePerTap(onPress))}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
  />
);

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
