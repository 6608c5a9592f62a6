import type { Clash } from '@brassard/domain/agenda/clashes';
import { freeRuns, type AgendaEntry, type MeetingEntry } from '@brassard/domain/agenda/myAgenda';
import type { Programme } from '@brassard/domain/agenda/programme';
import { dotted } from '@brassard/domain/text/dotted';
import { OverlapBar } from '~/components/agenda/OverlapBar';
import { Card } from '~/components/Card';
import { ActionButton } from '~/components/form/ActionButton';
import { Column, Row } from '~/components/Stack';
import { Tag } from '~/components/Tag';
import { Tappable } from '~/components/Tappable';
import { Txt } from '~/components/Txt';
import { space, themedStyles } from '~/theme';
import { useOpenEntry } from '../parts/entryLinks';
import { useStarring } from '../parts/useStarring';
import { useWords } from '../parts/useWords';

/** With titles of one line. */
export const CLASH_CARD_HEIGHT = 420;

interface Context {
  programme: Programme;
  entries: AgendaEntry[];
  now: number;
  onDropMeeting(meeting: MeetingEntry): void;
}

function Side({
  own,
  other,
  programme,
  entries,
  now,
  onDropMeeting,
}: Context & Record<'own' | 'other', AgendaEntry>) {
  const words = useWords();
  const { t } = words;
  const { unstar, switchRun } = useStarring(words);
  const [run] = own.kind === 'session' ? freeRuns(programme, own.session, entries, now) : [];
  return (
    <Column gap="md" style={useStyles().side}>
      <Tappable onPress={useOpenEntry(own)}>
        <Txt weight="semibold">{words.titleOf(own)}</Txt>
        <Txt size="small" colour="muted">
          {dotted(words.span(own), own.place)}
        </Txt>
      </Tappable>
      <OverlapBar own={own} other={other} />
      <Row wrap>
        <ActionButton
          compact
          grow
          look="outlined"
          label={t('agenda.clash.keepThis')}
          aria-label={t('agenda.clash.keepOnly', { title: words.titleOf(own) })}
          onPress={() => (other.kind === 'session' ? unstar(other.session) : onDropMeeting(other))}
        />
        {own.kind === 'session' && run && (
          <ActionButton
            compact
            grow
            label={t('agenda.clash.switchTo', { when: words.weekdayAndClock(run.start) })}
            onPress={() => switchRun(own.session, run)}
          />
        )}
      </Row>
    </Column>
  );
}

/** One clash, with every way out of it. */
export function ClashCard({ clash, ...context }: Context & { clash: Clash<AgendaEntry> }) {
  const words = useWords();
  const styles = useStyles();
  const { keepBoth } = useStarring(words);
  const { first, second, minutes } = clash;
  return (
    <Card style={styles.card}>
      <Row wrap style={styles.top}>
        <Txt role="heading" aria-level={2} size="small" weight="bold" colour="muted">
          {words.day(second.start, 'long')}
        </Txt>
        <Tag
          tone="amber"
          icon="alert"
          label={words.t('agenda.clash.overlap', { duration: words.duration(minutes) })}
        />
      </Row>
      <Side {...context} own={first} other={second} />
      <Side {...context} own={second} other={first} />
      <ActionButton
        compact
        look="plain"
        label={words.t('agenda.clash.keepBoth')}
        onPress={() => keepBoth(clash)}
      />
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { marginBottom: space.md, paddingBottom: space.sm },
  top: { justifyContent: 'space-between' },
  side: {
    paddingTop: space.xs,
    paddingBottom: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colours.line,
  },
}));
