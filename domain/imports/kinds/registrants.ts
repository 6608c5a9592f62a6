import { note } from '../findings';
import type { Provenance, StoredRecord } from '../matchRecords';
import { cellsToRemember, needsSaving, planMerge, type Entry } from '../merge';
import type { Table } from '../table/readTable';
import { withoutZeros } from '../text';
import { rejectTakenBadgeNumbers } from './badgeNumbers';
import { firmFinder, type FirmName } from './firmNames';
import { matchRegistrants, readRegistrantRows } from './registrantRows';

interface ImportedRegistrant extends Provenance {
  id: string;
  email: string;
  name: string;
  organisation: string;
  country: string;
  category: string;
  /** Empty for someone new who is yet to be given one. */
  badgeNumber: string;
  exhibitorId: string | null;
  /** The firm that they represent, while it is not in the directory. */
  awaitedExhibitor: string | null;
  withdrawnAt: string | null;
}

export interface RegistrationList {
  registrants: (ImportedRegistrant & { isStaff: boolean })[];
  firms: FirmName[];
}

export function registrantRecords({ registrants, firms }: RegistrationList): StoredRecord[] {
  const firmNames = new Map<string | null, string>(firms.map(({ id, name }) => [id, name]));
  return registrants.map((person) => ({
    id: person.id,
    importKey: person.importKey,
    lastImport: person.lastImport,
    isRemovable: person.madeByImport && !person.isStaff,
    values: {
      email: person.email,
      name: person.name,
      category: person.category,
      badge_number: person.badgeNumber,
      organisation: person.organisation,
      country: person.country,
      exhibitor: firmNames.get(person.exhibitorId) ?? person.awaitedExhibitor ?? '',
      removed: person.withdrawnAt ?? '',
    },
  }));
}

/** A file never changes an email, nor takes away a badge number or its leading zeros. */
function keepIdentity(entry: Entry): void {
  const { stored, values } = entry;
  if (!stored) return;
  const { email: inApp = '', badge_number: badgeNumber } = stored.values;
  if (values.email !== inApp) entry.kept.push({ field: 'email', inApp, inFile: values.email ?? '' });
  values.email = inApp;
  const saysNothingNew = (cell = '') => cell === '' || cell === withoutZeros(badgeNumber);
  if (saysNothingNew(values.badge_number)) values.badge_number = badgeNumber;
  entry.kept = entry.kept.filter(({ field, inFile }) => field !== 'badge_number' || !saysNothingNew(inFile));
}

export function planRegistrants(table: Table, list: RegistrationList, newId: () => string) {
  readRegistrantRows(table);
  const records = registrantRecords(list);
  const findFirm = firmFinder(list.firms);
  const plan = planMerge(table.rows, records, matchRegistrants(table.rows, records), {
    newId,
    spell: { exhibitor: (name) => findFirm(name)?.name ?? name },
  });
  plan.entries.forEach(keepIdentity);
  rejectTakenBadgeNumbers(plan.entries, records);

  const entries = plan.entries.filter(({ row }) => !row.isBad);
  for (const { row } of entries) {
    if (row.values.exhibitor && !findFirm(row.values.exhibitor)) row.note('exhibitor', note('awaitedFirm'));
  }
  const byId = new Map(list.registrants.map((person) => [person.id, person]));
  const registrants = entries.filter(needsSaving).map((entry): ImportedRegistrant => {
    const { id, row, stored, values } = entry;
    const {
      email = '',
      name = '',
      organisation = '',
      country = '',
      category = 'delegate',
      exhibitor,
    } = values;
    const before = byId.get(id);
    const staysLinked = before?.exhibitorId && exhibitor === stored?.values.exhibitor;
    const exhibitorId = staysLinked
      ? before.exhibitorId
      : (exhibitor && findFirm(row.values.exhibitor ?? exhibitor)?.id) || null;
    const awaitedExhibitor = (!exhibitorId && exhibitor) || null;
    return {
      id,
      email,
      name,
      organisation,
      country,
      category,
      exhibitorId,
      awaitedExhibitor,
      badgeNumber: values.badge_number ?? '',
      withdrawnAt: (values.removed && before?.withdrawnAt) || null,
      importKey: before?.importKey ?? email,
      lastImport: cellsToRemember(entry),
      madeByImport: before?.madeByImport ?? true,
    };
  });
  return { entries, missing: plan.missing, registrants };
}
