import type { Programme } from '@brassard/domain/agenda/programme';
import type { Session } from '@brassard/domain/agenda/schemas';
import { ENTRY_CARD_HEIGHT } from '~/components/agenda/EntryCard';
import { CardList } from '~/components/CardList';
import type { LongListProps } from '~/components/list/props';
import { useNow } from '~/store/useNow';
import { SessionCard } from './SessionCard';

type SessionListProps = Omit<LongListProps<Session>, 'renderItem'> & { programme: Programme };

/** Sessions of any day, each with its day. */
export function SessionList({ programme, ...list }: SessionListProps) {
  const now = useNow();
  return (
    <CardList
      {...list}
      keyExtractor={({ id }) => id}
      heightOf={() => ENTRY_CARD_HEIGHT}
      renderItem={({ item }) => <SessionCard session={item} programme={programme} now={now} withDay />}
    />
  );
}
