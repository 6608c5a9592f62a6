import type { Knex } from 'knex';
import { ownerColumn, textColumn } from './columns';

export async function createExhibitors(db: Knex): Promise<void> {
  await db.schema
    .createTable('logos', (table) => {
      ownerColumn(table, 'exhibitorId', 'exhibitors').primary();
      table.binary('image').notNullable();
    })
    .alterTable('exhibitors', (table) => table.index('logoPath'))
    .createTable('visits', (table) => {
      ownerColumn(table, 'delegateId', 'delegates');
      // Not a foreign key: removing a firm from the directory must not erase what delegates wrote about it.
      table.uuid('exhibitorId').notNullable();
      table.text('exhibitorName').notNullable();
      table.boolean('saved').notNullable().defaultTo(false);
      table.boolean('visited').notNullable().defaultTo(false);
      textColumn(table, 'note');
      table.primary(['delegateId', 'exhibitorId']);
    });

  // A firm's record lists its reps, so whatever changes that list gives the firm a new revision.
  await db.raw(`
    create function revise_exhibitors(variadic ids uuid[]) returns void language sql as $$
      update exhibitors set revision = default where id = any(ids)
    $$;

    create function revise_registrant_firm() returns trigger language plpgsql as $$
    begin
      if tg_op = 'DELETE' or exists (select from delegates where "registrantId" = old.id) then
        perform revise_exhibitors(old."exhibitorId", new."exhibitorId");
      end if;
      return null;
    end $$;
    create trigger rep_changed after update on registrants for each row
      when (coalesce(old."exhibitorId", new."exhibitorId") is not null
        and (old."exhibitorId", old."withdrawnAt") is distinct from (new."exhibitorId", new."withdrawnAt"))
      execute function revise_registrant_firm();
    create trigger rep_removed after delete on registrants for each row
      when (old."exhibitorId" is not null) execute function revise_registrant_firm();

    create function revise_delegate_firm() returns trigger language plpgsql as $$
    declare firm uuid;
    begin
      -- The lock makes a first sign-in and a new link take turns, so that one of them sees the other.
      select "exhibitorId" into firm from registrants
        where id = coalesce(new."registrantId", old."registrantId") for share;
      if firm is not null then perform revise_exhibitors(firm); end if;
      return null;
    end $$;
    create trigger rep_came_or_went after insert or delete on delegates for each row
      execute function revise_delegate_firm();
    create trigger rep_renamed after update on delegates for each row
      when (old.discoverable <> new.discoverable or (new.discoverable and old.name <> new.name))
      execute function revise_delegate_firm();
  `);
}
