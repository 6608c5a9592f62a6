import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { ActionButton } from '~/components/form/ActionButton';
import { Column } from '~/components/Stack';
import { useGo } from '~/navigation/hooks';
import { useMeetingsToAnswer } from '~/store/api/network/meetings';
import { MeetingCard } from '../meetings/MeetingCard';

/** Only the soonest are drawn, since this sits in a page that is not virtualised. */
const SHOWN = 20;

export function BoothMeetingRequests() {
  const { t } = useTranslation();
  const go = useGo();
  const requests = useMeetingsToAnswer();
  return (
    <Column gap="md">
      {requests.slice(0, SHOWN).map((meeting) => (
        <MeetingCard key={meeting.id} meeting={meeting} />
      ))}
      {requests.length === 0 && (
        <EmptyState
          icon="calendar-account-outline"
          title={t('network.meetings.noRequests')}
          message={t('network.meetings.noRequestsHint')}
        />
      )}
      <ActionButton
        label={t('network.meetings.seeAll')}
        look="plain"
        compact
        onPress={() => go('Network', { section: 'meetings' })}
      />
    </Column>
  );
}
