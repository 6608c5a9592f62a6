import { inStageColumns, openingColumn } from '@brassard/domain/agenda/dayLayout';
import type { Session } from '@brassard/domain/agenda/schemas';
import { timeScale } from '@brassard/domain/agenda/timeline';
import type { Stage } from '@brassard/domain/congress/schemas';
import { HOUR, MINUTE } from '@brassard/domain/time/durations';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
} from 'react-native';
import { BLOCK_GAP } from '~/components/agenda/TimeBlock';
import {
  LABELS_WIDTH,
  openingOffset,
  RulerLabels,
  RulerLines,
  useOpenAt,
} from '~/components/agenda/TimeRuler';
import { Txt } from '~/components/Txt';
import { size, space, themedStyles, useTextScale } from '~/theme';
import type { DayProps } from '../parts/props';
import { rulerOf } from '../parts/ruler';
import { TimetableCell } from './TimetableCell';

const MIN_LANE_WIDTH = 144;
const POINTS_PER_MINUTE = 2.4;
const MIN_CELL_HEIGHT = 52;
const TICK_STEP = 30 * MINUTE;
/** Only the cells within this distance of the window are drawn, and scrolling this far draws more. */
const MARGIN = 160;

function layOut(sessions: readonly Session[], stages: Stage[], windowWidth: number, fontScale: number) {
  const columns = inStageColumns(sessions, stages);
  const spans = columns.flatMap(({ blocks }) =>
    blocks.map(({ item }) => ({ ...item, minHeight: MIN_CELL_HEIGHT * fontScale })),
  );
  const scale = timeScale(spans, POINTS_PER_MINUTE * fontScale);

  const laneWidth = Math.max(
    MIN_LANE_WIDTH * fontScale,
    (windowWidth - LABELS_WIDTH * fontScale - space.md) / columns.length,
  );
  let right = 0;
  const placed = columns.map(({ stage, blocks }) => {
    const left = right;
    const width = blocks.reduce((most, { lanes }) => Math.max(most, lanes), 1) * laneWidth;
    right += width;
    const cells = blocks.map(({ item: { session, start, end }, lane, lanes }) => ({
      session,
      left: left + (lane * width) / lanes,
      width: width / lanes - BLOCK_GAP,
      top: scale.offsetOf(start),
      height: scale.offsetOf(end) - scale.offsetOf(start) - BLOCK_GAP,
    }));
    return { stage, blocks, left, width, cells };
  });
  return { columns: placed, scale, laneWidth, width: right };
}

const stepOf = (offset: number) => Math.floor(offset / MARGIN) * MARGIN;
const isNear = (start: number, length: number, offset: number, extent: number) =>
  start + length > offset - MARGIN && start < offset + extent + MARGIN;

/** One day with its stages side by side. The stages' names and the times stay in view. */
export function Timetable({ programme, now, sessions }: DayProps & { sessions: readonly Session[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const window = useWindowDimensions();
  const fontScale = useTextScale();
  const { columns, scale, laneWidth, width } = useMemo(
    () => layOut(sessions, programme.stages, window.width, fontScale),
    [sessions, programme, window.width, fontScale],
  );
  const ruler = rulerOf(scale, programme.time, now, TICK_STEP);

  const start = ruler.now ? now : scale.start;
  const openingX = useMemo(() => {
    const shown = Math.max(1, Math.floor((window.width - LABELS_WIDTH * fontScale) / laneWidth));
    return columns[openingColumn(columns, shown, { start, end: start + HOUR })]?.left ?? 0;
  }, [columns, start, window.width, fontScale, laneWidth]);
  const [x, setX] = useState(stepOf(openingX));
  const [y, setY] = useState(stepOf(openingOffset(ruler)));
  const [{ onScroll, translateY }] = useState(() => {
    const scrolled = new Animated.Value(0);
    return {
      translateY: Animated.multiply(scrolled, -1),
      onScroll: Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { y: scrolled } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener: ({ nativeEvent }) => setY(stepOf(nativeEvent.contentOffset.y)),
      }),
    };
  });
  const inView = columns.filter((column) => isNear(column.left, column.width, x, window.width));
  const cells = inView
    .flatMap((column) => column.cells)
    .filter(
      (cell) =>
        isNear(cell.top, cell.height, y, window.height) && isNear(cell.left, cell.width, x, window.width),
    );
  const namesHeight = size.target * fontScale;

  return (
    <View style={styles.table}>
      <View style={[styles.times, { marginTop: namesHeight }]}>
        <Animated.View style={[styles.padded, { transform: [{ translateY }] }]}>
          <RulerLabels {...ruler} />
        </Animated.View>
      </View>
      <ScrollView
        {...useOpenAt({ x: openingX })}
        horizontal
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setX(stepOf(nativeEvent.contentOffset.x))}
      >
        <View style={{ width: width + space.md }}>
          <View style={[styles.names, { height: namesHeight }]}>
            {inView.map(({ stage, left, width }) => (
              <Txt
                key={left}
                size="small"
                weight="bold"
                numberOfLines={2}
                style={[styles.name, { left, width }]}
              >
                {stage?.name ?? t('agenda.noStage')}
              </Txt>
            ))}
          </View>
          <Animated.ScrollView
            {...useOpenAt({ y: openingOffset(ruler) })}
            tabIndex={0}
            nestedScrollEnabled
            scrollEventThrottle={16}
            onScroll={onScroll}
            style={styles.body}
            contentContainerStyle={styles.padded}
          >
            <View style={{ height: scale.height }}>
              <RulerLines {...ruler}>
                {cells.map((cell) => (
                  <TimetableCell key={cell.session.id} {...cell} programme={programme} now={now} />
                ))}
              </RulerLines>
            </View>
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  table: { flex: 1, flexDirection: 'row' },
  times: { overflow: 'hidden' },
  names: { justifyContent: 'center', borderBottomWidth: 1, borderBottomColor: colours.line },
  name: { position: 'absolute', paddingHorizontal: space.sm },
  body: { flexBasis: 0 },
  padded: { paddingVertical: space.lg },
}));
