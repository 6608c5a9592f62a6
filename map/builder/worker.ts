import { parentPort, workerData } from 'node:worker_threads';
import type { BuiltVenue } from '@brassard/domain/venue/plan';
import { buildVenue } from './buildVenue';
import { DrawingError, type Problem } from './problems';

export type BuildOutcome = { venue: BuiltVenue } | { problems: Problem[] };

const answer = (outcome: BuildOutcome) => parentPort?.postMessage(outcome);

buildVenue(workerData).then(
  (venue) => answer({ venue }),
  (error: unknown) => {
    if (!(error instanceof DrawingError)) throw error;
    answer({ problems: error.problems });
  },
);
