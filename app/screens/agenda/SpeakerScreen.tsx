import { sessionsOfSpeaker, type Programme } from '@brassard/domain/agenda/programme';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/components/EmptyState';
import { Ornament } from '~/components/largeText';
import { Monogram } from '~/components/Monogram';
import { Screen } from '~/components/Screen';
import { Column, Row } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useParams } from '~/navigation/hooks';
import { useProgramme } from '~/store/api/agenda';
import { Loaded } from '../Loaded';
import { DeviceTimeNote } from './parts/DeviceTimeNote';
import { SessionList } from './parts/SessionList';

function SpeakerSessions({ programme }: { programme: Programme }) {
  const { t } = useTranslation();
  const { name } = useParams<'Speaker'>();
  const sessions = sessionsOfSpeaker(programme, name);
  const [first] = sessions;
  if (!first)
    return (
      <EmptyState
        icon="account-outline"
        title={t('agenda.speaker.none')}
        message={t('agenda.speaker.noneHint')}
      />
    );
  const header = (
    <Row gap="lg">
      <Ornament>
        <Monogram name={name} size={64} />
      </Ornament>
      <Column grow>
        <Txt role="heading" aria-level={2} size="title" weight="bold">
          {name}
        </Txt>
        <Txt colour="muted">{t('agenda.speaker.sessions', { count: sessions.length })}</Txt>
        <DeviceTimeNote asDifference at={first.start} />
      </Column>
    </Row>
  );
  return <SessionList programme={programme} data={sessions} ListHeaderComponent={header} />;
}

export function SpeakerScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('agenda.speaker.title')} scroll={false}>
      <Loaded from={useProgramme()} padded>
        {(programme) => <SpeakerSessions programme={programme} />}
      </Loaded>
    </Screen>
  );
}
