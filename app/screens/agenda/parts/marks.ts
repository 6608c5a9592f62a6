import { differences, type SessionChange } from '@brassard/domain/agenda/changes';
import type { Commitment } from '@brassard/domain/agenda/clashes';
import type { TightWalk } from '@brassard/domain/agenda/gaps';
import { clashMarkOf } from '@brassard/domain/agenda/myAgenda';
import type { Progress } from '@brassard/domain/agenda/progress';
import type { Session } from '@brassard/domain/agenda/schemas';
import { dotted } from '@brassard/domain/text/dotted';
import type { TagProps } from '~/components/Tag';
import { useAgendaSelection } from '~/store/api/agenda';
import { useUnseenChange } from '~/store/api/inbox';
import type { Words } from './useWords';

const CLASH_LOOKS = {
  open: { tone: 'amber', icon: 'alert' },
  kept: { tone: 'amber', icon: 'check' },
  would: { tone: 'muted', icon: 'alert-outline' },
} as const;

function changeTags(change: SessionChange, words: Words): TagProps[] {
  const { before, after } = change;
  const found = differences(change);
  if (found.includes('restored'))
    return [{ label: words.t('agenda.change.kinds.restored'), tone: 'green', icon: 'restore' }];
  const oldTime =
    words.day(before.start) === words.day(after.start) ? words.span(before) : words.dayAndSpan(before);
  const old = dotted(found.includes('time') && oldTime, found.includes('room') && before.stageName);
  return old
    ? [{ label: words.t('agenda.change.movedFrom', { before: old }), tone: 'red', icon: 'swap-horizontal' }]
    : [];
}

/** What a session or a meeting is marked with wherever it shows: cancelled, changed, clashing. */
export function useMarks(item: Commitment, words: Words): TagProps[] {
  const clash = useAgendaSelection((agenda) => clashMarkOf(item, agenda));
  const change = useUnseenChange(item.id);
  if (item.cancelled) return [{ label: words.t('agenda.cancelled'), tone: 'red', icon: 'cancel' }];
  return [
    ...(clash ? [{ label: words.t(`agenda.clash.marks.${clash}`), ...CLASH_LOOKS[clash] }] : []),
    ...(change ? changeTags(change, words) : []),
  ];
}

export function progressTags(progress: Progress, { t }: Words): TagProps[] {
  if (progress === 'upcoming') return [];
  return [
    progress === 'live'
      ? { label: t('agenda.live'), tone: 'red', icon: 'access-point' }
      : { label: t('agenda.finished'), tone: 'muted' },
  ];
}

export const cmeTags = ({ cmeHours: hours }: Session, { t }: Words): TagProps[] =>
  hours > 0 ? [{ label: t('agenda.cmeHours', { hours }), tone: 'green' }] : [];

export const overlapTags = (minutes: number | undefined, { t, duration }: Words): TagProps[] =>
  minutes ? [{ label: t('agenda.clash.overlap', { duration: duration(minutes) }), tone: 'amber' }] : [];

export function walkTags(tight: TightWalk | undefined, { t }: Words): TagProps[] {
  if (!tight) return [];
  const { walkMinutes: walk, gapMinutes: gap } = tight;
  return [
    {
      label: t(gap === 0 ? 'agenda.walk.noGap' : 'agenda.walk.shortGap', { walk, gap }),
      tone: 'amber',
      icon: 'walk',
    },
  ];
}
