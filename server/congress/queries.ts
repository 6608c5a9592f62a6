import {
  congressSummarySchema,
  hallSchema,
  organiserTextsSchema,
  stageSchema,
  trackSchema,
  type Congress,
  type CongressSummary,
  type Hall,
  type OrganiserTexts,
  type Stage,
  type Track,
} from '@brassard/domain/congress/schemas';
import { remembered } from '@brassard/domain/remembered';
import { offsetPeriods } from '@brassard/domain/time/offsetPeriods';
import { shared } from '../database/batched';

export const readCongressSummary = shared((db): Promise<CongressSummary> =>
  db('congress').first<CongressSummary>(Object.keys(congressSummarySchema.shape)),
);

export const readOrganiserTexts = shared((db): Promise<OrganiserTexts> =>
  db('congress').first<OrganiserTexts>(Object.keys(organiserTextsSchema.shape)),
);

const offsetsOf = remembered((timeZone: string) => remembered((day: string) => offsetPeriods(timeZone, day)));

const withOffsets = (summary: CongressSummary) => ({
  ...summary,
  utcOffsets: summary.firstDay ? offsetsOf(summary.timeZone)(summary.firstDay) : [],
});

export const readCongress = shared(async (db): Promise<Congress> => ({
  ...withOffsets(await readCongressSummary(db)),
  tracks: await db('tracks').select<Track[]>(Object.keys(trackSchema.shape)).orderBy('name'),
  stages: await db('stages').select<Stage[]>(Object.keys(stageSchema.shape)).orderBy(['name', 'id']),
  halls: await db('halls').select<Hall[]>(Object.keys(hallSchema.shape)).orderBy('name'),
}));
