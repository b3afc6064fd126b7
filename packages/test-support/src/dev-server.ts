import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { getServerDirectory } from './server-directory';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/postgres';
const READY_LINE_PATTERN = /API ready at \S+:(\d+)\n/;

interface DevServerOptions {
  hasDemoData?: boolean;
  /** Relative to `apps/server`. */
  entryPath?: string;
  environment?: Record<string, string>;
}

export interface DevServer {
  apiUrl: string;
  /** Ends the process, and deletes its database and media directory. */
  stopServer: () => Promise<void>;
}

/** Returns the URL of `databaseName` on the PostgreSQL server that `DATABASE_URL` names. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(`drop database if exists ${databaseName} with (force)`);
  } finally {
    await client.end();
  }
}

/** Resolves with the address that the server prints when it is ready. */
function waitForApiUrl(serverProcess: ChildProcessWithoutNullStreams): Promise<string> {
  return new Promise((resolve, reject) => {
    let output = '';
    function appendOutput(chunk: Buffer): void {
      output += chunk.toString();
      const port = READY_LINE_PATTERN.exec(output)?.[1];
      if (port) resolve(`http://127.0.0.1:${port}`);
    }
    serverProcess.stdout.on('data', appendOutput);
    serverProcess.stderr.on('data', appendOutput);
    serverProcess.on('close', (exitCode) => reject(new Error(`Dev server exited: exitCode=${exitCode}\n${output}`)));
  });
}

/** Starts the dev server on an ephemeral port of 127.0.0.1, with a new database and media directory. */
export async function startDevServer({
  hasDemoData = false,
  entryPath = 'dev/main.ts',
  environment,
}: DevServerOptions = {}): Promise<DevServer> {
  const databaseName = `app_test_${randomBytes(8).toString('hex')}`;
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'app-test-media-'));
  const flags = hasDemoData ? [] : ['--no-demo-data'];
  const loaderArguments = entryPath.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const serverProcess = spawn(process.execPath, [...loaderArguments, entryPath, ...flags], {
    cwd: getServerDirectory(),
    env: {
      ...process.env,
      ...environment,
      HOST: '127.0.0.1',
      PORT: '0',
      DATABASE_URL: getDatabaseUrl(databaseName),
      MEDIA_DIRECTORY: mediaDirectory,
    },
  });
  const processExit = once(serverProcess, 'exit');
  const killServer = (): boolean => serverProcess.kill('SIGKILL');
  process.once('exit', killServer);

  async function stopServer(): Promise<void> {
    process.off('exit', killServer);
    killServer();
    await processExit;
    await Promise.all([rm(mediaDirectory, { recursive: true, force: true }), dropDatabase(databaseName)]);
  }

  try {
    return { apiUrl: await waitForApiUrl(serverProcess), stopServer };
  } catch (error) {
    // The start-up error names the cause, which can also make the clean-up fail.
    await stopServer().catch(() => undefined);
    throw error;
  }
}
