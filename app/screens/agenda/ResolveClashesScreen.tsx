import { openClashes, type MeetingEntry } from '@brassard/domain/agenda/myAgenda';
import type { Programme } from '@brassard/domain/agenda/programme';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '~/components/CardList';
import { ConfirmSheet } from '~/components/ConfirmSheet';
import { EmptyState } from '~/components/EmptyState';
import { Screen } from '~/components/Screen';
import { useParams } from '~/navigation/hooks';
import { useMyAgenda, useProgramme } from '~/store/api/agenda';
import { useAnswerMeeting } from '~/store/api/network/meetings';
import { useNow } from '~/store/useNow';
import { Loaded } from '../Loaded';
import { CLASH_CARD_HEIGHT, ClashCard } from './mine/ClashCard';
import { DeviceTimeNote } from './parts/DeviceTimeNote';

function CancelMeetingSheet({ meeting, onClose }: { meeting: MeetingEntry; onClose(): void }) {
  const { t } = useTranslation();
  const answer = useAnswerMeeting();
  return (
    <ConfirmSheet
      title={t('network.meetings.end.cancel.title')}
      message={t('network.meetings.end.cancel.hint')}
      confirmLabel={t('network.meetings.end.cancel.action')}
      cancelLabel={t('network.meetings.keep')}
      onConfirm={() =>
        answer({ id: meeting.id, personId: meeting.personId, status: 'cancelled' }).then(onClose)
      }
      onClose={onClose}
    />
  );
}

function Clashes({ programme }: { programme: Programme }) {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const agenda = useMyAgenda();
  const now = useNow();
  const [dropping, setDropping] = useState<MeetingEntry>();
  const clashes = openClashes(agenda, programme, now, useParams<'ResolveClashes'>()?.day);
  return (
    <>
      <CardList
        data={clashes}
        keyExtractor={({ first, second }) => first.id + second.id}
        heightOf={() => CLASH_CARD_HEIGHT}
        renderItem={({ item }) => (
          <ClashCard
            clash={item}
            programme={programme}
            entries={agenda.entries}
            now={now}
            onDropMeeting={setDropping}
          />
        )}
        ListFooterComponent={clashes[0] && <DeviceTimeNote asDifference at={clashes[0].second.start} />}
        ListEmptyComponent={
          <EmptyState
            icon="check"
            tone="green"
            title={t('agenda.clash.none')}
            message={t('agenda.clash.noneHint')}
            action={{ label: t('common.done'), onPress: goBack }}
          />
        }
      />
      {dropping && <CancelMeetingSheet meeting={dropping} onClose={() => setDropping(undefined)} />}
    </>
  );
}

export function ResolveClashesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('agenda.clash.title')} scroll={false}>
      <Loaded from={useProgramme()} padded>
        {(programme) => <Clashes programme={programme} />}
      </Loaded>
    </Screen>
  );
}
