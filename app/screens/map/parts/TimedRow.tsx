import { progressOf } from '@brassard/domain/agenda/progress';
import { dotted } from '@brassard/domain/text/dotted';
import type { Span } from '@brassard/domain/time/spans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Excerpt } from '~/components/largeText';
import { Column, Row } from '~/components/Stack';
import { Tag } from '~/components/Tag';
import { Tappable } from '~/components/Tappable';
import { Txt } from '~/components/Txt';
import { useFormat } from '~/locales/useFormat';
import { useCongress } from '~/store/api/congress';
import { useNow } from '~/store/useNow';
import { size, space } from '~/theme';

const TONES = { upcoming: 'navy', live: 'green', finished: 'muted' } as const;

interface TimedRowProps {
  span: Span;
  title: string;
  detail?: string;
  trailing?: ReactNode;
  onPress(): void;
}

/** A session or meeting in a sheet of the map. */
export function TimedRow({ span, title, detail, trailing, onPress }: TimedRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { time } = useCongress();
  const now = useNow();
  const progress = progressOf(span, now);
  const day = time.programmeDay(span.start);
  const when = dotted(
    day !== time.programmeDay(now) && format.day(day, 'short'),
    progress === 'finished' ? t('map.ended') : t('map.until', { time: time.clock(span.end) }),
  );
  return (
    <Row gap="xs">
      <Tappable onPress={onPress} style={styles.row}>
        <Row style={styles.time}>
          <Tag tone={TONES[progress]} label={progress === 'live' ? t('map.now') : time.clock(span.start)} />
        </Row>
        <Column grow>
          <Excerpt size="small" weight="bold" lines={2}>
            {title}
          </Excerpt>
          <Txt size="caption" colour="muted">
            {dotted(when, detail)}
          </Txt>
        </Column>
      </Tappable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingVertical: 6,
  },
  time: { minWidth: 52 },
});
