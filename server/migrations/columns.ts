import type { Knex } from 'knex';

export const idColumn = (db: Knex, table: Knex.TableBuilder) =>
  table.uuid('id').primary().defaultTo(db.raw('gen_random_uuid()'));

/** Text that is empty, never null, when there is nothing to say. */
export const textColumn = (table: Knex.TableBuilder, name: string) =>
  table.text(name).notNullable().defaultTo('');

export const listColumn = (table: Knex.TableBuilder, name: string, of: 'text' | 'uuid') =>
  table.specificType(name, `${of}[]`).notNullable().defaultTo('{}');

/** A reference to the row that owns this one, and takes it along when deleted. */
export const ownerColumn = (table: Knex.TableBuilder, name: string, owners: string) =>
  table.uuid(name).notNullable().references('id').inTable(owners).onDelete('cascade');

/** A reference that is cleared when the other row is deleted. */
export const linkColumn = (table: Knex.TableBuilder, name: string, others: string) =>
  table.uuid(name).references('id').inTable(others).onDelete('set null');
