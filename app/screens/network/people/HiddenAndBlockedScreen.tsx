import type { Avoidance } from '@brassard/domain/network/schemas';
import { useTranslation } from 'react-i18next';
import { Card } from '~/components/Card';
import { EmptyState } from '~/components/EmptyState';
import { ActionButton } from '~/components/form/ActionButton';
import { GroupedList } from '~/components/GroupedList';
import { PersonLine } from '~/components/network/PersonLine';
import { nameOf } from '~/components/network/personWords';
import { Screen } from '~/components/Screen';
import { Row } from '~/components/Stack';
import { useGo } from '~/navigation/hooks';
import { useAvoided } from '~/store/api/network/people';
import { space } from '~/theme';
import { Loaded } from '../../Loaded';
import { useAvoiding } from './useAvoiding';

const KINDS = ['blocked', 'hidden'] as const;

function AvoidedCard({ kind, person }: Avoidance) {
  const { t } = useTranslation();
  const go = useGo();
  const { undo } = useAvoiding(person);
  const label = t(`network.avoided.${kind}.undo`);
  return (
    <Card style={{ padding: space.md }}>
      <Row wrap>
        <Row grow style={{ minWidth: 150 }}>
          <PersonLine person={person} onPress={() => go('Person', { id: person.id })} />
        </Row>
        <ActionButton
          label={label}
          aria-label={`${label} ${nameOf(person)}`}
          look="outlined"
          compact
          onPress={() => undo(kind)}
        />
      </Row>
    </Card>
  );
}

export function HiddenAndBlockedScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('network.avoided.title')} scroll={false}>
      <Loaded from={useAvoided()} padded>
        {(avoided) => (
          <GroupedList
            groups={KINDS.map((kind) => ({
              title: t(`network.avoided.${kind}.heading`),
              items: avoided
                .filter((avoidance) => avoidance.kind === kind)
                .sort((a, b) => nameOf(a.person).localeCompare(nameOf(b.person))),
            }))}
            keyOf={({ kind, person }) => `${kind} ${person.id}`}
            gap="sm"
            ListEmptyComponent={
              <EmptyState
                icon="eye-off-outline"
                title={t('network.avoided.none')}
                message={t('network.avoided.noneHint')}
              />
            }
          >
            {(avoidance) => <AvoidedCard {...avoidance} />}
          </GroupedList>
        )}
      </Loaded>
    </Screen>
  );
}
