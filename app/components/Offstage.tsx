import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** Keeps a page that is out of view, with its layout and scroll position, away from the keyboard and screen readers. */
export const Offstage = ({ when, children }: PropsWithChildren<{ when: boolean }>) => (
  <View aria-hidden={when} style={[styles.fill, when && styles.hidden]}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: Platform.select<object>({ web: { visibility: 'hidden' }, default: {} }),
});
