import { dotted } from '@brassard/domain/text/dotted';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Tags } from '~/components/agenda/Tags';
import { useTrackPaint } from '~/components/agenda/trackPaint';
import { Card } from '~/components/Card';
import { Excerpt } from '~/components/largeText';
import { Column } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useGo } from '~/navigation/hooks';
import { size, space, useTextScale } from '~/theme';
import { cmeTags, useMarks } from '../../agenda/parts/marks';
import type { SessionProps } from '../../agenda/parts/props';
import { StarButton } from '../../agenda/parts/StarButton';
import { useWords } from '../../agenda/parts/useWords';

const WIDTH = 236;

export function SuggestionCard({ session, programme, when }: Omit<SessionProps, 'now'> & { when: string }) {
  const words = useWords();
  const go = useGo();
  const track = programme.trackOf(session);
  const { ink, tint } = useTrackPaint(track);
  const width = Math.min(WIDTH * useTextScale(), useWindowDimensions().width - 2 * space.xl);
  return (
    <View style={{ width }}>
      <Card onPress={() => go('Session', { id: session.id })} style={styles.card}>
        <Column style={[styles.band, { backgroundColor: tint }]}>
          <Txt size="small" weight="bold" style={{ color: ink }}>
            {when}
          </Txt>
          <Excerpt size="caption" weight="semibold" lines={1} style={{ color: ink }}>
            {track?.name}
          </Excerpt>
        </Column>
        <Column gap="xs" style={styles.body}>
          <Excerpt size="small" weight="bold" lines={3}>
            {session.title}
          </Excerpt>
          <Txt size="caption" colour="muted">
            {dotted(
              programme.stageOf(session)?.name ?? words.t('agenda.noStage'),
              cmeTags(session, words)[0]?.label,
            )}
          </Txt>
          <Tags tags={useMarks(session, words)} />
        </Column>
      </Card>
      <View style={styles.star}>
        <StarButton session={session} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  band: { paddingVertical: space.sm, paddingLeft: space.md, paddingRight: size.target },
  body: { padding: space.md },
  star: { position: 'absolute', top: space.xs, right: 2 },
});
