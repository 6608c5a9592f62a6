import type { Chat } from '@brassard/domain/network/chats';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { EmptyState } from '~/components/EmptyState';
import { IconButton } from '~/components/IconButton';
import { Composer } from '~/components/network/Composer';
import { PersonLine } from '~/components/network/PersonLine';
import { Quote } from '~/components/network/Quote';
import { Screen } from '~/components/Screen';
import { Row } from '~/components/Stack';
import { useGo, useParams } from '~/navigation/hooks';
import { useAllChats, useChatActions, useDraft } from '~/store/api/network/chats';
import { useIsBlocked } from '~/store/api/network/people';
import { useNow } from '~/store/useNow';
import { space, themedStyles } from '~/theme';
import { DeviceTimeNote } from '../../agenda/parts/DeviceTimeNote';
import { Loaded } from '../../Loaded';
import { useMayInvite } from '../meetings/useInvitees';
import { BlockedNotice } from '../people/BlockedNotice';
import { PersonMenu } from '../people/PersonMenu';
import { History } from './History';
import { useMarkRead } from './useMarkRead';

function Header({ chat: { person, open } }: { chat: Chat }) {
  const { t } = useTranslation();
  const go = useGo();
  const navigation = useNavigation();
  const mayInvite = useMayInvite(person.id);
  return (
    <Row gap="xs" style={useStyles().header}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      <Row grow role="heading">
        <PersonLine person={person} compact onPress={() => go('Person', { id: person.id })} />
      </Row>
      {open && mayInvite && (
        <IconButton
          icon="calendar-plus"
          label={t('network.meetings.request')}
          onPress={() => go('NewMeeting', { invitee: person.id })}
        />
      )}
      <PersonMenu person={person} />
    </Row>
  );
}

function Footer({ chat: { id, person, open } }: { chat: Chat }) {
  const { t } = useTranslation();
  const { send } = useChatActions(id);
  const [draft, setDraft] = useDraft(id);

  async function sendDraft(body: string): Promise<void> {
    setDraft('');
    if ((await send(body)).outcome === 'unsaved') setDraft(body);
  }

  if (useIsBlocked(person.id)) return <BlockedNotice person={person} />;
  if (open) return <Composer text={draft} onChange={setDraft} onSend={sendDraft} />;
  return (
    <Callout tone="muted" icon="lock-outline" message={t('network.chat.closed')}>
      <Quote text={draft} />
    </Callout>
  );
}

function OpenChat({ chat }: { chat: Chat }) {
  useMarkRead(chat);
  return (
    <Screen header={<Header chat={chat} />} footer={<Footer chat={chat} />} scroll={false}>
      <DeviceTimeNote asDifference centred at={useNow()} style={useStyles().note} />
      <History chat={chat} />
    </Screen>
  );
}

export function ChatScreen() {
  const { t } = useTranslation();
  const { id } = useParams<'Chat'>();
  const chats = useAllChats();
  const chat = chats.data?.find((held) => held.id === id);
  if (chat) return <OpenChat key={id} chat={chat} />;
  return (
    <Screen title={t('network.chat.title')}>
      <Loaded from={chats}>
        {() => (
          <EmptyState
            icon="message-off-outline"
            title={t('network.chat.gone')}
            message={t('network.chat.goneHint')}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  note: { padding: space.xs },
  header: {
    minHeight: 60,
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colours.line,
  },
}));
