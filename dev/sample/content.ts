import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

export const readDataFile = (name: string): string =>
  readFileSync(new URL(`data/${name}`, import.meta.url), 'utf8');

const readTable = <Column extends string>(name: string) =>
  Papa.parse<Record<Column, string>>(readDataFile(name), { header: true, skipEmptyLines: true }).data;

export const splitList = (cell: string): string[] => cell.split(';').filter(Boolean);

export const people = readTable<'email' | 'name' | 'role' | 'interests' | 'goals' | 'bio' | 'discoverable'>(
  'people.csv',
);
export const titles = readTable<'runs' | 'title' | 'stage' | 'cme_hours'>('sessions.csv');
export const firms = readTable<'name' | 'mark' | 'colour' | 'ground'>('logos.csv');

/** Finds records by a name that the data files use, and fails loudly on one that is misspelt. */
export function finder<Item>(items: Item[], nameOf: (item: Item) => string): (name: string) => Item {
  return (name) => {
    const item = items.find((candidate) => nameOf(candidate) === name);
    if (!item) throw new Error(`The sample congress has no "${name}".`);
    return item;
  };
}
