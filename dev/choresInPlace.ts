import type { ChoreRunner, ChoreTable } from '../server/chores/choreRunner';
import { CHORES } from '../server/chores/chores';
import type { Db } from '../server/database/connect';

const chores: ChoreTable = CHORES;

/** A thread needs the built server, so one that runs from its source does its chores itself. */
export const choresInPlace = (db: Db): ChoreRunner => ({
  run: async (name, input) => structuredClone(await chores[name](structuredClone(input), db)),
  abort: async () => {},
});
