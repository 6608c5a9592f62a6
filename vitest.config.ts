import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '~': `${import.meta.dirname}/app` } },
  test: {
    // Tests named .test.tsx need React Native, and run under Jest.
    include: ['{app,dev,domain,map,server,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
