import type {
  ImportReport,
  Outcome,
  ReportedFinding,
  ReportedRecord,
} from '@brassard/domain/imports/schemas';

/** In the order of how much they need a look. */
const SECTIONS = ['problemRows', 'updated', 'missing', 'kept', 'notes', 'created', 'unchanged'] as const;
export type Section = (typeof SECTIONS)[number];

export type ReportItem =
  | { type: 'heading'; section: Section }
  | { type: 'finding'; finding: ReportedFinding; isProblem: boolean }
  | { type: 'record'; record: ReportedRecord }
  | { type: 'more'; section: Section; listed: number; isWhole: boolean }
  | { type: 'unlisted'; count: number };

const SHOWN_IN_SUMMARY = 3;

function contentOf(report: ImportReport, section: Section): { total: number; items: ReportItem[] } {
  if (section === 'problemRows' || section === 'notes') {
    const isProblem = section === 'problemRows';
    const findings = isProblem ? report.errors : report.notes;
    return {
      total: Math.max(findings.length, isProblem ? report.problemRows : 0),
      items: findings.map((finding) => ({ type: 'finding', finding, isProblem })),
    };
  }
  // A changed record shows its kept edits beside its changes.
  const outcome: Outcome = section === 'kept' ? 'unchanged' : section;
  const records = report.records.filter(
    (record) => record.outcome === outcome && (section !== 'kept' || record.kept.length > 0),
  );
  return {
    total: section === 'kept' ? records.length : report[section],
    items: records.map((record) => ({ type: 'record', record })),
  };
}

/** The start of every section, or the whole of one. */
export function reportItems(report: ImportReport, only?: Section): ReportItem[] {
  const sections = only ? [only] : SECTIONS.filter((section) => section !== 'unchanged');
  return sections.flatMap((section): ReportItem[] => {
    const { total, items } = contentOf(report, section);
    if (total === 0 && !only) return [];
    const shown = only ? items : items.slice(0, SHOWN_IN_SUMMARY);
    const rest: ReportItem = only
      ? { type: 'unlisted', count: total - shown.length }
      : { type: 'more', section, listed: items.length, isWhole: items.length === total };
    return [{ type: 'heading', section }, ...shown, ...(total > shown.length ? [rest] : [])];
  });
}
