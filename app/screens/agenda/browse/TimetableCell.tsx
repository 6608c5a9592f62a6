import { progressOf } from '@brassard/domain/agenda/progress';
import { dotted } from '@brassard/domain/text/dotted';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTrackPaint } from '~/components/agenda/trackPaint';
import { Icon } from '~/components/Icon';
import { Row } from '~/components/Stack';
import type { TagProps } from '~/components/Tag';
import { Tappable } from '~/components/Tappable';
import { Txt } from '~/components/Txt';
import { useGo } from '~/navigation/hooks';
import { useIsStarred } from '~/store/api/agenda';
import { radius, space, typeScale, useColours, useTextScale } from '~/theme';
import { progressTags, useMarks } from '../parts/marks';
import type { SessionProps } from '../parts/props';
import { useWords } from '../parts/useWords';

const BORDER = 1.5;
const PADDING = 6;
/** The time and four lines of title come first. */
const LINES_FOR_SPEAKERS = 6;

type TimetableCellProps = SessionProps & Record<'left' | 'top' | 'width' | 'height', number>;

export const TimetableCell = memo(function TimetableCell({
  session,
  programme,
  now,
  ...frame
}: TimetableCellProps) {
  const words = useWords();
  const colours = useColours();
  const go = useGo();
  const fontScale = useTextScale();
  const isStarred = useIsStarred(session.id);
  const paint = useTrackPaint(programme.trackOf(session));

  const progress = progressOf(session, now);
  const { ink, tint } = progress === 'finished' ? { ink: colours.muted, tint: colours.mutedTint } : paint;
  const star: TagProps[] = isStarred ? [{ label: words.t('agenda.mine'), icon: 'star', tone: 'plum' }] : [];
  const marks = [...useMarks(session, words), ...star];
  const said = [...progressTags(progress, words), ...marks].map(({ label }) => label);
  const lines = Math.floor(
    (frame.height - 2 * (BORDER + PADDING)) / (typeScale.caption.lineHeight * fontScale),
  );

  const speakers = lines >= LINES_FOR_SPEAKERS ? session.speakerNames.join(', ') : '';

  return (
    <Tappable
      aria-label={dotted(words.span(session), session.title, programme.stageOf(session)?.name, ...said)}
      onPress={() => go('Session', { id: session.id })}
      style={[styles.cell, frame, { backgroundColor: tint, borderColor: isStarred ? colours.plum : tint }]}
    >
      <Row style={styles.top}>
        <Txt size="caption" numberOfLines={1} style={[styles.span, { color: ink }]}>
          {words.span(session)}
        </Txt>
        {marks.map(({ icon, tone }) => icon && <Icon key={icon} name={icon} size={15} colour={tone} />)}
      </Row>
      <Txt
        size="caption"
        weight="bold"
        colour={progress === 'finished' ? 'muted' : 'ink'}
        numberOfLines={Math.max(1, lines - (speakers ? 2 : 1))}
      >
        {session.title}
      </Txt>
      {speakers ? (
        <Txt size="caption" numberOfLines={1} style={{ color: ink }}>
          {speakers}
        </Txt>
      ) : null}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    paddingHorizontal: space.sm,
    paddingVertical: PADDING,
    borderRadius: radius.button,
    borderWidth: BORDER,
    overflow: 'hidden',
  },
  top: { gap: 1 },
  span: { flex: 1 },
});
