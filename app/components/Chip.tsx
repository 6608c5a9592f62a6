import { radius, size, space, themedStyles } from '~/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  selected?: boolean;
  icon?: IconName;
  /** A `menu` chip opens a sheet of choices. */
  kind?: 'checkbox' | 'radio' | 'menu' | 'button';
  disabled?: boolean;
}

export function Chip({ label, onPress, selected = false, icon, kind = 'checkbox', disabled }: ChipProps) {
  const styles = useStyles();
  const colour = selected ? 'onTone' : 'ink';
  const leading = icon ?? (selected ? 'check' : undefined);
  const toggle = (kind === 'checkbox' || kind === 'radio') && { role: kind, 'aria-checked': selected };
  return (
    <Tappable {...toggle} onPress={onPress} disabled={disabled} style={styles.target}>
      <Row gap="xs" style={[styles.pill, selected && styles.selected]}>
        {leading && <Icon name={leading} size={18} colour={colour} />}
        <Txt size="small" weight="semibold" colour={colour} style={styles.label}>
          {label}
        </Txt>
        {kind === 'menu' && !selected && <Icon name="chevron-down" size={18} />}
      </Row>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  target: {
    minHeight: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
  },
  pill: {
    justifyContent: 'center',
    minWidth: size.target,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  selected: { borderColor: colours.plum, backgroundColor: colours.plum },
  label: { flexShrink: 1 },
}));
