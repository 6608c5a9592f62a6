import type { Programme } from '@brassard/domain/agenda/programme';
import { suggestSessions } from '@brassard/domain/agenda/suggestions';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '~/components/SectionHeading';
import { SideScroller } from '~/components/SideScroller';
import { Column } from '~/components/Stack';
import { useGo } from '~/navigation/hooks';
import { useMe } from '~/store/api/account';
import { readMyAgenda, useProgramme } from '~/store/api/agenda';
import { useMeetings } from '~/store/api/network/meetings';
import { starsDocument } from '~/store/api/stars';
import { useAccount } from '~/store/context';
import { useSelection } from '~/store/hooks';
import { useWhen } from '../../useWhen';
import { SuggestionCard } from './SuggestionCard';

function Suggestions({ programme }: { programme: Programme }) {
  const { t } = useTranslation();
  const go = useGo();
  const account = useAccount();
  const { now, moment } = useWhen();
  // The agenda as it was on arriving, so that a card stays under the finger that stars it.
  const [planned, setPlanned] = useState(() => readMyAgenda(account).entries);
  useFocusEffect(useCallback(() => setPlanned(readMyAgenda(account).entries), [account]));
  const sessions = suggestSessions(programme, planned, useMe().interests, now);
  if (sessions.length === 0) return null;

  return (
    <Column gap="sm">
      <SectionHeading title={t('home.suggested')} onSeeAll={() => go('Agenda', { show: 'all' })} />
      <SideScroller bleed>
        {sessions.map((session) => (
          <SuggestionCard
            key={session.id}
            session={session}
            programme={programme}
            when={moment(session.start)}
          />
        ))}
      </SideScroller>
    </Column>
  );
}

/** Sessions in the delegate's tracks that fit their free time. */
export function SuggestedSessions() {
  const programme = useProgramme().data;
  const hasStars = useSelection(starsDocument, Boolean);
  const meetings = useMeetings().data;
  return programme && hasStars && meetings ? <Suggestions programme={programme} /> : null;
}
