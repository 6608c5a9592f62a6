import { StyleSheet } from 'react-native';
import { space, type Tone } from '~/theme';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Excerpt, Ornament } from '../largeText';
import { LinkedText } from '../LinkedText';
import { Column, Row } from '../Stack';
import { Tag } from '../Tag';
import { Txt } from '../Txt';

export interface NoticeCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  text: string;
  /** The small line at the foot, such as a time. */
  caption: string;
  flag?: string;
  /** A card that leads somewhere shortens a long text. One that does not shows it all, with its links. */
  onPress?: () => void;
}

const LINES_OF_A_PREVIEW = 8;

/** An inbox item or a note in a list. */
export const NoticeCard = ({ icon, tone, title, text, caption, flag, onPress }: NoticeCardProps) => (
  <Card onPress={onPress} style={styles.card}>
    <Ornament>
      <IconTile icon={icon} tone={tone} />
    </Ornament>
    <Column grow gap="xs">
      <Txt weight="semibold">{title}</Txt>
      {text !== '' &&
        (onPress ? (
          <Excerpt size="small" lines={LINES_OF_A_PREVIEW}>
            {text}
          </Excerpt>
        ) : (
          <LinkedText text={text} size="small" />
        ))}
      <Row wrap>
        {flag ? <Tag label={flag} /> : null}
        <Txt size="caption" colour="muted">
          {caption}
        </Txt>
      </Row>
    </Column>
  </Card>
);

const styles = StyleSheet.create({ card: { flexDirection: 'row', gap: space.md, marginBottom: space.md } });
