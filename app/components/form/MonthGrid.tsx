import { addDays } from '@brassard/domain/time/days';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '~/locales/useFormat';
import { radius, size, space, themedStyles } from '~/theme';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { Tappable } from '../Tappable';
import { Txt } from '../Txt';

const DAYS_IN_A_WEEK = 7;
/** Enough for any month, so that the arrows stay under the finger from one to the next. */
const WEEKS = 6;

interface MonthGridProps {
  opensOn: string;
  chosen: string;
  onChoose(day: string): void;
}

export function MonthGrid({ opensOn, chosen, onChoose }: MonthGridProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const [month, setMonth] = useState(() => DateTime.fromISO(opensOn, { zone: 'utc' }).startOf('month'));
  const monday = month.startOf('week').toISODate() ?? opensOn;
  const days = Array.from({ length: WEEKS * DAYS_IN_A_WEEK }, (_, index) => addDays(monday, index));
  const isInMonth = (day: string) => Number(day.slice(5, 7)) === month.month;

  return (
    <Column gap="sm" style={styles.calendar}>
      <Row style={styles.months}>
        <IconButton
          icon="chevron-left"
          repeats
          label={t('staff.calendar.earlier')}
          onPress={() => setMonth(month.minus({ months: 1 }))}
        />
        <Txt weight="bold" aria-live="polite">
          {format.day(month.toISODate() ?? opensOn, 'month')}
        </Txt>
        <IconButton
          icon="chevron-right"
          repeats
          label={t('staff.calendar.later')}
          onPress={() => setMonth(month.plus({ months: 1 }))}
        />
      </Row>
      <View style={styles.grid}>
        {days.slice(0, DAYS_IN_A_WEEK).map((day) => (
          <View key={day} aria-hidden style={styles.cell}>
            <Txt size="caption" weight="semibold" colour="muted" numberOfLines={1}>
              {format.day(day, 'weekday')}
            </Txt>
          </View>
        ))}
        {days.map((day) =>
          isInMonth(day) ? (
            <Tappable
              key={day}
              role="radio"
              aria-checked={day === chosen}
              aria-label={format.day(day, 'withYear')}
              onPress={() => onChoose(day)}
              style={[styles.cell, day === chosen && styles.chosen]}
            >
              <Txt weight="semibold" colour={day === chosen ? 'onTone' : 'ink'}>
                {Number(day.slice(8))}
              </Txt>
            </Tappable>
          ) : (
            <View key={day} style={styles.cell} />
          ),
        )}
      </View>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  calendar: { marginHorizontal: -space.md },
  months: { justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '14.28%',
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  chosen: { backgroundColor: colours.plum },
}));
