import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { appendFile, chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { vi } from 'vitest';
import { replaceDatabaseName, withConnection } from '../../dev/database-admin';
import { createUniqueName } from '../factories';

/** `immediate` skips the checkpoint, so the next start runs crash recovery. */
const SHUTDOWN_SIGNALS = { fast: 'SIGINT', immediate: 'SIGQUIT' } as const;
const START_WAIT_OPTIONS = { timeout: 60_000, interval: 200 };

const runCommand = promisify(execFile);

async function readCommandOutput(command: string, commandArguments: string[]) {
  return (await runCommand(command, commandArguments)).stdout.trim();
}

async function findBinaryDirectory() {
  const configuredDirectory = await readCommandOutput('pg_config', ['--bindir']).catch(() => '');
  const candidates = [configuredDirectory, ...process.env.PATH!.split(path.delimiter)];
  const directory = candidates.find((candidate) => existsSync(path.join(candidate, 'initdb')));
  if (!directory) throw new Error('initdb is neither in `pg_config --bindir` nor on PATH');
  return directory;
}

/** PostgreSQL refuses to run as root. */
async function getClusterOwner() {
  if (process.getuid!() !== 0) return undefined;
  return {
    uid: Number(await readCommandOutput('id', ['-u', 'postgres'])),
    gid: Number(await readCommandOutput('id', ['-g', 'postgres'])),
  };
}

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Starts a new cluster in a temporary directory. It is a child process, and is stopped only by signals to that child. */
export async function createPostgresCluster() {
  const binaryDirectory = await findBinaryDirectory();
  const owner = await getClusterOwner();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'paid-messaging-cluster-'));
  if (owner) await chown(dataDirectory, owner.uid, owner.gid);
  const processOptions = { ...owner, cwd: dataDirectory };
  await runCommand(
    path.join(binaryDirectory, 'initdb'),
    ['--pgdata', dataDirectory, '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync'],
    processOptions,
  );

  const port = await findFreePort();
  const adminUrl = `postgres://postgres@127.0.0.1:${port}/postgres`;
  await appendFile(
    path.join(dataDirectory, 'postgresql.conf'),
    `listen_addresses = '127.0.0.1'\nport = ${port}\nunix_socket_directories = ''\n`,
  );
  let postmaster: ChildProcess;
  let postmasterExit: Promise<unknown>;

  async function startCluster() {
    postmaster = spawn(path.join(binaryDirectory, 'postgres'), ['-D', dataDirectory], {
      ...processOptions,
      stdio: 'ignore',
    });
    postmasterExit = once(postmaster, 'exit');
    await vi.waitFor(() => withConnection(adminUrl, (client) => client.query('select 1')), START_WAIT_OPTIONS);
  }

  async function stopCluster(mode: keyof typeof SHUTDOWN_SIGNALS) {
    postmaster.kill(SHUTDOWN_SIGNALS[mode]);
    await postmasterExit;
  }

  /** Returns the URL of a new, empty database. */
  async function createDatabase() {
    const name = createUniqueName('deployment');
    await withConnection(adminUrl, (client) => client.query(`create database ${name}`));
    return replaceDatabaseName(adminUrl, name);
  }

  async function deleteCluster() {
    await stopCluster('immediate');
    await rm(dataDirectory, { recursive: true });
  }

  await startCluster();
  return { startCluster, stopCluster, createDatabase, deleteCluster };
}
