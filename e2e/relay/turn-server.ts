import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect, createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';

const HOST = '127.0.0.1';

async function findFreePort() {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function waitForListener(port: number) {
  return expect(async () => {
    const socket = connect(port, HOST);
    await once(socket, 'connect');
    socket.destroy();
  }).toPass({ timeout: 20_000 });
}

/** Starts coturn's `turnserver` from PATH, listening and relaying on 127.0.0.1 only. */
export async function startTurnServer() {
  const port = await findFreePort();
  const turnSecret = randomBytes(16).toString('hex');
  const stateDirectory = await mkdtemp(path.join(tmpdir(), 'turnserver-'));
  const serverProcess = spawn(
    'turnserver',
    [
      '-n',
      `--listening-ip=${HOST}`,
      `--relay-ip=${HOST}`,
      `--listening-port=${port}`,
      '--allow-loopback-peers',
      '--denied-peer-ip=0.0.0.0-255.255.255.255',
      `--allowed-peer-ip=${HOST}`,
      '--use-auth-secret',
      `--static-auth-secret=${turnSecret}`,
      '--realm=localhost',
      '--no-tcp-relay',
      '--no-multicast-peers',
      '--no-tls',
      '--no-dtls',
      '--no-cli',
      '--log-file=stdout',
      `--pidfile=${path.join(stateDirectory, 'pid')}`,
      `--db=${path.join(stateDirectory, 'database')}`,
    ],
    { stdio: 'ignore' },
  );
  await once(serverProcess, 'spawn');
  const processExit = once(serverProcess, 'exit');
  process.once('exit', () => serverProcess.kill('SIGKILL'));
  await waitForListener(port);

  async function stopServer() {
    serverProcess.kill('SIGKILL');
    await processExit;
    await rm(stateDirectory, { recursive: true });
  }
  return { turnUrl: `turn:${HOST}:${port}`, turnSecret, stopServer };
}
