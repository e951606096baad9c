import { readdirSync, readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
const workerPaths = readdirSync('src', { recursive: true })
  .filter((path) => path.endsWith('.worker.ts'))
  .map((path) => `src/${path}`);

await build({
  entryPoints: ['src/server.ts', 'src/cli/*.ts', ...workerPaths],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The contracts package is TypeScript source, which Node 20 cannot load, so it is bundled.
  external: Object.keys(dependencies).filter((name) => name !== '@sidelight/contracts'),
});
