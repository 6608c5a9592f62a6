import type { Delegate } from '@brassard/domain/account/schemas';
import { differences, unseenChanges, type SessionChange } from '@brassard/domain/agenda/changes';
import { clashesWith, type Commitment } from '@brassard/domain/agenda/clashes';
import type { CongressSummary } from '@brassard/domain/congress/schemas';
import type { InboxItem, Notice, SessionSlot } from '@brassard/domain/inbox/schemas';
import { formatDay } from '@brassard/domain/time/formatDay';
import { venueTime } from '@brassard/domain/time/venueTime';
import { translator } from '../locales';
import type { Letter } from '../mail/letter';

export const MAILED_KINDS: Notice['kind'][] = ['sessionChanged', 'meetingRequested', 'announcement'];

export type Reader = Pick<Delegate, 'id' | 'email' | 'language'>;
/** A starred session or an accepted meeting. */
export type Plan = Commitment & { title: string };

interface Digest {
  reader: Reader;
  /** Newest first. */
  items: InboxItem[];
  plans: Plan[];
  congress: CongressSummary;
  publicUrl: string;
}

/** Null when there is nothing to say, as when a session has moved and moved back. */
export function digestLetter({ reader, items, plans, congress, publicUrl }: Digest): Letter | null {
  const t = translator(reader.language);
  const { clock, calendarDay } = venueTime(congress.timeZone);
  const dayAndClock = (instant: string) =>
    `${formatDay(calendarDay(instant), 'long', reader.language)}, ${clock(instant)}`;
  const slotText = ({ start, end, stageName }: SessionSlot) =>
    [`${dayAndClock(start)}–${clock(end)}`, stageName].filter(Boolean).join(' · ');

  function changeParagraph(change: SessionChange): string[] {
    const { sessionId, title, before, after } = change;
    const [difference] = differences(change);
    if (!difference) return [];
    const lines = [
      t(`inbox.mail.changed.${difference}`, { title }),
      !after.cancelled && t('inbox.mail.now', { slot: slotText(after) }),
      !before.cancelled && t('inbox.mail.was', { slot: slotText(before) }),
      ...clashesWith({ ...after, id: sessionId }, plans).map((other) =>
        t('inbox.mail.clash', { title: other.title }),
      ),
    ];
    return [lines.filter(Boolean).join('\n')];
  }

  function otherParagraph({ notice }: InboxItem): string[] {
    if (notice.kind === 'announcement') return [`${notice.title}\n${notice.body}`];
    if (notice.kind !== 'meetingRequested') return [];
    return [t('inbox.mail.meetingRequested', { when: dayAndClock(notice.start), name: notice.personName })];
  }

  const paragraphs = [
    ...[...unseenChanges(items).values()].flatMap(changeParagraph),
    ...items.flatMap(otherParagraph),
  ];
  if (paragraphs.length === 0) return null;
  const sender = congress.name || 'Brassard';
  return {
    to: reader.email,
    language: reader.language,
    sender,
    subject: t('inbox.mail.subject', { count: paragraphs.length, congress: sender }),
    heading: t('inbox.mail.heading'),
    paragraphs,
    link: { label: t('inbox.mail.open'), url: `${publicUrl}/app/inbox` },
    footer: t('inbox.mail.footer'),
  };
}
