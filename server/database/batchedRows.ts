import { groupBy } from '@brassard/domain/groupBy';
import { batched } from './batched';
import type { Db } from './connect';
import { prepared } from './prepared';

/**
 * A read that many make at once, each for themselves, as one prepared statement. `sql` finds the fields of one ask
 * in the row `asked`, whose `columns` are given as in a table's definition.
 */
export function batchedRows<Ask, Row>(columns: string, sql: string) {
  // `offset 0` keeps the plan to one look-up for each ask, and the rows in their order.
  const select = prepared<Row & { askNumber?: number }>(`
    select found.*, asked.ordinality::int as "askNumber"
    from rows from (json_to_recordset(:asks) as (${columns})) with ordinality as asked,
    lateral (select * from (${sql}) as found offset 0) as found`);

  return batched(async (db, asks: Ask[]) => {
    const rows = await select(db, { asks: JSON.stringify(asks) });
    const answers = groupBy(rows, ({ askNumber }) => askNumber);
    for (const row of rows) row.askNumber = undefined;
    return (_ask, index): Row[] => answers.get(index + 1) ?? [];
  });
}

/** The same for a delegate's own rows, with their id in `asked.id`. */
export function ownRows<Row>(sql: string) {
  const read = batchedRows<{ id: string }, Row>('id uuid', sql);
  return (db: Db, id: string) => read(db, { id });
}

/** A schema's fields, for a select list. */
export const columnsOf = ({ shape }: { shape: object }): string => `"${Object.keys(shape).join('", "')}"`;
