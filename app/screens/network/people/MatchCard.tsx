import { relationOf } from '@brassard/domain/network/connections';
import type { Match } from '@brassard/domain/network/schemas';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '~/components/Card';
import { ActionButton } from '~/components/form/ActionButton';
import { PersonLine } from '~/components/network/PersonLine';
import { ReasonTags } from '~/components/network/ReasonTags';
import { ScoreRing } from '~/components/network/ScoreRing';
import { Row } from '~/components/Stack';
import { useGo } from '~/navigation/hooks';
import { useCongress } from '~/store/api/congress';
import { useConnectionWith } from '~/store/api/network/connections';
import { space } from '~/theme';
import { ConnectButtons } from './ConnectButtons';
import { useAvoiding } from './useAvoiding';

export const MatchCard = memo(function MatchCard({ match }: { match: Match }) {
  const { t } = useTranslation();
  const go = useGo();
  const { tracks } = useCongress();
  const { person } = match;
  const { hide } = useAvoiding(person);
  const awaitsAnswer = relationOf(useConnectionWith(person.id)) === 'incoming';
  return (
    <Card style={{ gap: space.md }}>
      <Row>
        <PersonLine person={person} onPress={() => go('Person', { id: person.id })} />
        <ScoreRing score={match.score} />
      </Row>
      <ReasonTags grounds={match} tracks={tracks} brief />
      <Row wrap>
        {!awaitsAnswer && (
          <ActionButton
            label={t('network.matches.hide')}
            aria-label={t('network.matches.hideNamed', { name: person.name })}
            look="outlined"
            compact
            onPress={hide}
          />
        )}
        <ConnectButtons key={person.id} person={person} compact />
      </Row>
    </Card>
  );
});
