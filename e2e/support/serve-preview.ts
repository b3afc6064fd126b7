import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import send from '@fastify/send';

const PREVIEW_DIRECTORY = path.resolve(import.meta.dirname, '../../apps/preview');

/** Exports the preview, unless `PREVIEW_EXPORT_DIRECTORY` already holds an export. Returns the output directory. */
async function exportPreview(): Promise<string> {
  const reusableDirectory = process.env.PREVIEW_EXPORT_DIRECTORY;
  const outputDirectory = path.resolve(reusableDirectory ?? path.join(PREVIEW_DIRECTORY, 'dist'));
  if (reusableDirectory && existsSync(path.join(outputDirectory, 'index.html'))) return outputDirectory;

  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: PREVIEW_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return outputDirectory;
}

/** Playwright's global setup. Passes the address to the workers in `PREVIEW_URL`, and returns the teardown. */
export default async function servePreview(): Promise<() => void> {
  const root = await exportPreview();
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
    const filePath = path.extname(pathname) ? pathname : '/index.html';
    const { statusCode, headers, stream } = await send(request, filePath, { root });
    stream.pipe(response.writeHead(statusCode, headers));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => server.close();
}
