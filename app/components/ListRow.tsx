import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { space, themedStyles, type Tone } from '~/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Ornament } from './largeText';
import { Column } from './Stack';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';

export interface ListRowProps extends Pick<TappableProps, 'onPress' | 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
  /** In place of the arrow. It may be a control only when the row itself is not pressed. */
  trailing?: ReactNode;
}

export function ListRow({ title, detail, icon, tone, leading, trailing, ...press }: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon ? (
        <Ornament>
          <IconTile icon={icon} tone={tone} />
        </Ornament>
      ) : (
        leading
      )}
      <Column grow>
        <Txt weight="semibold" colour={tone === 'red' ? 'red' : 'ink'}>
          {title}
        </Txt>
        {detail ? (
          <Txt size="small" colour="muted">
            {detail}
          </Txt>
        ) : null}
      </Column>
      {trailing ?? (press.onPress && <Icon name="chevron-right" colour="muted" />)}
    </>
  );
  return press.onPress ? (
    <Tappable {...press} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** Rows in one card, with a line between each two. */
export function ListGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 52, paddingVertical: 10 },
  group: { gap: 0, paddingVertical: space.xs },
  divided: { borderTopWidth: 1, borderTopColor: colours.line },
}));
