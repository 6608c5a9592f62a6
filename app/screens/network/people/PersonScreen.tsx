import { relationOf } from '@brassard/domain/network/connections';
import { isLive, isOver } from '@brassard/domain/network/meetings';
import type { Person } from '@brassard/domain/network/schemas';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { ActionButton } from '~/components/form/ActionButton';
import { Screen } from '~/components/Screen';
import { Row } from '~/components/Stack';
import { Tag } from '~/components/Tag';
import { useGo, useParams } from '~/navigation/hooks';
import { useMe } from '~/store/api/account';
import { useOpenChatIdWith } from '~/store/api/network/chats';
import { useConnectionWith } from '~/store/api/network/connections';
import { useMeetings } from '~/store/api/network/meetings';
import { useIsBlocked } from '~/store/api/network/people';
import { useNow } from '~/store/useNow';
import { FirmLink } from '../../exhibitors/parts/FirmLink';
import { MeetingCard } from '../meetings/MeetingCard';
import { useInvitees, useMayInvite } from '../meetings/useInvitees';
import { BlockedNotice } from './BlockedNotice';
import { ConnectButtons } from './ConnectButtons';
import { PersonMenu } from './PersonMenu';
import { ProfileDetails, ProfileHeading, WhyYouMatch } from './ProfileDetails';
import { WithPerson } from './WithPerson';

function NextSteps({ person, isConnected }: { person: Person; isConnected: boolean }) {
  const { t } = useTranslation();
  const go = useGo();
  const chatId = useOpenChatIdWith(person.id);
  const mayInvite = useMayInvite(person.id);
  if (useIsBlocked(person.id)) return <BlockedNotice person={person} />;
  return (
    <Row wrap>
      <ConnectButtons person={person} />
      {mayInvite && (
        <ActionButton
          label={t('network.meetings.request')}
          look="outlined"
          grow
          onPress={() => go('NewMeeting', { invitee: person.id })}
        />
      )}
      {chatId ? (
        <ActionButton
          label={t('network.person.message')}
          icon="message-text-outline"
          look={isConnected ? 'filled' : 'outlined'}
          grow
          onPress={() => go('Chat', { id: chatId })}
        />
      ) : null}
    </Row>
  );
}

function TheirFirm({ personId }: { personId: string }) {
  const { t } = useTranslation();
  const go = useGo();
  const firm = useInvitees().data?.find(({ person }) => person.id === personId)?.firm;
  return (
    firm && (
      <FirmLink
        firm={firm}
        detail={t('network.person.theirFirm')}
        onPress={() => go('Exhibitor', { id: firm.id })}
      />
    )
  );
}

function Profile({ person }: { person: Person }) {
  const { t } = useTranslation();
  const now = useNow();
  const isOther = useMe().id !== person.id;
  const relation = relationOf(useConnectionWith(person.id));
  const isConnected = relation === 'accepted';
  const meetings = useMeetings().data?.filter(
    (meeting) => meeting.person.id === person.id && isLive(meeting) && !isOver(meeting, now),
  );
  return (
    <Screen
      title={t('network.person.title')}
      actions={isOther && <PersonMenu person={person} />}
      footer={isOther && <NextSteps person={person} isConnected={isConnected} />}
    >
      <ProfileHeading person={person}>
        {isConnected && <Tag tone="green" icon="check" label={t('network.connections.connected')} />}
        {relation === 'incoming' && (
          <Tag tone="navy" icon="account-plus-outline" label={t('network.connections.wantsTo')} />
        )}
      </ProfileHeading>
      <TheirFirm personId={person.id} />
      {meetings?.map((meeting) => (
        <MeetingCard key={meeting.id} meeting={meeting} withoutPerson />
      ))}
      {isOther && person.profile && <WhyYouMatch profile={person.profile} />}
      {person.profile ? (
        <ProfileDetails profile={person.profile} />
      ) : (
        <Callout tone="muted" icon="lock-outline" message={t('network.person.privateProfile')} />
      )}
    </Screen>
  );
}

export function PersonScreen() {
  const { t } = useTranslation();
  return (
    <WithPerson id={useParams<'Person'>().id} title={t('network.person.title')}>
      {(person) => <Profile person={person} />}
    </WithPerson>
  );
}
