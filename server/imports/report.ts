import type { Language } from '@brassard/domain/fields';
import type { Finding } from '@brassard/domain/imports/findings';
import { changesOf, needsSaving } from '@brassard/domain/imports/merge';
import type {
  ImportOptions,
  ImportReport,
  Outcome,
  ReportedFinding,
  ReportedRecord,
} from '@brassard/domain/imports/schemas';
import type { Table } from '@brassard/domain/imports/table/readTable';
import { remembered } from '@brassard/domain/remembered';
import { formatDayRange } from '@brassard/domain/time/formatDay';
import { shortened } from '@brassard/domain/text/shortened';
import { translator } from '../locales';
import type { ImportPlan } from './importer';

const LISTED_FINDINGS = 5000;
const LISTED_RECORDS = { created: 200, updated: 2000, unchanged: 200, missing: 2000 };
const SHOWN_LENGTH = 200;

/** In the order of the rows, and in the reader's language. */
export function worded(findings: Finding[], language: Language, limit = LISTED_FINDINGS): ReportedFinding[] {
  const t = translator(language);
  // A fault in a column tends to come on every row, so each distinct message is worded once.
  const word = remembered((remark: string): string => {
    const { key, facts, value }: Finding = JSON.parse(remark);
    const days = facts?.firstDay && formatDayRange(String(facts.firstDay), String(facts.lastDay), language);
    const message: string = t(key, { replace: { ...facts, value, days } });
    return key.startsWith('rules.') ? t('imports.brokenRule', { value, rule: message }) : message;
  });
  return findings
    .sort((a, b) => a.row - b.row)
    .slice(0, limit)
    .map(({ row, column, value: whole, key, facts }) => {
      const value = shortened(whole, SHOWN_LENGTH);
      return { row, column, value, message: word(JSON.stringify({ key, facts, value })) };
    });
}

export function reportOn(
  plan: ImportPlan,
  table: Table,
  options: ImportOptions,
  language: Language,
): ImportReport {
  const problemRows = table.rows.filter(({ isBad }) => isBad).length;
  const canRemove = problemRows === 0 && plan.entries.length > 0;
  const removes = canRemove && options.removeMissing;
  const byOutcome: Record<Outcome, ReportedRecord[]> = {
    created: [],
    updated: [],
    unchanged: [],
    missing: [],
  };
  const told = new Set<string>();
  let toRemember = 0;

  function add(id: string, record: Omit<ReportedRecord, 'told'>): void {
    const audience = plan.audiences?.get(id) ?? [];
    if (removes || record.outcome !== 'missing') audience.forEach((delegateId) => told.add(delegateId));
    byOutcome[record.outcome].push(Object.assign(record, { told: audience.length }));
  }
  for (const entry of plan.entries) {
    const changes = changesOf(entry);
    const outcome = !entry.stored ? 'created' : changes.length > 0 ? 'updated' : 'unchanged';
    if (outcome === 'unchanged' && needsSaving(entry)) toRemember++;
    add(entry.id, { outcome, row: entry.row.number, values: entry.values, changes, kept: entry.kept });
  }
  for (const { id, values } of plan.missing)
    add(id, { outcome: 'missing', row: null, values, changes: [], kept: [] });
  byOutcome.unchanged.sort((a, b) => Math.sign(b.kept.length) - Math.sign(a.kept.length));

  const { created, updated, unchanged, missing } = byOutcome;
  return {
    created: created.length,
    updated: updated.length,
    unchanged: unchanged.length,
    remembered: toRemember,
    missing: missing.length,
    canRemove,
    removed: removes ? missing.length : 0,
    problemRows,
    told: told.size,
    dateOrder: plan.dateOrder ?? null,
    errors: worded(table.problems, language),
    notes: worded(table.notes, language),
    records: (options.preview ? Object.values(byOutcome) : []).flatMap((records) =>
      records.filter(({ outcome }, index) => index < LISTED_RECORDS[outcome]),
    ),
    layout: table.layout,
  };
}
