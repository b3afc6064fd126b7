import { parseArgs } from 'node:util';
import { StartupError } from '../src/settings';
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

  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.stopServer();
}

try {
  await main();
  process.exit(0);
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
