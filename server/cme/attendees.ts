import type { BadgeHolder } from '@brassard/domain/cme/staffSchemas';
import type { Knex } from 'knex';
import type { Db } from '../database/connect';

/** Starts from the registration, which outlives a deleted account. */
export const selectAttendees = (db: Db): Knex.QueryBuilder =>
  db('registrants')
    .leftJoin('delegates', 'delegates.registrantId', 'registrants.id')
    .select(
      'registrants.id as registrantId',
      'registrants.name',
      'badgeNumber',
      db.raw(`coalesce(nullif(delegates.organisation, ''), registrants.organisation) as organisation`),
    );

export const selectBadgeHolder = (db: Db) =>
  selectAttendees(db).first<BadgeHolder | undefined>(
    'category',
    'withdrawnAt',
    db.raw('coalesce(delegates.name, registrants.name) as "profileName"'),
  );
