import type { StoredRecord } from './matchRecords';
import type { Field, FieldDifference, Values } from './schemas';
import { textOf, type Row } from './table/row';
import { joinList, oneLine, splitList } from './text';

/** A good row, and what its record holds once the file is applied. */
export interface Entry {
  id: string;
  row: Row;
  stored?: StoredRecord;
  values: Values;
  kept: FieldDifference[];
}

interface MergeRules {
  newId(): string;
  /** Two fields that make sense only together. A file that overrules an edit to one overrules both. */
  pair?: [Field, Field];
  /** Gives a name the spelling that the app already has for it. */
  spell?: Partial<Record<Field, (name: string) => string>>;
}

const WHEN_EMPTY: Values = { category: 'delegate', is_workshop: 'no', cme_hours: '0', sponsor_tier: 'none' };

const fieldsOf = (values: Values) => Object.keys(values) as Field[];

/** Text typed in the app is not tidied as cells are, and must still come back from an export as the same. */
function isSame(field: Field, inApp: string, inFile: string): boolean {
  if (inApp === inFile) return true;
  const asCell = textOf(inApp);
  if (field === 'speakers' || field === 'categories')
    return joinList([...new Set(splitList(asCell))]) === inFile;
  return (field === 'description' ? asCell : oneLine(asCell)) === inFile;
}

/**
 * Takes from a row only the cells that changed since the last import, so edits made in the app stay.
 * A cell that no import has seen counts as having been empty.
 */
function merge(row: Row, stored: StoredRecord | undefined, { newId, pair, spell }: MergeRules): Entry {
  const values = { ...stored?.values };
  const kept: FieldDifference[] = [];
  const meaning = (field: Field, cell = '') =>
    cell ? (spell?.[field]?.(cell) ?? cell) : (WHEN_EMPTY[field] ?? '');
  const isRevised = (field: Field) =>
    field in row.values && row.values[field] !== (stored?.lastImport?.[field] ?? '');
  const overrulesPair =
    stored &&
    pair?.some(
      (field) => isRevised(field) && stored.values[field] !== meaning(field, stored.lastImport?.[field]),
    );

  for (const field of fieldsOf(row.values)) {
    if (field === 'id') continue;
    const inApp = values[field] ?? '';
    const inFile = meaning(field, row.values[field]);
    if (stored && isSame(field, inApp, inFile)) continue;
    if (!stored || isRevised(field) || (overrulesPair && pair?.includes(field))) values[field] = inFile;
    else kept.push({ field, inApp, inFile });
  }

  // What an import removed comes back with its row. What staff cancelled or withdrew does not.
  if (values.removed && values.removed === stored?.lastImport?.removed) values.removed = '';
  else if (values.removed) kept.push({ field: 'removed', inApp: values.removed, inFile: '' });
  return { id: stored?.id ?? newId(), row, stored, values, kept };
}

export function changesOf({ stored, values }: Entry): FieldDifference[] {
  if (!stored) return [];
  return fieldsOf(values)
    .filter((field) => values[field] !== stored.values[field])
    .map((field) => ({ field, inApp: stored.values[field] ?? '', inFile: values[field] ?? '' }));
}

/** The cells to remember for the next import. Those of columns that this file lacks stay remembered. */
export const cellsToRemember = ({ row, stored }: Entry): Values =>
  stored?.lastImport ? { ...stored.lastImport, ...row.values, removed: undefined } : row.values;

/** The `id` that files know the record by. */
export const importKeyOf = ({ id, row, stored }: Entry): string | null =>
  stored?.importKey ?? (row.values.id && row.values.id !== id ? row.values.id : null);

export function needsSaving(entry: Entry): boolean {
  const { row, stored } = entry;
  const last = stored?.lastImport;
  if (!last || last.removed) return true;
  return (
    fieldsOf(row.values).some((field) => row.values[field] !== last[field]) || changesOf(entry).length > 0
  );
}

/** What applying a file would do. */
export interface Plan<Planned extends Entry = Entry> {
  entries: Planned[];
  missing: StoredRecord[];
}

export function planMerge(
  rows: Row[],
  records: StoredRecord[],
  matches: Map<Row, StoredRecord>,
  rules: MergeRules,
): Plan {
  const listed = new Set(matches.values());
  return {
    entries: rows.filter(({ isBad }) => !isBad).map((row) => merge(row, matches.get(row), rules)),
    missing: records.filter((record) => record.isRemovable && !record.values.removed && !listed.has(record)),
  };
}
