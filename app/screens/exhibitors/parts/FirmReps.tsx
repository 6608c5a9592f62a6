import type { Exhibitor, Rep } from '@brassard/domain/exhibitors/schemas';
import { isLive, isOver } from '@brassard/domain/network/meetings';
import type { Meeting } from '@brassard/domain/network/schemas';
import { useTranslation } from 'react-i18next';
import { IconTile } from '~/components/IconTile';
import { ListGroup, ListRow } from '~/components/ListRow';
import { Monogram } from '~/components/Monogram';
import { SectionHeading } from '~/components/SectionHeading';
import { Column } from '~/components/Stack';
import { useGo } from '~/navigation/hooks';
import { useMe } from '~/store/api/account';
import { useCongress } from '~/store/api/congress';
import { useVisit } from '~/store/api/exhibitors';
import { useMeetings, useSuggestedStarts } from '~/store/api/network/meetings';
import { useNow } from '~/store/useNow';
import { useWhen } from '../../useWhen';

const USUAL_MEETING_MINUTES = 30;

function RepRow({ rep, suggestsTime }: { rep: Rep; suggestsTime: boolean }) {
  const { t } = useTranslation();
  const go = useGo();
  const { time, days } = useCongress();
  const today = time.calendarDay(useNow());
  const isMe = rep.id === useMe().id;
  const [free] =
    useSuggestedStarts({
      inviteeId: suggestsTime && !isMe && days.includes(today) ? rep.id : '',
      day: today,
      durationMin: USUAL_MEETING_MINUTES,
    }).starts ?? [];
  const bothFree = free && t('exhibitors.detail.bothFree', { time: time.clock(free) });

  return rep.name === null ? (
    <ListRow
      leading={<IconTile icon="account-group" round />}
      title={t('exhibitors.detail.team')}
      detail={bothFree ?? t('exhibitors.detail.teamDetail')}
    />
  ) : (
    <ListRow
      leading={<Monogram name={rep.name} size={40} />}
      title={rep.name}
      detail={isMe ? t('exhibitors.detail.you') : bothFree}
      onPress={isMe ? undefined : () => go('Person', { id: rep.id })}
    />
  );
}

function MeetingRow({ meeting: { id, status, start } }: { meeting: Meeting }) {
  const { t } = useTranslation();
  const go = useGo();
  const { moment } = useWhen();
  const isAccepted = status === 'accepted';
  return (
    <ListRow
      icon={isAccepted ? 'calendar-check' : 'calendar-clock'}
      tone={isAccepted ? 'green' : 'amber'}
      title={t(isAccepted ? 'exhibitors.detail.meetingAccepted' : 'exhibitors.detail.meetingRequested')}
      detail={moment(start)}
      onPress={() => go('Meeting', { id })}
    />
  );
}

/** A firm's people, and the delegate's coming meetings with them. All who are not discoverable make one team. */
export function FirmReps({ firm: { id: firmId, reps, booths } }: { firm: Exhibitor }) {
  const { t } = useTranslation();
  const now = useNow();
  const meetings = (useMeetings().data ?? []).filter(
    (meeting) => isLive(meeting) && !isOver(meeting, now) && reps.some(({ id }) => id === meeting.person.id),
  );
  // Suggested times are rationed, so leafing through the directory asks for none.
  const suggestsTime = (useVisit(firmId)?.saved ?? false) && meetings.length === 0;
  const team = reps.find(({ name }) => name === null);
  if (reps.length === 0) return null;

  return (
    <Column gap="sm">
      <SectionHeading
        title={t(booths.length > 0 ? 'exhibitors.detail.reps' : 'exhibitors.detail.repsWithoutBooth')}
      />
      <ListGroup>
        {reps
          .filter((rep) => rep.name !== null || rep === team)
          .map((rep, index) => (
            <RepRow key={rep.id} rep={rep} suggestsTime={suggestsTime && index === 0} />
          ))}
        {meetings.map((meeting) => (
          <MeetingRow key={meeting.id} meeting={meeting} />
        ))}
      </ListGroup>
    </Column>
  );
}
