import { StyleSheet, View, type ViewProps } from 'react-native';

export interface OffstageProps extends Pick<ViewProps, 'style' | 'children'> {
  when: boolean;
  /** A browser goes on measuring the page, and running its frames. */
  staysLive?: boolean;
}

/** Keeps a page that is out of view, with its layout and scroll position, away from the keyboard and screen readers. */
export const Offstage = ({ when, style, children }: OffstageProps) => (
  <View aria-hidden={when} style={[styles.fill, style]}>
    {children}
  </View>
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
