import { parseArgs } from 'node:util';
import { runEntryPoint, waitForStopSignal } from '../src/entry-point';
import { createDevContext } from './dev-context';
import { startDevServer } from './dev-server';
import { DEMO_EMAILS, readDevSettings } from './dev-settings';

async function main(): Promise<void> {
  const { values: flags } = parseArgs({ options: { 'no-demo-data': { type: 'boolean' } } });
  const context = await createDevContext(readDevSettings(process.env));
  const server = await startDevServer(context);

  const origin = `http://localhost:${server.port}`;
  console.log(
    `API ready at ${origin}\nSign-in codes, clock and jobs: ${origin}/dev\nOperator console: ${origin}/operator`,
  );
  if (!flags['no-demo-data']) console.log(`Demo accounts: ${Object.values(DEMO_EMAILS).join(', ')}`);

  await waitForStopSignal();
  await server.stopServer();
}

await runEntryPoint(main);
