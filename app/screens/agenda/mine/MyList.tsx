import type { Gap, TightWalk } from '@brassard/domain/agenda/gaps';
import type { MeetingEntry } from '@brassard/domain/agenda/myAgenda';
import { progressOf } from '@brassard/domain/agenda/progress';
import { dotted } from '@brassard/domain/text/dotted';
import { View } from 'react-native';
import { EntryCard } from '~/components/agenda/EntryCard';
import { Tags } from '~/components/agenda/Tags';
import { CardList } from '~/components/CardList';
import { ListRow } from '~/components/ListRow';
import { radius, space, themedStyles } from '~/theme';
import { useOpenEntry } from '../parts/entryLinks';
import { progressTags, useMarks, walkTags } from '../parts/marks';
import type { ProgrammeProps } from '../parts/props';
import { SessionCard } from '../parts/SessionCard';
import { useWords } from '../parts/useWords';
import { useDayItems, useGapIdeas, useTightWalks, type DayItem, type MyDayProps } from './useMyDay';

function MeetingCard({ entry, now, walk }: { entry: MeetingEntry; now: number; walk?: TightWalk }) {
  const words = useWords();
  const progress = progressOf(entry, now);
  return (
    <EntryCard
      title={entry.title}
      whenAndWhere={dotted(words.span(entry), entry.place)}
      tags={
        <Tags
          tags={[
            { label: words.t('agenda.meeting'), tone: 'navy' },
            ...progressTags(progress, words),
            ...useMarks(entry, words),
            ...walkTags(walk, words),
          ]}
        />
      }
      isOver={progress === 'finished'}
      onPress={useOpenEntry(entry)}
    />
  );
}

function GapRow({ gap, programme, now }: ProgrammeProps & { gap: Gap }) {
  const { title, lines, open } = useGapIdeas(gap, programme, now);
  return (
    <View style={useStyles().gap}>
      <ListRow icon="coffee-outline" tone="muted" title={title} detail={lines.join('\n')} onPress={open} />
    </View>
  );
}

export function MyList(props: MyDayProps) {
  const { programme, now } = props;
  const items = useDayItems(props);
  const firstToCome = items.findIndex(({ end }) => end > now);
  const walks = useTightWalks(props.entries);

  function row(item: DayItem) {
    if (item.kind === 'gap') return <GapRow gap={item} programme={programme} now={now} />;
    const walk = walks.get(item.id);
    if (item.kind === 'meeting') return <MeetingCard entry={item} now={now} walk={walk} />;
    return <SessionCard session={item.session} programme={programme} now={now} walk={walk} />;
  }

  return (
    <CardList
      data={items}
      openAt={Math.max(0, firstToCome)}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => row(item)}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  gap: {
    marginBottom: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: `${colours.muted}66`,
  },
}));
