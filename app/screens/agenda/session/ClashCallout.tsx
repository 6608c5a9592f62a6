import { clashesWith } from '@brassard/domain/agenda/clashes';
import { clashMarkOf, freeRuns } from '@brassard/domain/agenda/myAgenda';
import { overlapMinutes } from '@brassard/domain/time/spans';
import { Callout } from '~/components/Callout';
import { useGo, useGoInstead } from '~/navigation/hooks';
import { useMyAgenda } from '~/store/api/agenda';
import type { SessionProps } from '../parts/props';
import { useStarring } from '../parts/useStarring';
import { useWords } from '../parts/useWords';

const CLASHES_NAMED = 3;

/** Names what a session overlaps in the agenda, and offers the best way out. */
export function ClashCallout({ session, programme, now }: SessionProps) {
  const words = useWords();
  const { t, time } = words;
  const [go, goInstead] = [useGo(), useGoInstead()];
  const { switchRun } = useStarring(words);
  const agenda = useMyAgenda();
  const mark = clashMarkOf(session, agenda);
  if (!mark) return null;

  const others = clashesWith(session, agenda.entries);
  const lines: string[] = others.slice(0, CLASHES_NAMED).map((other) =>
    t(mark === 'would' ? 'agenda.clash.wouldOverlap' : 'agenda.clash.overlaps', {
      title: words.titleOf(other),
      duration: words.duration(overlapMinutes(session, other)),
    }),
  );
  if (others.length > CLASHES_NAMED)
    lines.push(t('agenda.star.andMore', { count: others.length - CLASHES_NAMED }));
  const title = lines.join('\n');

  const [run] = freeRuns(programme, session, agenda.entries, now);
  if (!run) {
    const resolve = {
      label: t('agenda.clash.resolve'),
      onPress: () => go('ResolveClashes', { day: time.programmeDay(session.start) }),
    };
    return (
      <Callout
        tone="amber"
        title={title}
        message={mark === 'kept' ? t('agenda.clash.keptBoth') : undefined}
        action={mark === 'open' ? resolve : undefined}
      />
    );
  }
  return (
    <Callout
      tone="amber"
      title={title}
      message={t(`agenda.clash.runsAgain.${session.isWorkshop ? 'workshop' : 'session'}`, {
        day: words.day(run.start, 'weekdayLong'),
        time: time.clock(run.start),
      })}
      action={{
        label: t(mark === 'would' ? 'agenda.clash.seeRun' : 'agenda.clash.switchTo', {
          when: words.weekdayAndClock(run.start),
        }),
        async onPress() {
          if (mark !== 'would') await switchRun(session, run);
          goInstead('Session', { id: run.id });
        },
      }}
    />
  );
}
