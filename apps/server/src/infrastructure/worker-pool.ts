import path from 'node:path';
import { MINUTE_MS } from '@reach/contracts/durations';
import { Piscina } from 'piscina';

const MAX_THREAD_COUNT = 2;

/**
 * Returns a function that runs the default export of `NAME.worker.ts` in a bounded pool of worker threads.
 * That file is beside the caller, whose `import.meta.url` is `callerUrl`; the build emits it beside the bundle.
 * Threads start on first use and stop when idle. Input and output must support structured cloning.
 */
export function createWorkerPool<Input, Output>(
  name: string,
  callerUrl: string,
  { youngGenerationMb } = { youngGenerationMb: 8 },
): (input: Input) => Promise<Output> {
  const isBundled = path.extname(callerUrl) === '.js';
  const pool = new Piscina<Input, Output>({
    filename: new URL(`${name}.worker.${isBundled ? 'js' : 'ts'}`, callerUrl).href,
    execArgv: isBundled ? [] : ['--import', 'tsx'],
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: MINUTE_MS,
    // By default an idle thread blocks its event loop, which would postpone the closing of a task's files.
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: youngGenerationMb },
  });
  // A thread that fails between tasks emits `error`, which ends the process unless it has a listener.
  pool.on('error', (error: Error) => process.emitWarning(error));
  return (input) => pool.run(input);
}
