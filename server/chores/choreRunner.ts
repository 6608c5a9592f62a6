import type { Db } from '../database/connect';
import type { CHORES } from './chores';

export type ChoreName = keyof typeof CHORES;
export type InputOf<Name extends ChoreName> = Parameters<(typeof CHORES)[Name]>[0];
type OutputOf<Name extends ChoreName> = Awaited<ReturnType<(typeof CHORES)[Name]>>;
export type ChoreTable = { [Name in ChoreName]: (input: InputOf<Name>, db: Db) => Promise<OutputOf<Name>> };

export interface ChoreRunner {
  run<Name extends ChoreName>(name: Name, input: InputOf<Name>): Promise<OutputOf<Name>>;
  /** Fails the chores under way. Later ones still run. */
  abort(): Promise<unknown>;
}
