import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, type LayoutRectangle } from 'react-native';
import { useFormat } from '~/locales/useFormat';
import { space, themedStyles } from '~/theme';
import { Tappable } from '../Tappable';
import { Txt } from '../Txt';

/** The days stay above the list, and must leave it room. */
const MOST_GROWTH = 1.4;

interface DayPickerProps {
  days: string[];
  today: string;
  selected: string;
  onSelect(day: string): void;
}

export function DayPicker({ days, today, selected, onSelect }: DayPickerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const window = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const centre = ({ x, width }: LayoutRectangle) =>
    scroller.current?.scrollTo({ x: Math.max(0, x - (window.width - width) / 2), animated: false });

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.days}
    >
      {days.map((day) => {
        const isSelected = day === selected;
        const colour = isSelected ? 'onTone' : 'ink';
        return (
          <Tappable
            key={day}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(day)}
            onLayout={({ nativeEvent }) => isSelected && centre(nativeEvent.layout)}
            style={[styles.day, isSelected && styles.selected]}
          >
            <Txt size="caption" colour={colour} maxFontSizeMultiplier={MOST_GROWTH}>
              {day === today ? t('common.today') : format.day(day, 'weekday')}
            </Txt>
            <Txt weight="semibold" colour={colour} maxFontSizeMultiplier={MOST_GROWTH}>
              {format.day(day, 'dayMonth')}
            </Txt>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  days: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
  day: {
    flexGrow: 1,
    minWidth: 66,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 6,
    borderRadius: space.md,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  selected: { borderColor: colours.plum, backgroundColor: colours.plum },
}));
