import { doorState, isFull } from '@brassard/domain/cme/checkIn';
import type { Workshop } from '@brassard/domain/cme/staffSchemas';
import type { TFunction } from 'i18next';
import type { TagProps } from '~/components/Tag';

export const isOpen = (workshop: Workshop, now: number): boolean =>
  !workshop.cancelled && doorState(workshop, now) === 'open';

export const seatsTaken = (t: TFunction, { confirmedCount: count, capacity }: Workshop): string =>
  capacity === null ? t('cme.staff.checkedIn', { count }) : t('cme.staff.checkedInOf', { count, capacity });

export const seatsTag = (t: TFunction, workshop: Workshop): TagProps => ({
  tone: 'muted',
  icon: 'account-check-outline',
  label: seatsTaken(t, workshop),
});

export const doorTags = (t: TFunction, workshop: Workshop, now: number): (TagProps | false)[] => [
  workshop.cancelled && { tone: 'red', icon: 'calendar-remove', label: t('cme.staff.cancelled') },
  isOpen(workshop, now) && { tone: 'green', icon: 'door-open', label: t('cme.staff.doorOpen') },
  doorState(workshop, now) === 'closed' && { tone: 'muted', label: t('cme.staff.doorClosed') },
  isFull(workshop, workshop.confirmedCount) && { tone: 'red', label: t('cme.outcomes.full.title') },
];

export const lateTag = (t: TFunction): TagProps => ({
  tone: 'navy',
  icon: 'cloud-clock-outline',
  label: t('cme.staff.arrivedLate'),
});

export const overlapTag = (t: TFunction): TagProps => ({
  tone: 'amber',
  icon: 'alert',
  label: t('cme.staff.overlap'),
});
