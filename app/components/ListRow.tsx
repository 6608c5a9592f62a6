import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { space, themedStyles, type Tone } from '~/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Ornament, TextColumn } from './largeText';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';

export interface ListRowProps extends Pick<
  TappableProps,
  'onPress' | 'role' | 'aria-checked' | 'aria-expanded' | 'disabled'
> {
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
      <TextColumn least={press.onPress ? 0 : undefined}>
        <Txt weight="semibold" colour={tone === 'red' ? 'red' : 'ink'}>
          {title}
        </Txt>
        {detail ? (
          <Txt size="small" colour="muted">
            {detail}
          </Txt>
        ) : null}
      </TextColumn>
      {trailing ?? (press.onPress && <Icon name="chevron-right" colour="muted" />)}
    </>
  );
  return press.onPress ? (
    <Tappable {...press} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={[styles.row, styles.withControl]}>{content}</View>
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
  withControl: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  group: { gap: 0, paddingVertical: space.xs },
  divided: { borderTopWidth: 1, borderTopColor: colours.line },
}));
