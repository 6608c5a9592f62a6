import type { Gap, TightWalk } from '@brassard/domain/agenda/gaps';
import type { AgendaEntry } from '@brassard/domain/agenda/myAgenda';
import { progressOf } from '@brassard/domain/agenda/progress';
import { placeInLanes, timeScale, type Placed } from '@brassard/domain/agenda/timeline';
import { dotted } from '@brassard/domain/text/dotted';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BLOCK_GAP, TimeBlock, type BlockPlace } from '~/components/agenda/TimeBlock';
import { RulerLabels, RulerLines, openingOffset, useOpenAt } from '~/components/agenda/TimeRuler';
import { useTrackPaint } from '~/components/agenda/trackPaint';
import { useAgendaSelection } from '~/store/api/agenda';
import { size, space, useColours, useTextScale } from '~/theme';
import { useOpenEntry } from '../parts/entryLinks';
import { overlapTags, useMarks, walkTags } from '../parts/marks';
import type { ProgrammeProps } from '../parts/props';
import { rulerOf } from '../parts/ruler';
import { useWords } from '../parts/useWords';
import { useDayItems, useGapIdeas, useTightWalks, type DayItem, type MyDayProps } from './useMyDay';

const POINTS_PER_MINUTE = 1.5;
/** When more overlap than fit at this width, the timeline scrolls sideways. */
const MIN_LANE_WIDTH = 104;

type BlockProps = BlockPlace & ProgrammeProps;

function EntryBlock({
  entry,
  walk,
  programme,
  now,
  ...place
}: BlockProps & { entry: AgendaEntry; walk?: TightWalk }) {
  const words = useWords();
  const colours = useColours();
  const marks = useMarks(entry, words);
  const trackPaint = useTrackPaint(entry.kind === 'session' ? programme.trackOf(entry.session) : undefined);
  const overlap = useAgendaSelection(
    ({ clashes }) => clashes.find(({ second }) => second.id === entry.id)?.minutes,
  );
  const progress = progressOf(entry, now);
  const tone = entry.cancelled || progress === 'finished' ? 'muted' : entry.kind === 'meeting' && 'navy';
  return (
    <TimeBlock
      {...place}
      title={words.titleOf(entry)}
      lines={[
        dotted(
          words.span(entry),
          entry.place,
          progress !== 'upcoming' && !entry.cancelled && words.t(`agenda.${progress}`),
        ),
      ]}
      tags={[...marks, ...overlapTags(overlap, words), ...walkTags(walk, words)]}
      paint={tone ? { ink: colours[tone], tint: colours[`${tone}Tint`] } : trackPaint}
      hasWarning={marks.some(({ icon }) => icon === 'alert')}
      isCancelled={entry.cancelled}
      onPress={useOpenEntry(entry)}
    />
  );
}

function GapBlock({ gap, programme, now, ...place }: BlockProps & { gap: Gap }) {
  const { title, lines, open } = useGapIdeas(gap, programme, now);
  return <TimeBlock {...place} title={title} lines={lines} onPress={open} />;
}

export function MyTimeline(props: MyDayProps) {
  const { programme, day, now, entries } = props;
  const items = useDayItems(props);
  const walks = useTightWalks(entries);
  const fontScale = useTextScale();
  const [width, setWidth] = useState(0);
  const [textHeights, setTextHeights] = useState<Record<string, number>>({});

  const spans = items.map(({ id, start, end }) => ({
    start,
    end,
    minHeight: Math.max(textHeights[id] ?? 0, size.target) + 2 * BLOCK_GAP,
  }));
  if (day === programme.time.programmeDay(now)) spans.push({ start: now, end: now, minHeight: 0 });
  const scale = timeScale(spans, POINTS_PER_MINUTE * fontScale);
  const ruler = rulerOf(scale, programme.time, now);
  const placed = placeInLanes(items);
  const laneWidth = (lanes: number) => Math.max(width / lanes, MIN_LANE_WIDTH * fontScale);
  const fullWidth = placed.reduce((widest, { lanes }) => Math.max(widest, lanes * laneWidth(lanes)), 0);

  function block({ item, lane, lanes }: Placed<DayItem>) {
    const top = scale.offsetOf(item.start);
    const common: BlockProps = {
      programme,
      now,
      frame: {
        top: top + BLOCK_GAP / 2,
        height: scale.offsetOf(item.end) - top - BLOCK_GAP,
        left: lane * laneWidth(lanes) + BLOCK_GAP,
        width: laneWidth(lanes) - BLOCK_GAP,
      },
      // A browser measures a covered screen as empty, which must not undo its layout.
      onMeasure: (height) => height > 0 && setTextHeights((known) => ({ ...known, [item.id]: height })),
    };
    return item.kind === 'gap' ? (
      <GapBlock key={item.id} {...common} gap={item} />
    ) : (
      <EntryBlock key={item.id} {...common} entry={item} walk={walks.get(item.id)} />
    );
  }

  return (
    <ScrollView
      {...useOpenAt(
        { y: openingOffset(ruler) },
        items.every(({ id }) => id in textHeights),
      )}
      contentContainerStyle={styles.day}
    >
      <RulerLabels {...ruler} />
      <ScrollView
        horizontal
        scrollEnabled={fullWidth > width + 1}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        <View style={{ width: fullWidth, height: scale.height + 1 }}>
          <RulerLines {...ruler}>{width > 0 && placed.map(block)}</RulerLines>
        </View>
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', paddingVertical: space.lg, paddingRight: space.lg },
});
