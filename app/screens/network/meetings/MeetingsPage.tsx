import { groupOf, MEETING_GROUPS } from '@brassard/domain/network/meetings';
import type { Meeting } from '@brassard/domain/network/schemas';
import { toMillis } from '@brassard/domain/time/clock';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { GroupedList, type Group } from '~/components/GroupedList';
import { useGo } from '~/navigation/hooks';
import { useMeetings, useReturnedRequests } from '~/store/api/network/meetings';
import { useAccount } from '~/store/context';
import { useNow } from '~/store/useNow';
import type { Write } from '~/store/writes';
import { space } from '~/theme';
import { DeviceTimeNote } from '../../agenda/parts/DeviceTimeNote';
import { Loaded } from '../../Loaded';
import { MeetingCard } from './MeetingCard';
import { ReturnedCard } from './ReturnedCard';

export function MeetingsPage() {
  const { t } = useTranslation();
  const go = useGo();
  const { delegate } = useAccount();
  const now = useNow();
  const returned = useReturnedRequests();

  const grouped = (meetings: Meeting[]): Group<Meeting | Write<Meeting>>[] => [
    { title: t('network.meetings.groups.returned'), items: returned },
    ...MEETING_GROUPS.map((group) => ({
      title: t(`network.meetings.groups.${group}`),
      items: meetings
        .filter((meeting) => groupOf(meeting, delegate.id, now) === group)
        .sort((a, b) => toMillis(a.start) - toMillis(b.start)),
    })),
  ];
  const empty = (
    <EmptyState
      icon="calendar-account-outline"
      title={t('network.meetings.none')}
      message={t('network.meetings.noneHint')}
      action={{ label: t('network.meetings.request'), onPress: () => go('NewMeeting') }}
    />
  );

  return (
    <Loaded from={useMeetings()} padded>
      {(meetings) => (
        <GroupedList
          groups={grouped(meetings)}
          gap="md"
          keyOf={({ id }) => id}
          ListHeaderComponent={<DeviceTimeNote at={now} asDifference style={{ marginTop: space.sm }} />}
          ListEmptyComponent={empty}
        >
          {(item) =>
            'payload' in item ? <ReturnedCard key={item.id} write={item} /> : <MeetingCard meeting={item} />
          }
        </GroupedList>
      )}
    </Loaded>
  );
}
