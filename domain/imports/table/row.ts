import type { Finding, Remark } from '../findings';
import type { Column, Values } from '../schemas';
import { cleanCell } from './sheet';

/** What the rows of one file share. */
export interface Grid {
  headings: string[];
  indexOf: Partial<Record<Column, number>>;
  problems: Finding[];
  notes: Finding[];
}

const NOTHING = /^([-–—]|n\/a)$/i;

export function textOf(cell = ''): string {
  const text = cell && cleanCell(cell);
  return NOTHING.test(text) ? '' : text;
}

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
    return index === undefined ? '' : textOf(this.cells[index]);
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
