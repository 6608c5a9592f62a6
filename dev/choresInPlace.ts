import type { ChoreRunner, ChoreTable } from '../server/chores/choreRunner';
import { CHORES } from '../server/chores/chores';
import type { Db } from '../server/database/connect';

const chores: ChoreTable = CHORES;

/** A thread needs the built server, so one that runs from its source does its chores itself, on copies too. */
export const choresInPlace = (db: Db): ChoreRunner => ({
  run: (name, input) => chores[name](structuredClone(input), db).then((output) => structuredClone(output)),
  abort: async () => {},
});
