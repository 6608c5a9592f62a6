import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { size, space } from '~/theme';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Excerpt } from '../largeText';
import { Txt } from '../Txt';

interface EntryCardProps {
  title: string;
  whenAndWhere: string;
  people?: string;
  tags: ReactNode;
  isOver: boolean;
  isCancelled?: boolean;
  /** Is given the style that lays it over the top right corner. */
  control?(style: ViewStyle): ReactNode;
  onPress(): void;
}

/** With a title of two lines, and the space below it. */
export const ENTRY_CARD_HEIGHT = 170;
const ICON = 16;

const Fact = ({ icon, text }: { icon: IconName; text: string }) => (
  <>
    <Icon name={icon} size={ICON} colour="muted" style={styles.factIcon} />
    <Excerpt size="small" colour="muted" lines={2} style={styles.factText}>
      {text}
    </Excerpt>
  </>
);

/** A session or a meeting, as a whole row of a list. */
export const EntryCard = ({
  title,
  whenAndWhere,
  people,
  tags,
  isOver,
  isCancelled,
  control,
  onPress,
}: EntryCardProps) => (
  <>
    <Card onPress={onPress} style={[styles.card, (isOver || isCancelled) && styles.faded]}>
      <Txt
        weight="semibold"
        colour={isOver || isCancelled ? 'muted' : 'ink'}
        style={[styles.title, isCancelled && styles.struck]}
      >
        {title}
      </Txt>
      <Fact icon="clock-outline" text={whenAndWhere} />
      {people ? <Fact icon="account-outline" text={people} /> : null}
      {tags}
    </Card>
    {control?.(styles.control)}
  </>
);

const styles = StyleSheet.create({
  card: { gap: space.xs, marginBottom: space.md, paddingVertical: 14 },
  faded: { backgroundColor: 'transparent' },
  title: { marginRight: size.target - space.md },
  struck: { textDecorationLine: 'line-through' },
  // The icon gives its height back, and so stands beside the text with no row around the two.
  factIcon: { lineHeight: ICON, marginTop: 2, marginBottom: -ICON - space.xs - 2 },
  factText: { marginLeft: ICON + 6 },
  control: { position: 'absolute', top: space.xs, right: space.xs },
});
