import type { AgendaEntry } from '@brassard/domain/agenda/myAgenda';
import type { Programme } from '@brassard/domain/agenda/programme';
import { minutesBetween, nextEntries, programmePhase } from '@brassard/domain/agenda/progress';
import { dotted } from '@brassard/domain/text/dotted';
import { addDays } from '@brassard/domain/time/days';
import { StyleSheet } from 'react-native';
import { Hero } from '~/components/agenda/Hero';
import { Excerpt, TextColumn } from '~/components/largeText';
import { ListGroup } from '~/components/ListRow';
import { Skeleton } from '~/components/Skeleton';
import { Column, Row } from '~/components/Stack';
import { Tag } from '~/components/Tag';
import { Tappable } from '~/components/Tappable';
import { Txt } from '~/components/Txt';
import { useGo } from '~/navigation/hooks';
import { useMe } from '~/store/api/account';
import { useAgendaSelection, useProgramme } from '~/store/api/agenda';
import { useNow } from '~/store/useNow';
import { space, useTextScale } from '~/theme';
import { ErrorCallout } from '../../errors';
import type { MapLink } from '../../map/params';
import { useMeetingLink } from '../../map/state/useMeetingLink';
import { DeviceTimeNote } from './DeviceTimeNote';
import { useOpenEntry } from './entryLinks';
import { useMarks } from './marks';
import { useWords, type Words } from './useWords';

const CLOCK_WIDTH = 40;

function eyebrowOf({ start, end }: AgendaEntry, now: number, { t, time, day, duration }: Words): string {
  if (start <= now) return t('agenda.upNext.now', { duration: duration(minutesBetween(now, end)) });
  const today = time.programmeDay(now);
  const soon = {
    [today]: t('agenda.startsIn', { duration: duration(minutesBetween(now, start)) }),
    [addDays(time.calendarDay(now), 1)]: t('common.tomorrow'),
  };
  return dotted(t('agenda.upNext.next'), soon[time.programmeDay(start)] ?? day(start, 'long'));
}

interface FirstProps {
  entry: AgendaEntry;
  now: number;
}

function FirstEntry({ entry, now, target }: FirstProps & { target: MapLink | undefined }) {
  const words = useWords();
  const go = useGo();
  return (
    <Hero
      eyebrow={eyebrowOf(entry, now, words)}
      title={words.titleOf(entry)}
      tags={useMarks(entry, words)}
      lines={[words.span(entry), entry.place].filter(Boolean)}
      action={
        target && {
          icon: 'navigation-variant',
          label: words.t('agenda.upNext.directions'),
          onPress: () => go('Map', target),
        }
      }
      onPress={useOpenEntry(entry)}
    />
  );
}

/** Apart from a session, which needs no floor plan to be read at a start. */
const FirstMeeting = (props: FirstProps) => <FirstEntry {...props} target={useMeetingLink(props.entry)} />;

function LaterEntry({ entry }: { entry: AgendaEntry }) {
  const words = useWords();
  return (
    <Tappable onPress={useOpenEntry(entry)} style={styles.row}>
      <Txt size="small" weight="bold" style={{ minWidth: CLOCK_WIDTH * useTextScale() }}>
        {words.time.clock(entry.start)}
      </Txt>
      <Row grow wrap gap="xs">
        <TextColumn>
          <Excerpt size="small" weight="bold" lines={2}>
            {entry.title}
          </Excerpt>
          <Txt size="caption" colour="muted">
            {entry.place || words.t('agenda.noStage')}
          </Txt>
        </TextColumn>
        {entry.kind === 'meeting' && <Tag label={words.t('agenda.meeting')} tone="navy" />}
        {useMarks(entry, words).map((mark) => (
          <Tag key={mark.label} {...mark} />
        ))}
      </Row>
    </Tappable>
  );
}

function NothingNext({ programme, now }: { programme: Programme; now: number }) {
  const { t, time } = useWords();
  const go = useGo();
  const { isStaff } = useMe();
  if (!programme.isPublished) {
    const setUp = { label: t('staff.setup.title'), onPress: () => go('StaffConsole') };
    return (
      <Hero
        title={t('common.notPublished')}
        lines={[t(isStaff ? 'home.yoursToPublish' : 'agenda.notPublished')]}
        action={isStaff ? setUp : undefined}
      />
    );
  }
  const phase = programmePhase(programme, now);
  const day =
    phase === 'evening' ? programme.days.find((other) => other > time.programmeDay(now)) : undefined;
  return (
    <Hero
      title={t(`agenda.upNext.${phase}.title`)}
      lines={[t(`agenda.upNext.${phase}.message`)]}
      action={
        phase === 'after'
          ? { label: t('more.notes'), onPress: () => go('Notes') }
          : { label: t('agenda.browse'), onPress: () => go('Agenda', { show: 'all', day }) }
      }
    />
  );
}

function NextEntries({ programme }: { programme: Programme }) {
  const now = useNow();
  const [first, ...later] = useAgendaSelection(({ entries }) => nextEntries(entries, programme, now));
  if (!first) return <NothingNext programme={programme} now={now} />;
  return (
    <Column gap="md">
      {first.kind === 'meeting' ? (
        <FirstMeeting entry={first} now={now} />
      ) : (
        <FirstEntry entry={first} now={now} target={first.stageId ? { session: first.id } : undefined} />
      )}
      {later.length > 0 && (
        <ListGroup>
          {later.map((entry) => (
            <LaterEntry key={entry.id} entry={entry} />
          ))}
        </ListGroup>
      )}
      <DeviceTimeNote asDifference at={first.start} />
    </Column>
  );
}

/** The top of Home: the next three items of the delegate's agenda. */
export function UpNext() {
  const { t } = useWords();
  const { data: programme, error, refetch } = useProgramme();
  if (programme) return <NextEntries programme={programme} />;
  return error ? (
    <ErrorCallout title={t('agenda.upNext.notLoaded')} error={error} onRetry={refetch} />
  ) : (
    <Skeleton cards={1} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
});
