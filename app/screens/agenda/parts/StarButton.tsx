import type { Session } from '@brassard/domain/agenda/schemas';
import { useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Icon } from '~/components/Icon';
import { Appear } from '~/components/motion/Appear';
import { Tappable } from '~/components/Tappable';
import { useIsStarred } from '~/store/api/agenda';
import { size } from '~/theme';
import { useStarring } from './useStarring';
import { useWords } from './useWords';

export function StarButton({ session, style }: { session: Session; style?: ViewStyle }) {
  const words = useWords();
  const isStarred = useIsStarred(session.id);
  const { star, unstar } = useStarring(words);
  // Rows are recycled, so the star pops only for the session that was just tapped.
  const [tappedId, setTappedId] = useState<string>();
  if (tappedId && tappedId !== session.id) setTappedId(undefined);
  if (session.cancelled && !isStarred) return null;

  function toggle() {
    setTappedId(session.id);
    return isStarred ? unstar(session) : star(session);
  }

  const icon = <Icon name={isStarred ? 'star' : 'star-outline'} colour={isStarred ? 'plum' : 'muted'} />;
  return (
    <Tappable
      role="checkbox"
      aria-checked={isStarred}
      aria-label={words.t('agenda.star.label', { title: session.title })}
      onPress={toggle}
      style={[styles.target, style]}
    >
      {isStarred && tappedId ? <Appear how="pop">{icon}</Appear> : icon}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
});
