import type { Category } from '../account/schemas';
import type { BrokenRule } from '../issues';
import type { DateOrder } from './schemas';

type Problem =
  | 'empty'
  | 'extraCells'
  | 'formulaError'
  | 'controlCharacters'
  | 'roundedNumber'
  | 'repeated'
  | 'number'
  | 'wholeNumber'
  | 'noSeats'
  | 'quarterHour'
  | 'yesOrNo'
  | 'country'
  | 'category'
  | 'tier'
  | 'badgeTaken'
  | 'samePerson'
  | 'idOfAnother'
  | 'severalFirms'
  | 'sameSession'
  | 'dateOrTime'
  | 'noDate'
  | 'noTime'
  | 'noEnd'
  | 'noSuchDate'
  | DateOrder
  | 'dateOrder'
  | 'outsideCongress'
  | 'skippedTime'
  | 'repeatedTime'
  | 'timeZone'
  | 'endNotAfterStart'
  | 'duration'
  | 'durationUnit';

type Note =
  | `ticketType.${Category}`
  | 'awaitedFirm'
  | 'firstRowStands'
  | 'atNight'
  | 'totalsRow'
  | 'otherSheet'
  | 'secondStage'
  | 'inactive';

type MessageKey = `rules.${BrokenRule}` | `imports.problems.${Problem}` | `imports.notes.${Note}`;
type Facts = Record<string, string | number | undefined>;

/** Something to say about a cell. The server words it in its reader's language. */
export interface Remark {
  key: MessageKey;
  facts?: Facts;
}

export const problem = (name: Problem, facts?: Facts): Remark => ({ key: `imports.problems.${name}`, facts });
export const note = (name: Note, facts?: Facts): Remark => ({ key: `imports.notes.${name}`, facts });

export const isRemark = (result: unknown): result is Remark =>
  typeof result === 'object' && result !== null && 'key' in result;

export interface Finding extends Remark {
  row: number;
  column: string;
  value: string;
}

/** A fault that leaves no row of the file safe to read. */
export class UnreadableFile extends Error {
  constructor(
    readonly code:
      | 'empty_file'
      | 'not_utf8'
      | 'broken_quotes'
      | 'too_many_rows'
      | 'too_many_columns'
      | 'workbook_too_large'
      | 'broken_workbook'
      | 'old_workbook',
    readonly facts: Facts = {},
  ) {
    super(code);
  }
}
