export const changedFields = <Row extends object>(row: Row, edit: Partial<Row>) =>
  (Object.keys(edit) as (keyof Row & string)[]).filter(
    (field) => JSON.stringify(row[field]) !== JSON.stringify(edit[field]),
  );

/** A form sends only this, so that it cannot undo what a colleague changed while it was open. */
export const onlyChanges = <Row extends object>(row: Row, edit: Row) =>
  Object.fromEntries(changedFields(row, edit).map((field) => [field, edit[field]])) as Partial<Row>;
