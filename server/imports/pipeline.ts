import type { Language } from '@brassard/domain/fields';
import { exportRows } from '@brassard/domain/imports/exportRows';
import { UnreadableFile } from '@brassard/domain/imports/findings';
import {
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
  type ImportKind,
  type ImportOptions,
  type ImportReport,
} from '@brassard/domain/imports/schemas';
import { readTable, type Table } from '@brassard/domain/imports/table/readTable';
import { toCsv } from '@brassard/domain/text/csv';
import type { Caller } from '../auth/tokens';
import { readCongressSummary } from '../congress/queries';
import type { Db } from '../database/connect';
import { Refusal } from '../refusal';
import { takeTurn } from '../staff/edits';
import { logStaffAction } from '../staff/log';
import { readSheets } from './files/readSheets';
import type { Importer, ImportPlan } from './importer';
import { firmImporter } from './kinds/firms';
import { registrantImporter } from './kinds/registrants';
import { sessionImporter } from './kinds/sessions';
import { problemRowsCsv } from './problemRows';
import { reportOn } from './report';

const IMPORTERS: Record<ImportKind, Importer> = {
  registrants: registrantImporter,
  sessions: sessionImporter,
  exhibitors: firmImporter('exhibitors'),
  sponsors: firmImporter('sponsors'),
};

export interface Upload {
  kind: ImportKind;
  bytes: Uint8Array;
  options: ImportOptions;
  language: Language;
}

const LIMITS: Partial<Record<UnreadableFile['code'], number>> = {
  too_many_rows: MAX_IMPORT_ROWS,
  too_many_columns: MAX_IMPORT_COLUMNS,
  workbook_too_large: MAX_IMPORT_MEGABYTES,
};

async function tableIn({ kind, bytes, options }: Upload): Promise<Table> {
  try {
    const table = readTable(kind, await readSheets(Buffer.from(bytes), kind), options);
    const { layout } = table;
    const { missingColumns: missing, headerRow: row } = layout;
    if (missing.length === 0) return table;
    throw new Refusal(422, 'imports.errors.missing_columns', { missing, row, layout });
  } catch (error) {
    if (!(error instanceof UnreadableFile)) throw error;
    const limit = LIMITS[error.code];
    throw new Refusal(limit ? 413 : 422, `imports.errors.${error.code}`, { ...error.facts, limit });
  }
}

const inSnapshot = <Result>(db: Db, read: (trx: Db) => Promise<Result>): Promise<Result> =>
  db.transaction(read, { isolationLevel: 'repeatable read', readOnly: true });

const preview = (db: Db, { kind, options }: Upload, table: Table): Promise<ImportPlan> =>
  inSnapshot(db, (trx) => IMPORTERS[kind].plan(trx, table, options));

export async function problemsCsv(upload: Upload, db: Db): Promise<Uint8Array> {
  const table = await tableIn(upload);
  return Buffer.from(problemRowsCsv(await preview(db, upload, table), table, upload.language));
}

export async function currentRecordsCsv(kind: ImportKind, db: Db): Promise<Uint8Array> {
  const rows = await inSnapshot(db, async (trx) =>
    exportRows(kind, await IMPORTERS[kind].readRecords(trx), await readCongressSummary(trx)),
  );
  return Buffer.from(toCsv(rows));
}

/** Plans and writes in one transaction, so an import happens whole or not at all. */
export async function importFile(
  upload: Upload & { staff: Caller; now: number },
  db: Db,
): Promise<ImportReport> {
  const { kind, options, language, staff, now } = upload;
  const table = await tableIn(upload);
  if (options.preview) return reportOn(await preview(db, upload, table), table, options, language);

  return db.transaction(async (trx) => {
    const importer = IMPORTERS[kind];
    // Imports take turns, as they share halls and firms. Edits wait too, so that none is overwritten unseen.
    for (const name of ['imports', ...importer.tables]) await takeTurn(trx, name);

    const plan = await importer.plan(trx, table, options);
    const report = reportOn(plan, table, options, language);
    await plan.save(now);
    if (report.removed > 0) await plan.removeMissing(now);

    const { created, updated, unchanged, removed, problemRows } = report;
    await logStaffAction(trx, staff, 'imported', kind, {
      kind,
      created,
      updated,
      unchanged,
      removed,
      problemRows,
    });
    return report;
  });
}
