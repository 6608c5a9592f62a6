import type { Programme } from '@brassard/domain/agenda/programme';
import type { Session } from '@brassard/domain/agenda/schemas';
import { CardList, type CardListProps } from '~/components/CardList';
import { useNow } from '~/store/useNow';
import { SessionCard } from './SessionCard';

type SessionListProps = Omit<CardListProps<Session>, 'renderItem'> & { programme: Programme };

/** Sessions of any day, each with its day. */
export function SessionList({ programme, ...list }: SessionListProps) {
  const now = useNow();
  return (
    <CardList
      {...list}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SessionCard session={item} programme={programme} now={now} withDay />}
    />
  );
}
