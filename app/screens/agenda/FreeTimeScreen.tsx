import type { Gap } from '@brassard/domain/agenda/gaps';
import type { Programme } from '@brassard/domain/agenda/programme';
import { toMillis } from '@brassard/domain/time/clock';
import { EmptyState } from '~/components/EmptyState';
import { ListGroup, ListRow } from '~/components/ListRow';
import { Screen } from '~/components/Screen';
import { SectionHeading } from '~/components/SectionHeading';
import { Column } from '~/components/Stack';
import { useGo, useParams } from '~/navigation/hooks';
import { useProgramme } from '~/store/api/agenda';
import { useNow } from '~/store/useNow';
import { Loaded } from '../Loaded';
import { useGapIdeas } from './mine/useMyDay';
import { DeviceTimeNote } from './parts/DeviceTimeNote';
import { SessionList } from './parts/SessionList';
import { useWords } from './parts/useWords';

function NothingFits() {
  const { t } = useWords();
  const go = useGo();
  return (
    <EmptyState
      icon="coffee-outline"
      title={t('agenda.gap.none')}
      message={t('agenda.gap.noneHint')}
      action={{ label: t('account.profile.edit'), onPress: () => go('EditProfile') }}
    />
  );
}

function Ideas({ gap, programme }: { gap: Gap; programme: Programme }) {
  const { t, dayAndSpan } = useWords();
  const go = useGo();
  const { title, sessions, fit, booths } = useGapIdeas(gap, programme, useNow());
  const header = (
    <Column gap="lg">
      <ListGroup>
        <ListRow icon="clock-outline" title={title} detail={dayAndSpan(gap)} />
        {booths !== undefined && (
          <ListRow
            icon="storefront-outline"
            tone="green"
            title={booths}
            detail={t('agenda.gap.tour')}
            onPress={() => go('Map', { tour: 'saved' })}
          />
        )}
      </ListGroup>
      <DeviceTimeNote asDifference at={gap.start} />
      {fit ? <SectionHeading title={fit} /> : <NothingFits />}
    </Column>
  );
  return <SessionList programme={programme} data={sessions} ListHeaderComponent={header} />;
}

export function FreeTimeScreen() {
  const { t } = useWords();
  const { from, until } = useParams<'FreeTime'>();
  const gap = { start: toMillis(from), end: toMillis(until) };
  return (
    <Screen title={t('agenda.gap.title')} scroll={false}>
      <Loaded from={useProgramme()} padded>
        {(programme) => (gap.start < gap.end ? <Ideas gap={gap} programme={programme} /> : <NothingFits />)}
      </Loaded>
    </Screen>
  );
}
