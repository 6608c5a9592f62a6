import { chatLines } from '@brassard/domain/network/chatLines';
import { hasEarlier, unreadIn, type Chat, type ShownMessage } from '@brassard/domain/network/chats';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '~/components/EmptyState';
import { ChatList } from '~/components/list/ChatList';
import { Column } from '~/components/Stack';
import { useCongress } from '~/store/api/congress';
import { useEarlierMessages, useRefusedMessages } from '~/store/api/network/chats';
import { useMeetings } from '~/store/api/network/meetings';
import { space } from '~/theme';
import { ChatStart } from './ChatStart';
import { HistoryLine } from './HistoryLine';
import { MessageMenu } from './MessageMenu';
import { useScrollPlace } from './useScrollPlace';

const START = { kind: 'start', key: 'start' } as const;

export function History({ chat }: { chat: Chat }) {
  const { t } = useTranslation();
  const { time } = useCongress();
  const meetings = useMeetings().data;
  const refused = useRefusedMessages(chat.id);
  const earlier = useEarlierMessages(chat);
  const [firstUnreadId] = useState(() => unreadIn(chat)[0]?.id);
  const [chosen, setChosen] = useState<ShownMessage>();

  const lines = useMemo(() => {
    const unsent = [...refused, ...(chat.unsent ?? [])];
    return [START, ...chatLines({ ...chat, unsent }, meetings ?? [], time, firstUnreadId)];
  }, [chat, refused, meetings, time, firstUnreadId]);

  const list = useScrollPlace(chat, lines);

  if (lines.length === 1) {
    return (
      <Column grow style={styles.empty}>
        {chat.open && (
          <EmptyState
            icon="hand-wave-outline"
            title={t('network.chat.sayHello')}
            message={t('network.chat.privateHint')}
          />
        )}
      </Column>
    );
  }
  return (
    <>
      <ChatList
        ref={list}
        lines={lines}
        renderLine={(line) =>
          line.kind === 'start' ? (
            <ChatStart earlier={hasEarlier(chat) ? earlier : undefined} />
          ) : (
            <HistoryLine line={line} onOptions={setChosen} />
          )
        }
        contentStyle={styles.lines}
      />
      {chosen && <MessageMenu message={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { paddingHorizontal: space.lg },
  empty: { justifyContent: 'center', overflow: 'hidden' },
});
