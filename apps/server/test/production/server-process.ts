import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

const MAIN_PATH = path.join(import.meta.dirname, '../../dist/main.js');

/** One process of the production build. It can be started again after it has ended, and then has a new port. */
export class ServerProcess {
  apiUrl = '';
  metricsUrl = '';
  readonly logEntries: Record<string, unknown>[] = [];
  /** Resolves when the process ends. A signal gives null. */
  exitCode: Promise<number | null> = Promise.resolve(null);
  private child: ChildProcess | undefined;

  constructor(
    private readonly environment: NodeJS.ProcessEnv,
    /** A command that replaces itself with its remaining arguments. */
    private readonly wrapperCommand: string[] = [],
    private readonly mainPath = MAIN_PATH,
  ) {}

  getPid() {
    return this.child!.pid!;
  }

  /** Resolves when the process is ready, and rejects with its error output if it ends before that. */
  startProcess() {
    const [command, ...commandArguments] = [...this.wrapperCommand, process.execPath, this.mainPath];
    const child = spawn(command, commandArguments, { env: { PATH: process.env.PATH, ...this.environment } });
    this.child = child;
    this.exitCode = new Promise((resolve) => child.once('close', resolve));

    return new Promise<void>((resolve, reject) => {
      let errorOutput = '';
      child.stderr.on('data', (chunk) => (errorOutput += chunk));
      child.once('error', reject);
      // Another program can take the port, so no client may keep calling it.
      child.once('exit', () => (this.apiUrl = ''));
      child.once('close', (exitCode) => reject(new Error(`Server ended: exitCode=${exitCode}\n${errorOutput}`)));
      createInterface(child.stdout).on('line', (line) => {
        const entry = JSON.parse(line);
        this.logEntries.push(entry);
        if (entry.msg !== 'Process started') return;
        this.apiUrl = entry.apiUrl;
        this.metricsUrl = entry.metricsUrl;
        resolve();
      });
    });
  }

  /** Returns the exit code. */
  stopProcess(signal: 'SIGKILL' | 'SIGTERM') {
    this.child?.kill(signal);
    return this.exitCode;
  }

  listLogEntries(message: string) {
    return this.logEntries.filter((entry) => entry.msg === message);
  }

  /** Routes a path or a public URL to this process, as the reverse proxy would. */
  resolveUrl(url: string) {
    const { pathname, search } = new URL(url, this.apiUrl);
    return `${this.apiUrl}${pathname}${search}`;
  }
}
