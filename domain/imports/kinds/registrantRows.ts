import { CATEGORIES, emailSchema, organisationSchema, personNameSchema } from '../../account/schemas';
import { registrationSchema } from '../../staff/registrants';
import { readCategory } from '../cells/choices';
import { readCountry } from '../cells/country';
import { checked, code, line, readName } from '../cells/text';
import { isRemark, note, problem } from '../findings';
import { matchRecords, thenOrNow, type StoredRecord } from '../matchRecords';
import type { Values } from '../schemas';
import { readCells, rejectRepeats, type CellReaders } from '../table/readCells';
import type { Table } from '../table/readTable';
import type { Row } from '../table/row';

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

function joinNames(row: Row): void {
  const { first_name: first = '', last_name: last, name = '', ...others } = row.values;
  // Beside "Prénom", "Nom" is the family name.
  const isFamilyName = last === undefined && !` ${name} `.includes(` ${first} `);
  const whole = name && !isFamilyName ? name : `${first} ${last ?? name}`.trim();
  const result = whole ? checked(personNameSchema, whole) : problem('empty');
  if (!isRemark(result)) row.values = { ...others, name: result };
  else if (!row.isBad) row.reject(row.has('name') ? 'name' : 'last_name', result);
}

export function readRegistrantRows(table: Table): void {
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

export function matchRegistrants(rows: Row[], records: StoredRecord[]): Map<Row, StoredRecord> {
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
