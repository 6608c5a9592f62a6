import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, size, space, useColours, type Tone } from '~/theme';
import { Icon, type IconName } from '../Icon';
import { Tappable, type TappableProps } from '../Tappable';
import { Txt } from '../Txt';

export interface Action {
  label: string;
  onPress(): unknown;
  icon?: IconName;
  busy?: boolean;
}

interface ActionButtonProps extends Action, Pick<TappableProps, 'disabled' | 'aria-label' | 'style'> {
  look?: 'filled' | 'outlined' | 'plain';
  tone?: Tone;
  compact?: boolean;
  /** Takes the rest of its row. */
  grow?: boolean;
}

export function ActionButton({
  label,
  onPress,
  icon,
  busy,
  look = 'filled',
  tone = 'plum',
  compact,
  grow,
  style,
  ...props
}: ActionButtonProps) {
  const colours = useColours();
  const ink = look === 'filled' ? 'onTone' : tone;
  const paint = {
    backgroundColor: look === 'filled' ? colours[tone] : 'transparent',
    borderColor: look === 'plain' ? 'transparent' : colours[tone],
  };
  return (
    <Tappable
      {...props}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, compact && styles.compact, grow && styles.grow, paint, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} colour={ink} />
      )}
      <Txt size={compact ? 'small' : 'body'} weight="bold" colour={ink} centred style={styles.label}>
        {label}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: size.button,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.md },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
