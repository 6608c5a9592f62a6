import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig } from 'vitest/config';

// Tests named .test.tsx need React Native, and run under Jest. Those in test/browser run under Playwright.
export default defineConfig({
  resolve: { alias: { '~': `${import.meta.dirname}/app` } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
    maxWorkers: Math.min(4, availableParallelism()),
    projects: [
      {
        extends: true,
        test: {
          name: 'isolated',
          include: ['{app,dev,domain,map,test}/**/*.test.ts'],
          exclude: [...defaultExclude, 'test/browser', 'test/release', 'test/simulation'],
        },
      },
      // Loading the server takes longer than most of these files run, so they share it, and mock no module.
      { extends: true, test: { name: 'server', include: ['server/**/*.test.ts'], isolate: false } },
      // It takes half of PostgreSQL's usual 100 connections, so it runs alone.
      {
        extends: true,
        test: { name: 'simulation', include: ['test/simulation/*.test.ts'], sequence: { groupOrder: 1 } },
      },
      // These read the phones' bundles, so they run after the export.
      { extends: true, test: { name: 'release', include: ['test/release/*.test.ts'] } },
    ],
  },
});
