import { isRemark, problem, type Finding, type Remark } from '../findings';
import type { Column, Values } from '../schemas';
import { cleanCell } from './sheet';

/** Turns a cell that is not empty into its value, or says what is wrong with it. */
export type CellReader = (text: string, heading: string) => string | Remark;
export type CellReaders = Partial<Record<Column, CellReader>>;

/** What the rows of one file share. */
export interface Grid {
  headings: string[];
  indexOf: Partial<Record<Column, number>>;
  problems: Finding[];
  notes: Finding[];
}

const NOTHING = /^([-–—]|n\/a)$/i;
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?]|#{3,})$/;
const CONTROL_CHARACTER = /[^\P{Cc}\s]/u;

export class Row {
  /** The cells that could be read. A column that the file lacks has no entry. */
  values: Values = {};
  isBad = false;

  constructor(
    private readonly grid: Grid,
    readonly number: number,
    readonly cells: string[],
  ) {}

  has(column: Column): boolean {
    return this.grid.indexOf[column] !== undefined;
  }

  heading(column: Column): string {
    return this.grid.headings[this.grid.indexOf[column] ?? -1] ?? column;
  }

  text(column: Column): string {
    const index = this.grid.indexOf[column];
    const cell = index === undefined ? '' : this.cells[index];
    if (!cell) return '';
    const text = cleanCell(cell);
    return NOTHING.test(text) ? '' : text;
  }

  read(column: Column, reader: CellReader): void {
    const text = this.text(column);
    let value: string | Remark = '';
    if (FORMULA_ERROR.test(text)) value = problem('formulaError');
    else if (CONTROL_CHARACTER.test(text)) value = problem('controlCharacters');
    else if (text) value = reader(text, this.heading(column));

    if (isRemark(value)) this.reject(column, value);
    else this.values[column] = value;
  }

  require(column: Column): void {
    if (this.values[column] === '') this.reject(column, problem('empty'));
  }

  reject(column: Column, remark: Remark): undefined {
    this.isBad = true;
    this.grid.problems.push(this.finding(column, remark));
  }

  note(column: Column, remark: Remark): void {
    this.grid.notes.push(this.finding(column, remark));
  }

  private finding(column: Column, remark: Remark): Finding {
    return { ...remark, row: this.number, column: this.heading(column), value: this.text(column) };
  }
}
