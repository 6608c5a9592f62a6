import type { StoredRecord } from '@brassard/domain/imports/matchRecords';
import type { Plan } from '@brassard/domain/imports/merge';
import type { ImportOptions, ImportReport } from '@brassard/domain/imports/schemas';
import type { Table } from '@brassard/domain/imports/table/readTable';
import type { Row } from '@brassard/domain/imports/table/row';
import type { Db } from '../database/connect';

export interface ImportPlan extends Plan {
  dateOrder?: ImportReport['dateOrder'];
  /** Good rows that must come again with the bad ones, because together they describe one record. */
  besideBadRows?: Set<Row>;
  /** By record, the delegates who are told if it changes as planned, or is removed. */
  audiences?: Map<string, string[]>;
  save(now: number): Promise<void>;
  removeMissing(now: number): Promise<void>;
}

/** What is particular to one kind of file. */
export interface Importer {
  /** The tables whose rows it may change. */
  tables: string[];
  readRecords(db: Db): Promise<StoredRecord[]>;
  plan(db: Db, table: Table, options: ImportOptions): Promise<ImportPlan>;
}
