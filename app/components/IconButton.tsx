import { StyleSheet } from 'react-native';
import { useRowTranslator } from '~/locales/useLanguage';
import { size, type ColourName } from '~/theme';
import { CountDot } from './CountDot';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  colour?: ColourName;
  /** How many new things wait behind it. */
  count?: number;
}

export function IconButton({ icon, label, colour, count = 0, style, ...props }: IconButtonProps) {
  const t = useRowTranslator();
  return (
    <Tappable
      {...props}
      aria-label={count > 0 ? t('common.withCount', { label, count }) : label}
      style={[styles.target, style]}
    >
      <Icon name={icon} colour={colour} />
      {count > 0 && <CountDot count={count} style={styles.count} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: size.target,
    height: size.target,
    borderRadius: size.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { position: 'absolute', top: 2, right: 0 },
});
