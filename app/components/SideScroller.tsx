import { createContext, use, useCallback, useRef, type PropsWithChildren } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type LayoutRectangle,
} from 'react-native';
import { space } from '~/theme';

interface SideScrollerProps extends PropsWithChildren {
  gap?: keyof typeof space;
  /** Set it inside padded content, so that the row still runs to the screen's edges. */
  bleed?: boolean;
}

const Reveal = createContext<((item: LayoutRectangle) => void) | null>(null);

/** A sideways row of chips or cards. */
export function SideScroller({ gap = 'sm', bleed, children }: SideScrollerProps) {
  const window = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const reveal = useCallback(
    ({ x, width }: LayoutRectangle) => {
      const needed = Math.min(x + width + space.xxl - window.width, x - space.lg);
      if (needed > offset.current) scroller.current?.scrollTo({ x: needed, animated: false });
    },
    [window.width],
  );

  return (
    <ScrollView
      ref={scroller}
      horizontal
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.x)}
      scrollEventThrottle={16}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, bleed && styles.bleed]}
      contentContainerStyle={[styles.content, { gap: space[gap] }]}
    >
      <Reveal value={reveal}>{children}</Reveal>
    </ScrollView>
  );
}

/** For a chip, which grows when it is chosen. Its row then moves just enough to show it whole, and that more follows. */
export function KeptInView({ when, children }: PropsWithChildren<{ when: boolean }>) {
  const reveal = use(Reveal);
  const lastWidth = useRef(0);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A phone also tells of a chip that another one has only pushed along.
    if (when && Math.abs(layout.width - lastWidth.current) > 1) reveal?.(layout);
    lastWidth.current = layout.width;
  }
  return <View onLayout={onLayout}>{children}</View>;
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  bleed: { marginHorizontal: -space.lg },
  content: { flexGrow: 1, paddingHorizontal: space.lg },
});
