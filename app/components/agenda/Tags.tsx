import type { Track } from '@brassard/domain/congress/schemas';
import { StyleSheet } from 'react-native';
import { space } from '~/theme';
import { Row } from '../Stack';
import { Tag, type TagProps } from '../Tag';
import { TrackTag } from '../TrackTag';

/** A wrapping row of tags, led by the track's in its own colour. */
export function Tags({ track, tags }: { track?: Track; tags: TagProps[] }) {
  if (!track && tags.length === 0) return null;
  return (
    <Row wrap style={styles.row}>
      {track && <TrackTag track={track} />}
      {tags.map((tag, index) => (
        <Tag key={index} {...tag} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 6, marginTop: space.xs } });
