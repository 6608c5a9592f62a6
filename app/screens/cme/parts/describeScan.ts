import { checkInWindow } from '@brassard/domain/cme/checkIn';
import { expectedDoor } from '@brassard/domain/cme/pending';
import type { Instant } from '@brassard/domain/time/clock';
import type { TFunction } from 'i18next';
import type { OutcomeProps } from '~/components/cme/Outcome';
import type { SentScan } from '~/store/api/cme';

const LOOKS = {
  confirmed: { tone: 'green', icon: 'check-bold' },
  pending: { tone: 'amber', icon: 'cloud-clock-outline' },
  already: { tone: 'navy', icon: 'check-all' },
  tooEarly: { tone: 'amber', icon: 'timer-sand' },
  closed: { tone: 'red', icon: 'door-closed-lock' },
  full: { tone: 'red', icon: 'account-group' },
  cancelled: { tone: 'red', icon: 'calendar-remove' },
  codeReplaced: { tone: 'amber', icon: 'qrcode-edit' },
  byStaff: { tone: 'red', icon: 'account-cancel' },
  notOurs: { tone: 'red', icon: 'qrcode-remove' },
  failed: { tone: 'red', icon: 'alert-circle' },
} as const;
export type OutcomeName = keyof typeof LOOKS;

const REFUSALS: Record<string, OutcomeName> = {
  rejected_by_staff: 'byStaff',
  unknown_code: 'notOurs',
};

/** Null stands for something that was read but cannot be one of our codes, and so was never sent. */
export function outcomeOf(sent: SentScan | null): OutcomeName {
  if (!sent) return 'notOurs';
  const { scan, verdict } = sent;
  switch (verdict.outcome) {
    case 'sent':
      return verdict.answer ? (verdict.answer.rejection ?? 'confirmed') : 'already';
    case 'refused':
      return REFUSALS[verdict.refusal.code] ?? 'failed';
    case 'unsaved':
      return 'failed';
    case 'queued': {
      // Someone who scans too early must hear it now, while they can still scan again.
      const door = expectedDoor(scan) ?? 'open';
      return door === 'open' ? 'pending' : door;
    }
  }
}

/** The server's word on the workshop, or else the phone's. */
export const workshopOf = ({ scan, verdict }: SentScan) =>
  (verdict.outcome === 'sent' && verdict.answer) || scan.workshop;

export function describeScan(
  sent: SentScan | null,
  t: TFunction,
  when: (instant: Instant) => string,
): OutcomeProps {
  const name = outcomeOf(sent);
  const workshop = sent && workshopOf(sent);
  const opens = workshop ? when(checkInWindow(workshop).opensAt) : '';
  return {
    ...LOOKS[name],
    title: t(`cme.outcomes.${name}.title`),
    message:
      name === 'failed' && sent?.verdict.outcome === 'refused'
        ? sent.verdict.refusal.message
        : t(`cme.outcomes.${name}.message`, { opens }),
  };
}
