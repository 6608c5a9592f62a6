import * as z from 'zod';
import { boothSchema, exhibitorSchema } from '../../exhibitors/schemas';
import { readTier } from '../cells/choices';
import { readCountry } from '../cells/country';
import { line, list, paragraphs, readId, readName } from '../cells/text';
import { isRemark, note, problem } from '../findings';
import type { StoredRecord } from '../matchRecords';
import { readCells, type CellReaders } from '../table/readCells';
import type { Table } from '../table/readTable';
import type { Row } from '../table/row';
import { nameKey, splitList } from '../text';
import { boothValues, type NamedBooth } from './booths';
import type { FirmKind } from './firmNames';

const { shape } = exhibitorSchema;
const readCategories = list(shape.categories);
const READERS: CellReaders = {
  id: readId,
  name: line(shape.name),
  booth: list(z.array(boothSchema.shape.code)),
  hall: readName,
  categories: readCategories,
  country: readCountry,
  description: paragraphs(shape.description),
  website: line(shape.website),
  sponsor_tier: readTier,
};

/** The rows of each firm. Two firms can share a name only if the file gives them different ids. */
function groupByFirm(rows: Row[]): Row[][] {
  const groups = new Map<string, Row[]>();
  const idByName = new Map<string, string>();
  if (rows.some(({ values }) => !values.id)) {
    for (const { values } of rows) if (values.id) idByName.set(nameKey(values.name), values.id);
  }

  for (const row of rows) {
    const name = row.values.id ? '' : nameKey(row.values.name);
    const id = row.values.id || idByName.get(name);
    const key = id ? `id ${id}` : `name ${name}`;
    const group = groups.get(key);
    const [first] = group ?? [];
    if (!first) groups.set(key, [row]);
    else if (first.isBad || row.isBad || nameKey(first.values.name) === nameKey(row.values.name))
      group?.push(row);
    else row.reject('id', problem('idOfAnother', { row: first.number, name: first.values.name }));
  }
  return [...groups.values()];
}

function addDetails(first: Row, later: Row): void {
  for (const column of ['id', 'country', 'description', 'website', 'sponsor_tier'] as const) {
    const value = later.values[column];
    if (!value || value === first.values[column]) continue;
    if (first.values[column]) later.note(column, note('firstRowStands', { row: first.number }));
    else first.values[column] = value;
  }
  if (!later.values.categories) return;
  const categories = readCategories(`${first.values.categories};${later.values.categories}`, '');
  if (isRemark(categories)) later.note('categories', categories);
  else first.values.categories = categories;
}

function gatherBooths(first: Row, rows: Row[]): void {
  const booths = new Map<string, NamedBooth>();
  for (const {
    values: { booth: codes, hall = '' },
  } of rows) {
    for (const booth of codes ? splitList(codes) : ['']) {
      if (booth || hall) booths.set(`${booth}\n${hall}`.toLowerCase(), { booth, hall });
    }
  }
  const { booth, hall } = boothValues([...booths.values()]);
  if (first.has('booth')) first.values.booth = booth;
  if (first.has('hall')) first.values.hall = hall;
}

/** Gives one row for each firm, which holds what all of its good rows say. */
export function readFirmRows(kind: FirmKind, table: Table) {
  readCells(table, READERS, kind === 'sponsors' ? ['name', 'sponsor_tier'] : ['name']);
  /** Good rows of firms that also have a bad one, so that the list of their booths is incomplete. */
  const besideBadRows = new Set<Row>();

  const rows = groupByFirm(table.rows).flatMap((group) => {
    const good = group.filter(({ isBad }) => !isBad);
    const [first, ...later] = good;
    if (!first) return group.slice(0, 1);
    if (good.length < group.length) good.forEach((row) => besideBadRows.add(row));
    for (const row of later) addDetails(first, row);
    gatherBooths(first, good);
    return [first];
  });
  return { rows, besideBadRows };
}

/** A row without an id cannot say which of two firms of one name it means. */
export function rejectNamesakes(matches: Map<Row, StoredRecord>, records: StoredRecord[]): void {
  const matched = new Set(matches.values());
  const otherNames = new Set(
    records.filter((record) => !matched.has(record)).map(({ values }) => nameKey(values.name)),
  );
  for (const row of matches.keys()) {
    if (!row.values.id && otherNames.has(nameKey(row.values.name)))
      row.reject('name', problem('severalFirms'));
  }
}
