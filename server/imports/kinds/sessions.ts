import { randomUUID } from 'node:crypto';
import { differences } from '@brassard/domain/agenda/changes';
import { trackColourAt } from '@brassard/domain/congress/trackColours';
import {
  planSessions,
  sessionChange,
  sessionRecords,
  type ImportedSession,
  type Programme,
} from '@brassard/domain/imports/kinds/sessions';
import { toIso } from '@brassard/domain/time/clock';
import { announceSessionChanges } from '../../agenda/announceChanges';
import { selectSessions } from '../../agenda/sessionQueries';
import { readCongressSummary } from '../../congress/queries';
import type { Db } from '../../database/connect';
import { Refusal } from '../../refusal';
import { saveLinksByName } from '../../venue/links';
import { insertAll, markRemoved, PROVENANCE_COLUMNS, saveAll } from '../batchWrites';
import type { Importer } from '../importer';
import { dropEmptied } from '../leftovers';

const readProgramme = async (db: Db): Promise<Programme> => ({
  ...(await readCongressSummary(db)),
  sessions: await selectSessions(db).select<ImportedSession[]>(PROVENANCE_COLUMNS),
  tracks: await db('tracks').select('id', 'name'),
  halls: await db('halls').select('id', 'name'),
  stages: await db('stages').select('id', 'name', 'hallId', 'importedHallId').orderBy('id'),
});

async function whoStarred(db: Db, sessionIds: string[]): Promise<Map<string, string[]>> {
  if (sessionIds.length === 0) return new Map();
  const stars = await db('agendaItems')
    .whereRaw('"sessionId" = any(?)', [sessionIds])
    .groupBy('sessionId')
    .select<{ sessionId: string; ids: string[] }[]>('sessionId', db.raw('json_agg("delegateId") as ids'));
  return new Map(stars.map(({ sessionId, ids }) => [sessionId, ids]));
}

export const sessionImporter: Importer = {
  tables: ['sessions', 'stages'],
  readRecords: async (db) => sessionRecords(await readProgramme(db)),

  async plan(db, table, { dateOrder }) {
    const programme = await readProgramme(db);
    if (!programme.firstDay) throw new Refusal(409, 'imports.errors.congress_not_set_up');
    const plan = planSessions(table, programme, randomUUID, dateOrder);
    const changes = plan.entries
      .flatMap(({ stored, values }) => (stored ? [sessionChange(stored, values)] : []))
      .filter((change) => differences(change).length > 0);
    const cancellations = plan.missing.map((record) =>
      sessionChange(record, { ...record.values, removed: 'yes' }),
    );

    return {
      ...plan,
      audiences: await whoStarred(
        db,
        [...changes, ...cancellations].map(({ sessionId }) => sessionId),
      ),

      async save(now) {
        const tracks = plan.tracks.map((track, index) => ({
          ...track,
          colour: trackColourAt(programme.tracks.length + index),
        }));
        await insertAll(db, 'tracks', tracks);
        await insertAll(db, 'halls', plan.halls);
        await saveAll(db, 'stages', plan.stages, programme.stages);
        if (plan.stages.length > 0) await saveLinksByName(db);
        await saveAll(db, 'sessions', plan.sessions, programme.sessions);
        await dropEmptied(db, programme.sessions);
        await announceSessionChanges(db, changes, now);
      },

      // Cancelled, not deleted: stars, notes and attendances hang on a session.
      async removeMissing(now) {
        await markRemoved(db, 'sessions', plan, { cancelled: true, cancelledAt: toIso(now) }, 'yes');
        await dropEmptied(db, programme.sessions);
        await announceSessionChanges(db, cancellations, now);
      },
    };
  },
};
