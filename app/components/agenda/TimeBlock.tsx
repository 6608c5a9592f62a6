import { View, type ViewStyle } from 'react-native';
import { space, themedStyles } from '~/theme';
import { Excerpt } from '../largeText';
import type { TagProps } from '../Tag';
import { Tappable } from '../Tappable';
import { Txt } from '../Txt';
import { Tags } from './Tags';
import type { Paint } from './trackPaint';

/** The room left between two blocks. */
export const BLOCK_GAP = 4;

export interface BlockPlace {
  frame: Pick<ViewStyle, 'top' | 'left' | 'width' | 'height'>;
  /** Gives the height that its text needs. */
  onMeasure(height: number): void;
}

interface TimeBlockProps extends BlockPlace {
  title: string;
  lines: string[];
  tags?: TagProps[];
  /** Without it, the block is an outline of free time. */
  paint?: Paint;
  hasWarning?: boolean;
  isCancelled?: boolean;
  onPress(): void;
}

/** A session, a meeting or free time on the timeline. */
export function TimeBlock({
  title,
  lines,
  tags = [],
  paint,
  hasWarning,
  isCancelled,
  frame,
  onMeasure,
  onPress,
}: TimeBlockProps) {
  const styles = useStyles();
  const surface = paint ? { backgroundColor: paint.tint, borderColor: paint.tint } : styles.free;
  return (
    <Tappable onPress={onPress} style={[styles.block, surface, hasWarning && styles.warning, frame]}>
      <View onLayout={({ nativeEvent }) => onMeasure(nativeEvent.layout.height)} style={styles.content}>
        <Excerpt size="small" weight="bold" lines={5} style={isCancelled && styles.struck}>
          {title}
        </Excerpt>
        {lines.map((line) => (
          <Txt key={line} size="caption" colour="muted" style={paint && { color: paint.ink }}>
            {line}
          </Txt>
        ))}
        <Tags tags={tags} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  block: { position: 'absolute', borderRadius: space.md, borderWidth: 1, overflow: 'hidden' },
  free: { borderStyle: 'dashed', borderColor: `${colours.muted}66`, backgroundColor: colours.page },
  warning: { borderColor: colours.amber },
  content: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
  },
  struck: { textDecorationLine: 'line-through' },
}));
