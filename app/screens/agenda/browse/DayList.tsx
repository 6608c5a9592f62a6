import { headingAt, underHeadings, type StartHeading } from '@brassard/domain/agenda/dayLayout';
import { minutesBetween } from '@brassard/domain/agenda/progress';
import type { Session } from '@brassard/domain/agenda/schemas';
import { toMillis } from '@brassard/domain/time/clock';
import { useMemo } from 'react';
import { ENTRY_CARD_HEIGHT } from '~/components/agenda/EntryCard';
import { CardList } from '~/components/CardList';
import { Row } from '~/components/Stack';
import { Tag } from '~/components/Tag';
import { Txt } from '~/components/Txt';
import { space, themedStyles } from '~/theme';
import type { DayProps } from '../parts/props';
import { SessionCard } from '../parts/SessionCard';
import { useWords } from '../parts/useWords';

const COUNT_DOWN_FROM_MINUTES = 60;
const HEADING_HEIGHT = 40;

const isHeading = (row: StartHeading | Session) => 'index' in row;

function TimeHeading({ start, now, isStuck }: { start: string; now: number; isStuck: boolean }) {
  const { t, time, duration } = useWords();
  const styles = useStyles();
  const minutes = minutesBetween(now, toMillis(start));
  return (
    <Row aria-hidden={isStuck} style={[styles.heading, isStuck && styles.stuck]}>
      <Txt role="heading" aria-level={2} size="heading" weight="bold">
        {time.clock(start)}
      </Txt>
      {minutes > 0 && minutes <= COUNT_DOWN_FROM_MINUTES && (
        <Tag tone="green" label={t('agenda.startsIn', { duration: duration(minutes) })} />
      )}
    </Row>
  );
}

/** One day's sessions under sticky times. `subject` names the day and the filters. */
export function DayList({
  programme,
  day,
  now,
  sessions,
  subject,
}: DayProps & { sessions: readonly Session[]; subject: string }) {
  const { rows, headings } = useMemo(() => underHeadings(sessions), [sessions]);
  const stickyIndices = useMemo(() => headings.map(({ index }) => index), [headings]);
  const isToday = day === programme.time.programmeDay(now);

  return (
    <CardList
      subject={subject}
      data={rows}
      openAt={isToday ? headingAt(headings, now)?.index : 0}
      stickyHeaderIndices={stickyIndices}
      getItemType={(row) => (isHeading(row) ? 'heading' : 'session')}
      heightOf={(row) => (isHeading(row) ? HEADING_HEIGHT : ENTRY_CARD_HEIGHT)}
      holdsPlace
      // Keys differ by subject, so that no row is held in place across filters.
      keyExtractor={(row) => `${subject} ${isHeading(row) ? row.start : row.id}`}
      renderItem={({ item, target }) =>
        isHeading(item) ? (
          <TimeHeading start={item.start} now={now} isStuck={target === 'StickyHeader'} />
        ) : target !== 'StickyHeader' ? (
          <SessionCard session={item} programme={programme} now={now} />
        ) : null
      }
    />
  );
}

const useStyles = themedStyles((colours) => ({
  heading: { paddingTop: space.xs, paddingBottom: space.sm, backgroundColor: colours.page },
  stuck: { paddingHorizontal: space.lg },
}));
