import { memo, useCallback, useRef } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { useFormat } from '~/locales/useFormat';
import { useRowTranslator } from '~/locales/useLanguage';
import { space, themedStyles } from '~/theme';
import { Tappable } from '../Tappable';
import { Txt } from '../Txt';

interface DayPickerProps {
  days: string[];
  today: string;
  selected: string;
  onSelect(day: string): void;
}

interface DayTabProps extends Pick<DayPickerProps, 'today' | 'onSelect'> {
  day: string;
  isSelected: boolean;
  onSelectedLayout(layout: LayoutRectangle): void;
}

const DayTab = memo(function DayTab({ day, today, isSelected, onSelect, onSelectedLayout }: DayTabProps) {
  const t = useRowTranslator();
  const format = useFormat();
  const styles = useStyles();
  const colour = isSelected ? 'onTone' : 'ink';
  return (
    <View
      style={styles.place}
      onLayout={({ nativeEvent }) => isSelected && onSelectedLayout(nativeEvent.layout)}
    >
      <Tappable
        role="tab"
        aria-selected={isSelected}
        onPress={() => onSelect(day)}
        style={[styles.day, isSelected && styles.selected]}
      >
        <Txt size="caption" colour={colour}>
          {day === today ? t('common.today') : format.day(day, 'weekday')}
        </Txt>
        <Txt weight="semibold" colour={colour}>
          {format.day(day, 'dayMonth')}
        </Txt>
      </Tappable>
    </View>
  );
});

export const DayPicker = memo(function DayPicker({ days, selected, ...tab }: DayPickerProps) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const centre = useCallback(
    ({ x, width }: LayoutRectangle) =>
      scroller.current?.scrollTo({ x: Math.max(0, x - (window.width - width) / 2), animated: false }),
    [window.width],
  );

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.days}
    >
      {days.map((day) => (
        <DayTab key={day} {...tab} day={day} isSelected={day === selected} onSelectedLayout={centre} />
      ))}
    </ScrollView>
  );
});

const useStyles = themedStyles((colours) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  days: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
  place: { flexGrow: 1 },
  day: {
    flexGrow: 1,
    minWidth: 66,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 6,
    borderRadius: space.md,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  selected: { borderColor: colours.plum, backgroundColor: colours.plum },
}));
