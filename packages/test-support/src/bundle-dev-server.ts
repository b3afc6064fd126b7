import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { build, type Plugin } from 'esbuild';
import { getServerDirectory } from './server-directory';

const BUNDLE_PATH = '.data/dev-server-bundle.mjs';
/** Workspace packages are TypeScript, and each of the others consists of hundreds of modules. */
const BUNDLED_PACKAGE_PATTERN = /^(@reach\/|@dicebear\/|date-fns$|drizzle-orm$)/;

/** Migrations, sample media and worker threads are located relative to their callers' source files. */
const preserveImportMetaPlugin: Plugin = {
  name: 'preserve-import-meta',
  setup(pluginBuild) {
    pluginBuild.onLoad({ filter: /\.tsx?$/ }, async ({ path: sourcePath }) => ({
      loader: 'default',
      contents: (await readFile(sourcePath, 'utf8'))
        .replaceAll('import.meta.url', JSON.stringify(pathToFileURL(sourcePath)))
        .replaceAll('import.meta.dirname', JSON.stringify(path.dirname(sourcePath))),
    }));
  },
};

/** Bundles the dev server, which then starts faster than through tsx. Returns an `entryPath` for `startDevServer`. */
export async function bundleDevServer(): Promise<string> {
  const serverDirectory = getServerDirectory();
  const manifest = JSON.parse(await readFile(path.join(serverDirectory, 'package.json'), 'utf8'));
  const packageNames = Object.keys({ ...manifest.dependencies, ...manifest.devDependencies });
  await build({
    absWorkingDir: serverDirectory,
    entryPoints: ['dev/main.ts'],
    outfile: BUNDLE_PATH,
    bundle: true,
    external: packageNames.filter((name) => !BUNDLED_PACKAGE_PATTERN.test(name)),
    platform: 'node',
    format: 'esm',
    target: 'node20',
    plugins: [preserveImportMetaPlugin],
  });
  return BUNDLE_PATH;
}
