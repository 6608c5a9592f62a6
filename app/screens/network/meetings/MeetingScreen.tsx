import { awaitsAnswerFrom, isLive, isOver, judgeMeetingAnswer } from '@brassard/domain/network/meetings';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '~/components/Card';
import { EmptyState } from '~/components/EmptyState';
import { ActionButton } from '~/components/form/ActionButton';
import { PersonLine } from '~/components/network/PersonLine';
import { Quote } from '~/components/network/Quote';
import { Screen } from '~/components/Screen';
import { Column, Row } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useGo, useParams } from '~/navigation/hooks';
import { useOpenChatIdWith } from '~/store/api/network/chats';
import type { HeldMeeting } from '~/store/api/network/documents';
import { useMeetings } from '~/store/api/network/meetings';
import { useAccount } from '~/store/context';
import { useNow } from '~/store/useNow';
import { space } from '~/theme';
import { DeviceTimeNote } from '../../agenda/parts/DeviceTimeNote';
import { Loaded } from '../../Loaded';
import { MeetingLocator } from '../../venue/parts/Locator';
import { AnswerButtons } from './AnswerButtons';
import { ClashWarning } from './ClashWarning';
import { EndButton } from './EndButton';
import { MeetingSummary } from './MeetingSummary';
import { useMayInvite } from './useInvitees';

function Details({ meeting }: { meeting: HeldMeeting }) {
  const { t } = useTranslation();
  const go = useGo();
  const navigation = useNavigation();
  const now = useNow();
  const { id: myId } = useAccount().delegate;
  const { person } = meeting;
  const chatId = useOpenChatIdWith(person.id);
  const mayInvite = useMayInvite(person.id);
  const isOrganiser = meeting.organiserId === myId;
  const isAhead = isLive(meeting) && !isOver(meeting, now);

  const footer = awaitsAnswerFrom(meeting, myId, now) ? (
    <AnswerButtons meeting={meeting} />
  ) : (
    chatId && (
      <ActionButton
        label={t('network.person.message')}
        icon="message-text-outline"
        onPress={() => go('Chat', { id: chatId })}
      />
    )
  );

  return (
    <Screen title={t('network.meetings.title')} footer={footer}>
      <Card style={{ gap: space.md }}>
        <MeetingSummary meeting={meeting} withoutPerson />
        <DeviceTimeNote at={meeting.start} />
        {!isLive(meeting) && mayInvite && (
          <ActionButton
            label={t('network.meetings.again')}
            icon="calendar-plus"
            look="outlined"
            compact
            onPress={() => go('NewMeeting', { like: meeting.id })}
          />
        )}
      </Card>
      {isAhead && <ClashWarning slot={meeting} />}
      <Card style={{ gap: space.md }}>
        <Txt size="caption" weight="bold" colour="muted">
          {t(isOrganiser ? 'network.meetings.youInvited' : 'network.meetings.theyInvited')}
        </Txt>
        <Row>
          <PersonLine
            person={person}
            firm={meeting.exhibitorName}
            onPress={() => go('Person', { id: person.id })}
          />
        </Row>
        <Quote label={t('network.form.note')} text={meeting.note} />
      </Card>
      <MeetingLocator meeting={meeting} />
      <Column gap="sm">
        {isAhead && judgeMeetingAnswer(meeting, myId, 'cancelled', now) === 'allowed' && (
          <EndButton meeting={meeting} how="cancel" tone="red" compact />
        )}
        {isOrganiser && (
          <EndButton
            meeting={meeting}
            how="delete"
            tone="red"
            look="plain"
            compact
            onEnded={navigation.goBack}
          />
        )}
      </Column>
    </Screen>
  );
}

export function MeetingScreen() {
  const { t } = useTranslation();
  const { id } = useParams<'Meeting'>();
  const meetings = useMeetings();
  const meeting = meetings.data?.find((held) => held.id === id);
  if (meeting) return <Details meeting={meeting} />;
  return (
    <Screen title={t('network.meetings.title')}>
      <Loaded from={meetings}>
        {() => (
          <EmptyState
            icon="calendar-remove-outline"
            title={t('network.meetings.gone')}
            message={t('network.meetings.goneHint')}
          />
        )}
      </Loaded>
    </Screen>
  );
}
