import { parseArgs } from 'node:util';
import { runEntryPoint, waitForStopSignal } from '../src/entry-point';
import { loadDemoData } from './demo/load-demo-data';
import { createDevContext } from './dev-context';
import { startDevServer } from './dev-server';
import { DEMO_EMAILS, readDevSettings } from './dev-settings';

async function main(): Promise<void> {
  const { values: flags } = parseArgs({ options: { 'no-demo-data': { type: 'boolean' } } });
  const context = await createDevContext(readDevSettings(process.env));
  // Listening from here on keeps Ctrl-C from leaving the demo data half loaded.
  const stopSignal = waitForStopSignal();
  if (!flags['no-demo-data']) await loadDemoData(context);
  const server = await startDevServer(context);

  const origin = `http://localhost:${server.port}`;
  console.log(
    `API ready at ${origin}\nSign-in codes, clock and jobs: ${origin}/dev\nOperator console: ${origin}/operator`,
  );
  if (!flags['no-demo-data']) console.log(`Demo accounts: ${Object.values(DEMO_EMAILS).join(', ')}`);

  await stopSignal;
  await server.stopServer();
}

await runEntryPoint(main);
