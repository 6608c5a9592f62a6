import { differences, type SessionChange } from '@brassard/domain/agenda/changes';
import { clashesWith } from '@brassard/domain/agenda/clashes';
import type { AgendaEntry } from '@brassard/domain/agenda/myAgenda';
import type { Notice, SessionSlot } from '@brassard/domain/inbox/schemas';
import { dotted } from '@brassard/domain/text/dotted';
import type { NoticeCardProps } from '~/components/agenda/NoticeCard';
import type { Go } from '~/navigation/hooks';
import type { Words } from '../agenda/parts/useWords';

interface Wording extends Pick<NoticeCardProps, 'icon' | 'tone' | 'title' | 'text'> {
  open?: (go: Go) => void;
}

const MEETING_LOOKS = {
  meetingRequested: { icon: 'calendar-account-outline', tone: 'navy' },
  meetingAccepted: { icon: 'calendar-check-outline', tone: 'green' },
  meetingDeclined: { icon: 'calendar-remove-outline', tone: 'muted' },
  meetingCancelled: { icon: 'calendar-remove-outline', tone: 'red' },
} as const;

/** The new slot, the old one, and what the new one clashes with among these entries. */
export function changeLines(
  { sessionId, before, after }: SessionChange,
  words: Words,
  entries: readonly AgendaEntry[] = [],
): string[] {
  const { t } = words;
  const slotText = (slot: SessionSlot) => dotted(words.dayAndSpan(slot), slot.stageName);
  const titles = clashesWith({ ...after, id: sessionId }, entries)
    .map(words.titleOf)
    .join(', ');
  return [
    !after.cancelled && t('agenda.change.now', { slot: slotText(after) }),
    !before.cancelled && t('agenda.change.was', { slot: slotText(before) }),
    titles !== '' && t('agenda.change.clash', { titles }),
  ].filter((line) => line !== false);
}

export function wordNotice(notice: Notice, words: Words, entries?: readonly AgendaEntry[]): Wording {
  const { t } = words;
  switch (notice.kind) {
    case 'sessionChanged': {
      const [difference = 'time'] = differences(notice);
      return {
        icon: difference === 'cancelled' ? 'cancel' : 'swap-horizontal',
        tone: difference === 'restored' ? 'green' : 'red',
        title: t('inbox.sessionChanged', {
          change: t(`agenda.change.kinds.${difference}`),
          title: notice.title,
        }),
        text: changeLines(notice, words, entries).join('\n'),
        open: (go) => go('Session', { id: notice.sessionId }),
      };
    }
    case 'announcement':
      return { icon: 'bullhorn-outline', tone: 'plum', title: notice.title, text: notice.body };
    case 'emailChanged':
      return {
        icon: 'email-outline',
        tone: 'red',
        title: t('inbox.emailChanged'),
        text: t('inbox.emailChangedHint', { name: notice.staffName, from: notice.from, to: notice.to }),
      };
    case 'connectionRequested':
    case 'connectionAccepted':
      return {
        icon: notice.kind === 'connectionAccepted' ? 'account-check-outline' : 'account-plus-outline',
        tone: notice.kind === 'connectionAccepted' ? 'green' : 'navy',
        title: t(`inbox.${notice.kind}`, { name: notice.personName }),
        text: '',
        open: (go) => go('Person', { id: notice.personId }),
      };
    case 'attendanceDecided': {
      const hours = notice.cmeHours > 0 ? t('agenda.cmeHours', { hours: notice.cmeHours }) : '';
      return {
        icon: 'school-outline',
        tone: notice.confirmed ? 'green' : 'red',
        title: t(notice.confirmed ? 'inbox.attendanceConfirmed' : 'inbox.attendanceRejected', {
          title: notice.title,
        }),
        text: notice.confirmed ? hours : (notice.reason ?? ''),
        open: (go) => go('Cme'),
      };
    }
    default:
      return {
        ...MEETING_LOOKS[notice.kind],
        title: t(`inbox.${notice.kind}`, { name: notice.personName }),
        text: words.dayAndClock(notice.start),
        open: (go) => go('Meeting', { id: notice.meetingId }),
      };
  }
}
