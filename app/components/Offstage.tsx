import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useFocusReturn } from './useFocusReturn';

/** Keeps a page that is out of view, with its layout and scroll position, away from the keyboard and screen readers. */
export const Offstage = ({
  when,
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'> & { when: boolean }) => (
  <View {...useFocusReturn(!when)} aria-hidden={when} style={[styles.fill, style, when && styles.hidden]}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: Platform.select<object>({ web: { visibility: 'hidden' }, default: {} }),
});
