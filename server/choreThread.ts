import { parentPort, workerData } from 'node:worker_threads';
import type { ChoreName, ChoreTable } from './chores/choreRunner';
import { CHORES } from './chores/chores';
import { packError, type Order, type Outcome } from './chores/messages';
import { connect } from './database/connect';

const CONNECTIONS = 3;

const chores: ChoreTable = CHORES;
const db = connect(workerData as string, { max: CONNECTIONS });
const report = (outcome: Outcome) => parentPort?.postMessage(outcome);

parentPort?.on('message', <Name extends ChoreName>({ id, name, input }: Order<Name>) =>
  chores[name](input, db).then(
    (output) => report({ id, output }),
    (error: Error) => report({ id, error: packError(error) }),
  ),
);
