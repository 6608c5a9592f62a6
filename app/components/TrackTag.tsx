import type { Track } from '@brassard/domain/congress/schemas';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '~/theme';
import { useTrackPaint } from './agenda/trackPaint';
import { Txt } from './Txt';

/** A track's name in its own colour. */
export const TrackTag = memo(function TrackTag({ track }: { track: Track }) {
  const { ink, tint } = useTrackPaint(track);
  return (
    <Txt size="caption" weight="semibold" style={[styles.tag, { color: ink, backgroundColor: tint }]}>
      {track.name}
    </Txt>
  );
});

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.tag },
});
