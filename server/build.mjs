import { cp, readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: { main: 'src/main.ts', operator: 'src/operator/main.ts' },
  outdir: 'dist',
  bundle: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // core is TypeScript source, which Node cannot load, so it alone goes into the bundle.
  external: Object.keys(dependencies).filter((name) => name !== '@certspar/core'),
  logLevel: 'info',
});
await cp('src/db/migrations', 'dist/db/migrations', { recursive: true });
