import { createBaseContext } from '../src/base-context';
import type { ServerContext } from '../src/context';
import { migrateDatabase } from '../src/infrastructure/database/migrate';
import type { Settings } from '../src/settings';
import { createDatabaseIfMissing } from './database-admin';
import { createDevSchema, DevCollection } from './dev-collection';
import { MIGRATIONS_DIRECTORY } from './dev-settings';
import { loadDevClock, type DevClock } from './fakes/dev-clock';
import { DevOutbox } from './fakes/dev-outbox';
import { directCallRoom } from './fakes/direct-call-room';
import { FakeCardTokenizer } from './fakes/fake-card-tokenizer';
import { FakePaymentGateway } from './fakes/fake-payment-gateway';

export interface DevContext extends ServerContext {
  clock: DevClock;
  outbox: DevOutbox;
  paymentGateway: FakePaymentGateway;
  cardTokenizer: FakeCardTokenizer;
}

/** Creates and migrates the database, and returns a context with a fake for each outside service. */
export async function createDevContext(settings: Settings): Promise<DevContext> {
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const baseContext = createBaseContext(settings);
  const { database, logger } = baseContext;
  await migrateDatabase(database, MIGRATIONS_DIRECTORY, logger);
  await createDevSchema(database);

  const clock = await loadDevClock(database);
  const outbox = new DevOutbox(database);
  return {
    ...baseContext,
    clock,
    outbox,
    mailer: outbox,
    pushSender: outbox,
    paymentGateway: new FakePaymentGateway(clock, new DevCollection(database, 'holds')),
    cardTokenizer: new FakeCardTokenizer(new DevCollection(database, 'card-setups')),
    callRoom: directCallRoom,
  };
}
