import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { GroupedList } from '~/components/GroupedList';
import { useListedChats } from '~/store/api/network/chats';
import { useNow } from '~/store/useNow';
import { DeviceTimeNote } from '../../agenda/parts/DeviceTimeNote';
import { Loaded } from '../../Loaded';
import { useSeeMatches } from '../people/useSeeMatches';
import { ChatRow } from './ChatRow';

export function ChatsPage() {
  const { t } = useTranslation();
  const now = useNow();
  const empty = (
    <EmptyState
      icon="message-text-outline"
      title={t('network.chat.none')}
      message={t('network.chat.noneHint')}
      action={useSeeMatches()}
    />
  );
  return (
    <Loaded from={useListedChats()} padded>
      {(chats) => (
        <GroupedList
          groups={[{ items: chats }]}
          keyOf={({ id }) => id}
          gap="sm"
          ListFooterComponent={chats.length > 0 ? <DeviceTimeNote asDifference at={now} /> : null}
          ListEmptyComponent={empty}
        >
          {(chat) => <ChatRow chat={chat} />}
        </GroupedList>
      )}
    </Loaded>
  );
}
