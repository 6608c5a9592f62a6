import { useTranslation } from 'react-i18next';
import { Card } from '~/components/Card';
import { ListRow } from '~/components/ListRow';
import { GroupedList } from '~/components/GroupedList';
import { useGo } from '~/navigation/hooks';
import { useMe } from '~/store/api/account';
import { useMatches } from '~/store/api/network/people';
import { space } from '~/theme';
import { Loaded } from '../../Loaded';
import { MatchCard } from './MatchCard';
import { NoMatches } from './NoMatches';

export function MatchesPage() {
  const { t } = useTranslation();
  const go = useGo();
  const { discoverable } = useMe();
  const reminder = (
    <Card style={{ marginBottom: space.md, paddingVertical: space.xs }}>
      <ListRow
        icon="eye-off-outline"
        tone="navy"
        title={t('network.matches.unseen')}
        detail={t('network.matches.unseenHint')}
        onPress={() => go('EditProfile')}
      />
    </Card>
  );
  return (
    <Loaded from={useMatches()} padded>
      {(matches) => (
        <GroupedList
          groups={[{ items: matches }]}
          gap="md"
          cardHeight={180}
          keyOf={({ otherId }) => otherId}
          ListHeaderComponent={discoverable || matches.length === 0 ? null : reminder}
          ListEmptyComponent={<NoMatches />}
        >
          {(match) => <MatchCard match={match} />}
        </GroupedList>
      )}
    </Loaded>
  );
}
