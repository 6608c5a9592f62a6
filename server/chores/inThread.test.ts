import { MINUTE } from '@brassard/domain/time/durations';
import { expect, onTestFinished, test, vi } from 'vitest';
import { choresInThread } from './inThread';

const SCRIPT = `
  import { parentPort, threadId } from 'node:worker_threads';
  parentPort.on('message', ({ id, name }) => {
    if (name === 'crash') throw new Error('Crashed');
    if (name === 'whoAreYou') parentPort.postMessage({ id, output: threadId });
  });`;

function start() {
  const { run, abort } = choresInThread(new URL(`data:text/javascript,${encodeURIComponent(SCRIPT)}`), '');
  onTestFinished(abort);
  return run;
}

test('a thread that crashes fails its chores, and the next chore gets a new one', async () => {
  const run = start();
  const first = await run('whoAreYou');
  const outcomes = await Promise.allSettled([run('neverEnds'), run('crash')]);
  expect(outcomes.map(({ reason }) => reason.message)).toEqual(['Crashed', 'Crashed']);
  expect(await run('whoAreYou')).toBeGreaterThan(first);
});

test('a thread ends after an idle minute, but not while it has a chore', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const run = start();
  const first = await run('whoAreYou');
  vi.advanceTimersByTime(MINUTE);

  run('neverEnds').catch(() => {});
  const second = await run('whoAreYou');
  expect(second).toBeGreaterThan(first);
  vi.advanceTimersByTime(MINUTE);
  expect(await run('whoAreYou')).toBe(second);
});
