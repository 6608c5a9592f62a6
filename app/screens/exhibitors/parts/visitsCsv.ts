import type { IndexedCongress } from '@brassard/domain/congress/indexCongress';
import type { ListedVisit } from '@brassard/domain/exhibitors/visits';
import { toCsv } from '@brassard/domain/text/csv';
import type { TFunction } from 'i18next';
import type { Format } from '~/locales/useFormat';

const COLUMNS = [
  'name',
  'booth',
  'hall',
  'saved',
  'visited',
  'note',
  'categories',
  'country',
  'website',
] as const;

/** The delegate's list as a spreadsheet in their language. It travels, so it names no person. */
export function visitsCsv(
  listed: ListedVisit[],
  congress: IndexedCongress,
  format: Format,
  t: TFunction,
): string {
  const yesOrNo = (value: boolean) => t(value ? 'exhibitors.export.yes' : 'exhibitors.export.no');
  const rows = listed.map(({ name, firm, visit }) => {
    const { booths = [], categories = [], country = '', website = '' } = firm ?? {};
    const cells = {
      name,
      booth: booths.map(({ code }) => code).join('; '),
      hall: booths.map(({ hallId }) => congress.hall(hallId)?.name).join('; '),
      saved: yesOrNo(visit.saved),
      visited: yesOrNo(visit.visited),
      note: visit.note.trim(),
      categories: categories.join('; '),
      country: format.country(country),
      website,
    };
    return COLUMNS.map((column) => cells[column]);
  });
  return toCsv([COLUMNS.map((column) => t(`exhibitors.export.columns.${column}`)), ...rows]);
}
