import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { size, space, themedStyles } from '~/theme';
import { useReducedMotion } from './motion/reducedMotion';
import { Offstage } from './Offstage';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface SegmentsProps<Key> {
  segments: { key: Key; title: string }[];
  selected: Key;
  onSelect(key: Key): void;
  /** Called for a segment once it has been opened. Its state is then kept. */
  children(key: Key): ReactNode;
}

/** Underlined pages that can be swiped. */
export function Segments<Key extends string>({ segments, selected, onSelect, children }: SegmentsProps<Key>) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const tabs = (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {segments.map(({ key, title }) => (
        <Tappable
          key={key}
          role="tab"
          aria-selected={key === selected}
          onPress={() => onSelect(key)}
          style={[styles.tab, key === selected && styles.selected]}
        >
          <Txt
            size="small"
            weight={key === selected ? 'bold' : 'semibold'}
            colour={key === selected ? 'plum' : 'muted'}
          >
            {title}
          </Txt>
        </Tappable>
      ))}
    </ScrollView>
  );
  return (
    <TabView
      lazy
      animationEnabled={!useReducedMotion()}
      initialLayout={{ width: Math.min(width, size.column) }}
      navigationState={{
        routes: segments,
        index: Math.max(
          0,
          segments.findIndex(({ key }) => key === selected),
        ),
      }}
      onIndexChange={(index) => onSelect(segments[index]?.key ?? selected)}
      renderTabBar={() => tabs}
      renderScene={({ route }) => <Offstage when={route.key !== selected}>{children(route.key)}</Offstage>}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colours.line },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colours.plum },
}));
