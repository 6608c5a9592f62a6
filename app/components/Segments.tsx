import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { size, space, themedStyles } from '~/theme';
import { CountDot } from './CountDot';
import { useReducedMotion } from './motion/reducedMotion';
import { Offstage } from './Offstage';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface SegmentsProps<Key> {
  /** `count` is how many new things wait in a segment. */
  segments: { key: Key; title: string; count?: number }[];
  selected: Key;
  onSelect(key: Key): void;
  /** Called for a segment once it has been opened. Its state is then kept. */
  children(key: Key): ReactNode;
}

function SegmentBar<Key extends string>({
  segments,
  selected,
  onSelect,
}: Omit<SegmentsProps<Key>, 'children'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bar = useRef<ScrollView>(null);
  // Long titles can overflow a narrow screen.
  const isInFarHalf = segments.findIndex(({ key }) => key === selected) >= segments.length / 2;
  function showSelected() {
    if (isInFarHalf) bar.current?.scrollToEnd({ animated: false });
    else bar.current?.scrollTo({ x: 0, animated: false });
  }
  useEffect(showSelected, [isInFarHalf]);

  return (
    <ScrollView
      ref={bar}
      horizontal
      role="tablist"
      onContentSizeChange={showSelected}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {segments.map(({ key, title, count = 0 }) => (
        <Tappable
          key={key}
          role="tab"
          aria-label={count > 0 ? t('common.withCount', { label: title, count }) : undefined}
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
          {count > 0 && <CountDot count={count} />}
        </Tappable>
      ))}
    </ScrollView>
  );
}

/** Underlined pages that can be swiped. */
export function Segments<Key extends string>({ segments, selected, onSelect, children }: SegmentsProps<Key>) {
  const { width } = useWindowDimensions();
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
      renderTabBar={() => <SegmentBar segments={segments} selected={selected} onSelect={onSelect} />}
      renderScene={({ route }) => <Offstage when={route.key !== selected}>{children(route.key)}</Offstage>}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colours.line },
  tabs: { flexGrow: 1 },
  tab: {
    flexDirection: 'row',
    gap: space.xs,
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
