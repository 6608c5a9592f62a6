import { CATEGORIES } from '@brassard/domain/account/schemas';
import { sponsorTierSchema } from '@brassard/domain/exhibitors/schemas';
import type { Field } from '@brassard/domain/imports/schemas';
import type { VenueTime } from '@brassard/domain/time/venueTime';
import { useTranslation } from 'react-i18next';
import { useFormat } from '~/locales/useFormat';

/** Gives a function that words an imported value as the rest of the app shows it. */
export function useValueText(time: VenueTime) {
  const { t } = useTranslation();
  const format = useFormat();

  return (field: Field, value = ''): string => {
    if (field === 'removed') return t(value ? 'imports.values.removed' : 'imports.values.listed');
    if (!value) return '';
    switch (field) {
      case 'start':
      case 'end':
        return `${format.day(time.calendarDay(value), 'short')}, ${time.clock(value)}`;
      case 'is_workshop':
        return t(value === 'yes' ? 'imports.values.yes' : 'imports.values.no');
      case 'cme_hours':
      case 'capacity':
        return format.number(Number(value));
      case 'country':
        return format.country(value);
      case 'category':
        return t(`common.categories.${CATEGORIES.find((category) => category === value) ?? 'delegate'}`);
      case 'sponsor_tier': {
        const tier = sponsorTierSchema.parse(value);
        return tier === 'none' ? '' : t(`exhibitors.tiers.${tier}`);
      }
      case 'booth':
      case 'hall':
        return value.trim().replace(/\n+/g, ', ');
      default:
        return value;
    }
  };
}
