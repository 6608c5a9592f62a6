import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '~/components/IconButton';
import { Screen } from '~/components/Screen';
import { Segments } from '~/components/Segments';
import { useGo, useParams } from '~/navigation/hooks';
import { ChatsPage } from './chat/ChatsPage';
import { MeetingsPage } from './meetings/MeetingsPage';
import { SECTIONS } from './params';
import { ConnectionsPage } from './people/ConnectionsPage';
import { MatchesPage } from './people/MatchesPage';
import { useWaiting } from './useWaiting';

const PAGES = {
  matches: <MatchesPage />,
  connections: <ConnectionsPage />,
  chats: <ChatsPage />,
  meetings: <MeetingsPage />,
};

export function NetworkScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const navigation = useNavigation();
  const asked = useParams<'Network'>()?.section;
  const waiting = useWaiting();
  const actions = (
    <>
      <IconButton icon="calendar-plus" label={t('network.meetings.new')} onPress={() => go('NewMeeting')} />
      <IconButton icon="magnify" label={t('network.connections.find')} onPress={() => go('FindPeople')} />
    </>
  );

  return (
    <Screen root title={t('network.title')} actions={actions} scroll={false}>
      <Segments
        segments={SECTIONS.map((key) => ({
          key,
          title: t(`network.sections.${key}`),
          count: waiting[key],
        }))}
        selected={SECTIONS.find((section) => section === asked) ?? 'matches'}
        onSelect={(section) => navigation.dispatch(CommonActions.setParams({ section }))}
      >
        {(section) => PAGES[section]}
      </Segments>
    </Screen>
  );
}
