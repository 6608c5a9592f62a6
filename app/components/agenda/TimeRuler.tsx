import { useLayoutEffect, useRef, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { radius, themedStyles, typeScale, useTextScale } from '~/theme';
import { Txt } from '../Txt';

export const LABELS_WIDTH = 56;
/** How much of the time before now a day opens with. */
const LEAD_IN = 96;

export interface TimeMark {
  top: number;
  clock: string;
}

export interface Ruler {
  ticks: TimeMark[];
  now?: TimeMark;
}

export const openingOffset = ({ now }: Ruler): number => Math.max(0, (now?.top ?? 0) - LEAD_IN);

/**
 * Props that make a scroll view open at a place, once it is laid out and its blocks have their heights.
 * A new text size moves everything, so the view then returns there.
 */
export function useOpenAt(place: { x: number } | { y: number }, isMeasured = true) {
  const ref = useRef<ScrollView>(null);
  const [isLaidOut, setLaidOut] = useState(false);
  const fontScale = useTextScale();
  const openedAtScale = useRef<number>(undefined);
  useLayoutEffect(() => {
    if (openedAtScale.current === fontScale || !isLaidOut || !isMeasured) return;
    openedAtScale.current = fontScale;
    ref.current?.scrollTo({ ...place, animated: false });
  });
  return { ref, onContentSizeChange: () => setLaidOut(true) };
}

/** The times down the left of a timeline or a timetable. */
export function RulerLabels({ ticks, now }: Ruler) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontScale = useTextScale();
  const lineHeight = typeScale.caption.lineHeight * fontScale;
  const centredOn = ({ top }: TimeMark) => ({ top: top - lineHeight / 2 });
  return (
    <View style={{ width: LABELS_WIDTH * fontScale }}>
      {ticks
        .filter(({ top }) => !now || Math.abs(top - now.top) > lineHeight)
        .map((tick) => (
          <Txt
            key={tick.top}
            aria-hidden
            size="caption"
            colour="muted"
            style={[styles.label, centredOn(tick)]}
          >
            {tick.clock}
          </Txt>
        ))}
      {now && (
        <Txt
          role="timer"
          aria-label={t('agenda.now', { time: now.clock })}
          size="caption"
          weight="bold"
          colour="onTone"
          style={[styles.label, styles.nowLabel, centredOn(now)]}
        >
          {now.clock}
        </Txt>
      )}
    </View>
  );
}

/** Lines across the blocks that it holds. The now line passes behind them, or it would seem to strike their text out. */
export function RulerLines({ ticks, now, children }: PropsWithChildren<Ruler>) {
  const styles = useStyles();
  return (
    <>
      {ticks.map(({ top }) => (
        <View key={top} style={[styles.line, { top }]} />
      ))}
      {now && <View style={[styles.line, styles.nowLine, { top: now.top }]} />}
      {children}
      {now && <View style={[styles.line, styles.nowLine, styles.stub, { top: now.top }]} />}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  label: { position: 'absolute', right: 0, paddingHorizontal: 6 },
  nowLabel: { borderRadius: radius.field, backgroundColor: colours.red },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colours.line,
    pointerEvents: 'none',
  },
  nowLine: { height: 2, marginTop: -1, backgroundColor: colours.red },
  stub: { width: 10 },
}));
