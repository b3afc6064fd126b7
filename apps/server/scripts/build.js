// Plain JavaScript, so that the build needs no development dependency.
import { readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const OUTPUT_DIRECTORY = 'dist';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  // Each worker thread is an entry point, which `createWorkerPool` expects beside the main bundle.
  entryPoints: ['src/main.ts', 'src/**/*.worker.ts'],
  entryNames: '[name]',
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  // Workspace packages are TypeScript, so they are bundled. Every other dependency loads from node_modules.
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@reach/')),
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  logLevel: 'warning',
});
