import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const POLL_MS = 250;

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
