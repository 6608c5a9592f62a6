import { freeRuns } from '@brassard/domain/agenda/myAgenda';
import { Callout } from '~/components/Callout';
import { useGoInstead } from '~/navigation/hooks';
import { useMyAgenda, useProgramme } from '~/store/api/agenda';
import { useNow } from '~/store/useNow';
import { useWords } from '../../agenda/parts/useWords';

/** For someone turned away at a door: the same workshop at a time when they are free. */
export function AnotherRun({ sessionId }: { sessionId: string }) {
  const { t, time, day, weekdayAndClock } = useWords();
  const goInstead = useGoInstead();
  const now = useNow();
  const { entries } = useMyAgenda();
  const programme = useProgramme().data;
  const missed = programme?.session(sessionId);
  const [run] = programme && missed ? freeRuns(programme, missed, entries, now) : [];
  if (!run) return null;
  return (
    <Callout
      icon="calendar-refresh-outline"
      message={t('agenda.clash.runsAgain.workshop', {
        day: day(run.start, 'weekdayLong'),
        time: time.clock(run.start),
      })}
      action={{
        label: t('agenda.clash.seeRun', { when: weekdayAndClock(run.start) }),
        onPress: () => goInstead('Session', { id: run.id }),
      }}
    />
  );
}
