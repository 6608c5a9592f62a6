import { progressOf } from '@brassard/domain/agenda/progress';
import { Tags } from '~/components/agenda/Tags';
import { EmptyState } from '~/components/EmptyState';
import { IconButton } from '~/components/IconButton';
import { IconTile } from '~/components/IconTile';
import { Ornament } from '~/components/largeText';
import { LinkedText } from '~/components/LinkedText';
import { Screen } from '~/components/Screen';
import { Column, Row } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useGoInstead, useParams } from '~/navigation/hooks';
import { useShareLink } from '~/navigation/useShareLink';
import { useProgramme } from '~/store/api/agenda';
import { useNow } from '~/store/useNow';
import { CheckInButton } from '../cme/parts/CheckInButton';
import { Loaded } from '../Loaded';
import { SessionLocator } from '../venue/parts/Locator';
import { DeviceTimeNote } from './parts/DeviceTimeNote';
import { cmeTags, progressTags } from './parts/marks';
import type { SessionProps } from './parts/props';
import { StarButton } from './parts/StarButton';
import { useWords } from './parts/useWords';
import { ClashCallout } from './session/ClashCallout';
import { ChangeCallout, OtherRuns, PrivateNote, Speakers } from './session/sessionSections';

/** In the large size, a longer title would fill a small phone. */
const LONG_TITLE = 80;

function SessionDetail(props: SessionProps) {
  const { session, programme, now } = props;
  const words = useWords();
  const { t } = words;
  const share = useShareLink();
  const tags = [
    ...cmeTags(session, words),
    ...(session.capacity ? [{ label: t('agenda.places', { count: session.capacity }) }] : []),
    ...(session.cancelled ? [] : progressTags(progressOf(session, now), words)),
  ];
  const actions = (
    <>
      <IconButton
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={() => share(session.title, `sessions/${session.id}`)}
      />
      <StarButton session={session} />
    </>
  );

  return (
    <Screen
      title={t(session.isWorkshop ? 'agenda.workshop' : 'agenda.session')}
      actions={actions}
      footer={session.isWorkshop && !session.cancelled && <CheckInButton session={session} />}
    >
      <Column gap="sm">
        <Tags track={programme.trackOf(session)} tags={tags} />
        <Txt
          role="heading"
          aria-level={2}
          size={session.title.length > LONG_TITLE ? 'heading' : 'title'}
          weight="bold"
          selectable
        >
          {session.title}
        </Txt>
        <Row gap="md">
          <Ornament>
            <IconTile icon="clock-outline" />
          </Ornament>
          <Column grow>
            <Txt weight="semibold">{words.dayAndSpan(session)}</Txt>
            <DeviceTimeNote at={session.start} />
          </Column>
        </Row>
      </Column>
      <ChangeCallout {...props} />
      <ClashCallout {...props} />
      {!session.cancelled && <SessionLocator session={session} />}
      <Speakers {...props} />
      {session.description !== '' && <LinkedText text={session.description} />}
      <OtherRuns {...props} />
      <PrivateNote {...props} />
    </Screen>
  );
}

export function SessionScreen() {
  const { t } = useWords();
  const goInstead = useGoInstead();
  const now = useNow();
  const programme = useProgramme();
  const { id } = useParams<'Session'>();
  const session = programme.data?.session(id);
  if (programme.data && session)
    return <SessionDetail key={id} session={session} programme={programme.data} now={now} />;
  return (
    <Screen title={t('agenda.session')}>
      <Loaded from={programme}>
        {() => (
          <EmptyState
            icon="calendar-remove-outline"
            title={t('agenda.detail.missing')}
            message={t('agenda.detail.missingHint')}
            action={{ label: t('agenda.browse'), onPress: () => goInstead('Agenda', { show: 'all' }) }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
