import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '~/theme';
import { Card } from '../Card';
import { Excerpt, Ornament } from '../largeText';
import { Column, Row } from '../Stack';
import { Tag, type TagProps } from '../Tag';
import { Txt } from '../Txt';

interface ConsoleRowProps {
  title: string;
  facts: string[];
  tags?: (TagProps | false)[];
  leading?: ReactNode;
  onPress(): unknown;
}

export const ConsoleRow = ({ title, facts, tags, leading, onPress }: ConsoleRowProps) => (
  <Card onPress={onPress} style={styles.card}>
    <Ornament>{leading}</Ornament>
    <Column grow style={styles.words}>
      <Excerpt weight="semibold" lines={3}>
        {title}
      </Excerpt>
      <Row wrap gap="md" style={styles.facts}>
        {facts.filter(Boolean).map((fact, index) => (
          <Txt key={index} size="small" colour="muted" style={styles.fact}>
            {fact}
          </Txt>
        ))}
      </Row>
      {tags?.some(Boolean) && (
        <Row wrap gap="xs" style={styles.tags}>
          {tags.map((tag) => tag && <Tag key={tag.label} {...tag} />)}
        </Row>
      )}
    </Column>
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { gap: 2 },
  facts: { rowGap: 0 },
  fact: { maxWidth: '100%' },
  tags: { marginTop: space.xs },
});
