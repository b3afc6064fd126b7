import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';
import { createDatabaseIfMissing } from '../apps/server/dev/database-admin';
import { readDevSettings } from '../apps/server/dev/dev-settings';
import { runEntryPoint } from '../apps/server/src/entry-point';

const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

async function main(): Promise<void> {
  const settings = readDevSettings(process.env);
  // Checked first, so that an unreachable server gives one message rather than three failing processes.
  await createDatabaseIfMissing(settings.DATABASE_URL);

  console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
  console.log(`Development build on a phone: http://${getLanAddress()}:${METRO_PORT}`);
  const env = { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_PORT: String(settings.PORT) };
  const { result } = concurrently(
    [
      { name: 'server', command: 'npm run --silent dev:server' },
      { name: 'phone', command: `expo start --dev-client --port ${METRO_PORT}`, cwd: 'apps/mobile', env },
      { name: 'preview', command: `expo start --port ${PREVIEW_PORT}`, cwd: 'apps/preview', env },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
  );
  // Each process has already printed why it failed.
  await result.catch(() => (process.exitCode = 1));
}

await runEntryPoint(main);
