import { createRequire } from 'node:module';
import path from 'node:path';

/** Resolves from the working directory, because Jest has no `import.meta` and Playwright has no `__dirname`. */
export function getServerDirectory(): string {
  const require = createRequire(path.resolve('package.json'));
  return path.dirname(require.resolve('@reach/server/package.json'));
}
