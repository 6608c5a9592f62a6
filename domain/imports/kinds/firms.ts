import type { Exhibitor } from '../../exhibitors/schemas';
import { byIdOr, matchRecords, thenOrNow, type StoredRecord } from '../matchRecords';
import { cellsToRemember, importKeyOf, needsSaving, planMerge } from '../merge';
import { namedThings, type Named } from '../namedThings';
import type { Values } from '../schemas';
import type { Table } from '../table/readTable';
import { joinList, nameKey, splitList } from '../text';
import { boothsIn, boothValues, completeBooths } from './booths';
import type { FirmKind, FirmName } from './firmNames';
import { readFirmRows, rejectNamesakes } from './firmRows';

type ImportedFirm = FirmName &
  Pick<Exhibitor, 'description' | 'website' | 'country' | 'categories' | 'booths'> & { sponsorTier: string };

export interface Directory {
  firms: ImportedFirm[];
  halls: Named[];
}

const OTHER_KIND = { exhibitors: 'sponsors', sponsors: 'exhibitors' } as const;

export function firmRecords(kind: FirmKind, { firms, halls }: Directory): StoredRecord[] {
  const hallNames = new Map<string | null, string>(halls.map(({ id, name }) => [id, name]));
  return firms.map((firm) => ({
    id: firm.id,
    importKey: firm.importKey,
    lastImport: firm.lastImport?.[kind] ?? null,
    isRemovable: firm.madeByImport && Boolean(firm.lastImport?.[kind]),
    values: {
      name: firm.name,
      ...boothValues(
        firm.booths.map(({ code, hallId }) => ({ booth: code, hall: hallNames.get(hallId) ?? '' })),
      ),
      categories: joinList(firm.categories),
      country: firm.country,
      description: firm.description,
      website: firm.website,
      sponsor_tier: firm.sponsorTier,
    },
  }));
}

export function planFirms(kind: FirmKind, table: Table, directory: Directory, newId: () => string) {
  const { rows, besideBadRows } = readFirmRows(kind, table);
  const records = firmRecords(kind, directory);
  const byId = new Map(directory.firms.map((firm) => [firm.id, firm]));
  const nameOf = (values?: Values) => nameKey(values?.name);
  const matches = matchRecords(
    rows,
    records,
    byIdOr([
      ...thenOrNow(nameOf),
      { ofRow: nameOf, ofRecord: ({ id }) => nameOf(byId.get(id)?.lastImport?.[OTHER_KIND[kind]]) },
    ]),
  );

  rejectNamesakes(matches, records);
  for (const row of besideBadRows) {
    const { booth, hall, categories, ...complete } = row.values;
    if (matches.has(row)) row.values = complete;
  }

  const halls = namedThings(directory.halls, newId);
  const plan = planMerge(rows, records, matches, {
    newId,
    pair: ['booth', 'hall'],
    spell: { hall: (names) => names.split('\n').map(halls.spell).join('\n') },
  });
  for (const { row, stored, values } of plan.entries) {
    if (stored && row.has('booth') !== row.has('hall')) {
      const given = row.has('booth') ? 'booth' : 'hall';
      if (values[given] !== stored.values[given])
        Object.assign(values, completeBooths(given, values, stored.values));
    }
    if (!stored || stored.lastImport) continue;
    // Files come in any order, so on first meeting a firm, one neither respells it nor ends its sponsorship.
    if (kind === 'sponsors') values.name = stored.values.name;
    else if (values.sponsor_tier === 'none') values.sponsor_tier = stored.values.sponsor_tier;
  }

  const firms = plan.entries.filter(needsSaving).map((entry): ImportedFirm => {
    const { id, values } = entry;
    const { name = '', description = '', website = '', country = '' } = values;
    const before = byId.get(id);
    return {
      id,
      name,
      description,
      website,
      country,
      categories: splitList(values.categories),
      booths: boothsIn(values).map(({ booth, hall }) => ({ code: booth, hallId: halls.idOf(hall) })),
      sponsorTier: values.sponsor_tier ?? 'none',
      importKey: importKeyOf(entry),
      lastImport: { ...before?.lastImport, [kind]: cellsToRemember(entry) },
      madeByImport: before?.madeByImport ?? true,
    };
  });
  return { ...plan, firms, halls: [...halls.added], besideBadRows };
}
