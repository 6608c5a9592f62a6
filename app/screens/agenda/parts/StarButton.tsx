import type { Session } from '@brassard/domain/agenda/schemas';
import { IconButton } from '~/components/IconButton';
import { useIsStarred } from '~/store/api/agenda';
import { useStarring } from './useStarring';
import { useWords } from './useWords';

export function StarButton({ session }: { session: Session }) {
  const words = useWords();
  const isStarred = useIsStarred(session.id);
  const { star, unstar } = useStarring(words);
  if (session.cancelled && !isStarred) return null;
  return (
    <IconButton
      role="checkbox"
      aria-checked={isStarred}
      label={words.t('agenda.star.label', { title: session.title })}
      icon={isStarred ? 'star' : 'star-outline'}
      colour={isStarred ? 'plum' : 'muted'}
      onPress={() => (isStarred ? unstar(session) : star(session))}
    />
  );
}
