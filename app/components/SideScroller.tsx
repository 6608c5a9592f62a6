import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '~/theme';

interface SideScrollerProps extends PropsWithChildren {
  gap?: keyof typeof space;
  /** Set it inside padded content, so that the row still runs to the screen's edges. */
  bleed?: boolean;
}

/** A sideways row of chips or cards. */
export const SideScroller = ({ gap = 'sm', bleed, children }: SideScrollerProps) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={[styles.scroller, bleed && styles.bleed]}
    contentContainerStyle={[styles.content, { gap: space[gap] }]}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  bleed: { marginHorizontal: -space.lg },
  content: { flexGrow: 1, paddingHorizontal: space.lg },
});
