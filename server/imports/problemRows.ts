import type { Language } from '@brassard/domain/fields';
import type { Table } from '@brassard/domain/imports/table/readTable';
import { toCsv } from '@brassard/domain/text/csv';
import { translator } from '../locales';
import type { ImportPlan } from './importer';
import { worded } from './report';

/** The bad rows under the file's own headings, with what is wrong beside each: a file to mend and import. */
export function problemRowsCsv({ besideBadRows }: ImportPlan, table: Table, language: Language): string {
  const t = translator(language);
  const messages = new Map<number, string>();
  for (const { row, column, message } of worded(table.problems, language, Infinity)) {
    messages.set(row, `${messages.get(row) ?? ''}\n${column}: ${message}`.trim());
  }
  const rows = table.rows
    .filter((row) => row.isBad || besideBadRows?.has(row))
    .map(({ number, cells }) => [number, messages.get(number) ?? '', ...cells]);
  return toCsv([
    [t('imports.problemFile.row'), t('imports.problemFile.problem'), ...table.headings],
    ...rows,
  ]);
}
