import { build } from 'esbuild';
import manifest from './package.json';

await build({
  entryPoints: ['main.ts', 'choreThread.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  // Our own workspaces are TypeScript, so they are bundled, along with the libraries that only they use.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@brassard/')),
});
