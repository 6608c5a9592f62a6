import { CATEGORIES, emailSchema, organisationSchema, personNameSchema } from '../../account/schemas';
import { registrationSchema } from '../../staff/registrants';
import { readCategory } from '../cells/choices';
import { readCountry } from '../cells/country';
import { checked, code, line, readName } from '../cells/text';
import { isRemark, note, problem } from '../findings';
import { matchRecords, thenOrNow, type Provenance, type StoredRecord } from '../matchRecords';
import { cellsToRemember, needsSaving, planMerge, type Entry } from '../merge';
import type { Values } from '../schemas';
import { readCells, rejectRepeats, type CellReaders } from '../table/readCells';
import type { Table } from '../table/readTable';
import type { Row } from '../table/row';
import { withoutZeros } from '../text';
import { rejectTakenBadgeNumbers } from './badgeNumbers';
import { firmFinder, type FirmName } from './firmNames';

export interface ImportedRegistrant extends Provenance {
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

const readPersonName = line(personNameSchema);
const READERS: CellReaders = {
  // Mail programs copy an address as "Name <address>", and spreadsheets as a link.
  email: (text) => checked(emailSchema, text.replace(/^mailto:|^[^<@]*<([^<>]*)>$/i, '$1')),
  name: readPersonName,
  first_name: readPersonName,
  last_name: readPersonName,
  category: readCategory,
  badge_number: code(registrationSchema.shape.badgeNumber),
  organisation: line(organisationSchema),
  country: readCountry,
  exhibitor: readName,
};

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
      removed: person.withdrawnAt ? 'yes' : '',
    },
  }));
}

function joinNames(row: Row): void {
  const { first_name: first = '', last_name: last, name = '', ...others } = row.values;
  // Beside "Prénom", "Nom" is the family name.
  const isFamilyName = last === undefined && !` ${name} `.includes(` ${first} `);
  const whole = name && !isFamilyName ? name : `${first} ${last ?? name}`.trim();
  const result = whole ? checked(personNameSchema, whole) : problem('empty');
  if (!isRemark(result)) row.values = { ...others, name: result };
  else if (!row.isBad) row.reject(row.has('name') ? 'name' : 'last_name', result);
}

function readRegistrantRows(table: Table): void {
  const hasNameParts = 'first_name' in table.indexOf || 'last_name' in table.indexOf;
  readCells(table, READERS, hasNameParts ? ['email'] : ['email', 'name']);
  rejectRepeats(table.rows, 'email');
  rejectRepeats(table.rows, 'badge_number');

  const ticketTypes = new Set<string>();
  for (const row of table.rows) {
    if (hasNameParts) joinNames(row);
    const category = CATEGORIES.find((known) => known === row.values.category);
    const ticketType = row.text('category').toLowerCase();
    if (category && category !== ticketType && !ticketTypes.has(ticketType)) {
      row.note('category', note(`ticketType.${category}`));
      ticketTypes.add(ticketType);
    }
  }
}

function matchRegistrants(rows: Row[], records: StoredRecord[]): Map<Row, StoredRecord> {
  const ofRow = ({ email }: Values) => email;
  const matches = matchRecords(rows, records, [
    // The name decides between someone who has an address now and someone who had it before.
    ...thenOrNow(({ email, name }) => email && `${email} ${name}`).reverse(),
    ...thenOrNow(ofRow).reverse(),
    { ofRow, ofRecord: ({ importKey }) => importKey },
  ]);

  // A file may list someone under both their old and their new address.
  const rowByOtherEmail = new Map<string | undefined, Row>();
  for (const [row, { values, lastImport, importKey }] of matches) {
    for (const email of [values.email, lastImport?.email, importKey]) {
      if (email && email !== row.values.email) rowByOtherEmail.set(email, row);
    }
  }
  for (const row of rows) {
    const other = !matches.has(row) && rowByOtherEmail.get(row.values.email);
    if (other) row.reject('email', problem('samePerson', { row: other.number }));
  }
  return matches;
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
    if (awaitedExhibitor && row.values.exhibitor) row.note('exhibitor', note('awaitedFirm'));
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
