import { readFileSync, statSync } from 'node:fs';
import { expect, test } from 'vitest';

const WEB_BUILD = `${import.meta.dirname}/../app/dist`;

test('the first screen needs at most 600 kB of gzipped JavaScript', () => {
  const scripts = [
    ...readFileSync(`${WEB_BUILD}/index.html`, 'utf8').matchAll(/<script src="\/app\/([^"]+)"/g),
  ];
  const bytes = scripts.reduce((sum, [, file]) => sum + statSync(`${WEB_BUILD}/${file}.gz`).size, 0);
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(600_000);
});
