import type { Knex } from 'knex';

/**
 * Every write to the programme or the directory, whoever makes it, gets a revision and is announced.
 * Writers of one document take turns, so revisions are committed in order. Revisions come from the clock,
 * so a restored backup never issues one that a phone already holds.
 */
export async function createDocuments(db: Knex): Promise<void> {
  await db.schema
    .createTable('revisions', (table) => {
      table.text('document').notNullable();
      table.bigint('revision').notNullable();
      table.primary(['document', 'revision']);
    })
    .createTable('removedRecords', (table) => {
      table.text('document').notNullable();
      table.uuid('id').notNullable();
      table.bigint('revision').notNullable();
    });

  await db.raw(`
    create function announce_document() returns trigger language plpgsql as $$
    begin
      perform pg_notify('brassard', json_build_array('documentChanged', tg_argv[0])::text);
      return null;
    end $$;

    create function open_revision() returns trigger language plpgsql as $$
    declare opened bigint;
    begin
      perform pg_advisory_xact_lock(hashtext(tg_table_name));
      insert into revisions
        select tg_table_name, greatest(max(revision) + 1, extract(epoch from clock_timestamp()) * 1000)
        from revisions where document = tg_table_name
        returning revision into opened;
      perform set_config('brassard.' || tg_table_name, opened::text, true);
      return null;
    end $$;

    create function stamp_revision() returns trigger language plpgsql as $$
    begin
      new.revision = current_setting('brassard.' || tg_table_name);
      return new;
    end $$;

    create function note_removal() returns trigger language plpgsql as $$
    begin
      insert into "removedRecords"
        values (tg_table_name, old.id, current_setting('brassard.' || tg_table_name)::bigint);
      return null;
    end $$;
  `);

  for (const table of ['sessions', 'exhibitors']) {
    await db.raw(`
      alter table ${table} add revision bigint not null;
      alter table ${table} alter revision set default current_setting('brassard.${table}')::bigint;
      create index on ${table} (revision);
      create trigger open_revision before insert or update or delete on ${table}
        execute function open_revision();
      create trigger stamp_revision before update on ${table} for each row
        when (old is distinct from new) execute function stamp_revision();
      create trigger note_removal after delete on ${table} for each row execute function note_removal();
      create trigger announce after insert or update or delete on ${table}
        execute function announce_document('${table}');
      insert into revisions values ('${table}', 0);
    `);
  }
  for (const table of ['congress', 'tracks', 'stages', 'halls']) {
    await db.raw(`
      create trigger announce after insert or update or delete on ${table}
        execute function announce_document('congress')
    `);
  }
  await db.raw(
    `create trigger announce_texts after update on congress execute function announce_document('texts')`,
  );
}
