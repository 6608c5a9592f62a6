import type { TightWalk } from '@brassard/domain/agenda/gaps';
import { progressOf } from '@brassard/domain/agenda/progress';
import { dotted } from '@brassard/domain/text/dotted';
import { memo } from 'react';
import { EntryCard } from '~/components/agenda/EntryCard';
import { useGo } from '~/navigation/hooks';
import { cmeTags, progressTags, useMarks, walkTags } from './marks';
import type { SessionProps } from './props';
import { StarButton } from './StarButton';
import { useWords } from './useWords';

interface SessionCardProps extends SessionProps {
  /** For a list that spans several days. */
  withDay?: boolean;
  walk?: TightWalk;
}

export const SessionCard = memo(function SessionCard({
  session,
  programme,
  now,
  withDay,
  walk,
}: SessionCardProps) {
  const words = useWords();
  const go = useGo();
  const marks = useMarks(session, words);
  const progress = session.cancelled ? 'upcoming' : progressOf(session, now);
  return (
    <EntryCard
      title={session.title}
      whenAndWhere={dotted(
        withDay ? words.dayAndSpan(session) : words.span(session),
        programme.stageOf(session)?.name,
      )}
      people={session.speakerNames.join(', ')}
      track={programme.trackOf(session)}
      tags={[
        ...cmeTags(session, words),
        ...progressTags(progress, words),
        ...(progress === 'finished' ? [] : marks),
        ...walkTags(walk, words),
      ]}
      isOver={progress === 'finished'}
      isCancelled={session.cancelled}
      control={<StarButton session={session} />}
      onPress={() => go('Session', { id: session.id })}
    />
  );
});
