import type { Track } from '@brassard/domain/congress/schemas';
import { StyleSheet } from 'react-native';
import { radius, space } from '~/theme';
import { Row } from '../Stack';
import { Tag, type TagProps } from '../Tag';
import { Txt } from '../Txt';
import { useTrackPaint } from './trackPaint';

/** A wrapping row of tags, led by the track's in its own colour. */
export function Tags({ track, tags }: { track?: Track; tags: TagProps[] }) {
  const { ink, tint } = useTrackPaint(track);
  if (!track && tags.length === 0) return null;
  return (
    <Row wrap style={styles.row}>
      {track && (
        <Txt size="caption" weight="semibold" style={[styles.track, { color: ink, backgroundColor: tint }]}>
          {track.name}
        </Txt>
      )}
      {tags.map((tag, index) => (
        <Tag key={index} {...tag} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, marginTop: space.xs },
  track: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.tag,
  },
});
