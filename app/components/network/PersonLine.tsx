import type { Person } from '@brassard/domain/network/schemas';
import { StyleSheet, View } from 'react-native';
import { size, space } from '~/theme';
import { IconTile } from '../IconTile';
import { Excerpt, Ornament, useIsTextLarge } from '../largeText';
import { Monogram } from '../Monogram';
import { Column } from '../Stack';
import { Tappable } from '../Tappable';
import { Txt } from '../Txt';
import { nameOf, roleAndOrganisation } from './personWords';

export const Avatar = ({ person: { name }, size }: { person: Person; size: number }) =>
  name ? (
    <Monogram name={name} size={size} />
  ) : (
    <IconTile icon="account-outline" tone="muted" size={size} round />
  );

interface PersonLineProps {
  person: Person;
  firm?: string | null;
  /** Fits a header: a smaller picture, and one line each, or only the name in large text. */
  compact?: boolean;
  onPress?: () => unknown;
}

/** Someone's picture, name, role and organisation. It takes the rest of its row. */
export function PersonLine({ person, firm, compact, onPress }: PersonLineProps) {
  const detail = person.name ? roleAndOrganisation(person) : firm;
  const lines = compact ? 1 : undefined;
  const isNameOnly = useIsTextLarge() && compact;
  const content = (
    <>
      <Ornament>
        <Avatar person={person} size={compact ? 40 : 48} />
      </Ornament>
      <Column grow>
        <Excerpt weight="semibold" lines={lines} style={styles.name}>
          {nameOf(person, firm)}
        </Excerpt>
        {detail && !isNameOnly ? (
          <Txt size={compact ? 'caption' : 'small'} colour="muted" numberOfLines={lines}>
            {detail}
          </Txt>
        ) : null}
      </Column>
    </>
  );
  return onPress && person.name ? (
    <Tappable onPress={onPress} style={styles.line}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.line}>{content}</View>
  );
}

const styles = StyleSheet.create({
  // An Arabic name would otherwise stand at the far side from its picture.
  name: { textAlign: 'left' },
  line: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
});
