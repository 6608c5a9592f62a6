import type { Attendance } from '@brassard/domain/cme/schemas';
import type { TFunction } from 'i18next';
import type { TagProps } from '../Tag';

const LOOKS = {
  confirmed: { tone: 'green', icon: 'check' },
  pending: { tone: 'amber', icon: 'clock-outline' },
  rejected: { tone: 'red', icon: 'close' },
} as const;

export const statusTag = (t: TFunction, status: Attendance['status'], hours = 0): TagProps => ({
  ...LOOKS[status],
  label: hours > 0 ? `+${t('cme.shortHours', { hours })}` : t(`cme.status.${status}`),
});

export const overlapTags = (t: TFunction, { overlapsWith }: Attendance): TagProps[] =>
  overlapsWith.map(({ title }) => ({ tone: 'amber', icon: 'alert', label: t('cme.overlaps', { title }) }));

/** Worded here, because the saved copy's `reason` is in the language of the day it was fetched. */
export function reasonOf(
  t: TFunction,
  { rejection, staffNote }: Pick<Attendance, 'rejection' | 'staffNote'>,
): string {
  if (!rejection) return '';
  return staffNote ? t('cme.rejectedByStaff', { note: staffNote }) : t(`cme.outcomes.${rejection}.title`);
}
