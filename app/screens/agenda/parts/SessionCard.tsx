import type { TightWalk } from '@brassard/domain/agenda/gaps';
import { progressOf, type Progress } from '@brassard/domain/agenda/progress';
import { dotted } from '@brassard/domain/text/dotted';
import { memo } from 'react';
import { EntryCard } from '~/components/agenda/EntryCard';
import { Tags } from '~/components/agenda/Tags';
import { useGo } from '~/navigation/hooks';
import { cmeTags, progressTags, useMarks, walkTags } from './marks';
import type { SessionProps } from './props';
import { StarButton } from './StarButton';
import { useWords, type Words } from './useWords';

interface SessionCardProps extends SessionProps {
  /** For a list that spans several days. */
  withDay?: boolean;
  walk?: TightWalk;
}

type AtProgress = Omit<SessionCardProps, 'now'> & { progress: Progress };

/** Apart from its card, so that a star redraws no more than the tags of those that it clashes with. */
function SessionTags({ session, programme, progress, walk, words }: AtProgress & { words: Words }) {
  const marks = useMarks(session, words);
  return (
    <Tags
      track={programme.trackOf(session)}
      tags={[
        ...cmeTags(session, words),
        ...progressTags(progress, words),
        ...(progress === 'finished' ? [] : marks),
        ...walkTags(walk, words),
      ]}
    />
  );
}

const CardAtProgress = memo(function CardAtProgress(props: AtProgress) {
  const { session, programme, progress, withDay } = props;
  const words = useWords();
  const go = useGo();
  return (
    <EntryCard
      title={session.title}
      whenAndWhere={dotted(
        withDay ? words.dayAndSpan(session) : words.span(session),
        programme.stageOf(session)?.name,
      )}
      people={session.speakerNames.join(', ')}
      tags={<SessionTags {...props} words={words} />}
      isOver={progress === 'finished'}
      isCancelled={session.cancelled}
      control={(style) => <StarButton session={session} style={style} />}
      onPress={() => go('Session', { id: session.id })}
    />
  );
});

/** A new minute redraws it only if the session has begun or ended. */
export const SessionCard = ({ now, ...props }: SessionCardProps) => (
  <CardAtProgress
    {...props}
    progress={props.session.cancelled ? 'upcoming' : progressOf(props.session, now)}
  />
);
