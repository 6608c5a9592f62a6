import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const POLL_MS = 250;

/** Left to itself, Expo would move to another port than the one that the runner prints. */
export async function checkPortIsFree(port: number): Promise<void> {
  const listener = createServer().listen(port);
  await once(listener, 'listening');
  await once(listener.close(), 'close');
}

/** Takes the web build's place, so that the links in mails and door signs lead on to Expo. */
export function writeForwardingPage(port: number): string {
  const folder = `${import.meta.dirname}/.cache/forward-${port}`;
  mkdirSync(folder, { recursive: true });
  writeFileSync(
    `${folder}/index.html`,
    `<!doctype html><script>location.replace(Object.assign(new URL(location), { port: ${port} }))</script>`,
  );
  return folder;
}

/** Expo shares the terminal, so its QR code and its keys work as usual. */
export const startExpo = (port: number, serverPort: number): ChildProcess =>
  spawn(process.execPath, [CLI, 'start', '--port', String(port)], {
    cwd: import.meta.dirname,
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', ...process.env, EXPO_PUBLIC_SERVER_PORT: String(serverPort) },
  });

export async function expoAnswers(port: number): Promise<void> {
  const ask = () => fetch(`http://localhost:${port}/status`).catch(() => undefined);
  while (!(await ask())?.ok) await sleep(POLL_MS);
}
