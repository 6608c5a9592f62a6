import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '~/theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Excerpt, Ornament } from '../largeText';
import { Column, Row } from '../Stack';
import { Tag, type TagProps } from '../Tag';
import { Txt } from '../Txt';
import { useIsWide } from './useIsWide';

interface ConsoleRowProps {
  title: string;
  /** Under the title on a phone, and a column each on a laptop. */
  facts: string[];
  tags?: (TagProps | false)[];
  leading?: ReactNode;
  onPress(): unknown;
}

export function ConsoleRow({ title, facts, tags, leading, onPress }: ConsoleRowProps) {
  const isWide = useIsWide();
  const cells = facts.map((fact, index) => (
    <Txt key={index} size="small" colour="muted" style={isWide ? styles.cell : styles.fact}>
      {fact}
    </Txt>
  ));
  return (
    <Card onPress={onPress} style={styles.card}>
      <Ornament>{leading}</Ornament>
      <Column grow style={isWide ? styles.across : styles.down}>
        <Excerpt weight="semibold" lines={3} style={isWide && styles.title}>
          {title}
        </Excerpt>
        {isWide ? (
          cells
        ) : (
          <Row wrap gap="md" style={styles.facts}>
            {cells}
          </Row>
        )}
        {tags && (isWide || tags.some(Boolean)) && (
          <Row wrap gap="xs" style={isWide ? styles.cell : styles.tags}>
            {tags.map((tag) => tag && <Tag key={tag.label} {...tag} />)}
          </Row>
        )}
      </Column>
      <Icon name="chevron-right" colour="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingRight: space.sm,
  },
  across: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  down: { gap: 2 },
  title: { flex: 1.8 },
  cell: { flex: 1 },
  facts: { rowGap: 0 },
  fact: { maxWidth: '100%' },
  tags: { marginTop: space.xs },
});
