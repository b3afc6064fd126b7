import { pathToFileURL } from 'node:url';
import { afterAll } from 'vitest';
import { createDevSchema, DevCollection } from '../../dev/dev-collection';
import { FakeCardTokenizer } from '../../dev/fakes/fake-card-tokenizer';
import { FakePaymentGateway } from '../../dev/fakes/fake-payment-gateway';
import { connectDatabase } from '../../src/infrastructure/database/database';
import { createLogger } from '../../src/infrastructure/logger';
import { addProviderTimeouts } from '../../src/production/provider-timeouts';
import { MemoryCollection, TestClock, TestPaymentGateway } from '../fakes';
import { startPaymentProcessor } from '../production/payment-processor';
import { createPaymentProvider } from '../production/payment-provider';
import { createTemporaryDatabase } from '../test-database';
import { defineProviderContract } from './payment-provider-contract';

const temporaryDatabase = await createTemporaryDatabase();
const database = connectDatabase({ databaseUrl: temporaryDatabase.url, poolSize: 3, logger: createLogger('silent') });
await createDevSchema(database);
const processor = await startPaymentProcessor();
afterAll(async () => {
  await processor.stopServer();
  await database.$client.end();
  await temporaryDatabase.dropDatabase();
});

const clock = new TestClock();

function defineFakeContract(name, paymentGateway, cardTokenizer) {
  const driver = {
    enterCard: ({ setupRef }, behavior) => cardTokenizer.enterCard(setupRef, behavior),
    expireHold: ({ expiresAt }) => clock.setNow(expiresAt),
  };
  defineProviderContract(name, { paymentGateway, cardTokenizer }, driver);
}

defineFakeContract(
  'development fake',
  new FakePaymentGateway(clock, new DevCollection(database, 'holds')),
  new FakeCardTokenizer(new DevCollection(database, 'card-setups')),
);

defineFakeContract('test fake', new TestPaymentGateway(clock), new FakeCardTokenizer(new MemoryCollection()));

defineProviderContract(
  'test provider module',
  addProviderTimeouts(createPaymentProvider({ TEST_PROCESSOR_URL: processor.url })),
  { enterCard: ({ setupRef }, behavior) => processor.tokenizer.enterCard(setupRef, behavior) },
);

// This is not PAYMENT_PROVIDER_MODULE, so that a shell with production settings never sends tests to a live account.
if (process.env.CONTRACT_PROVIDER_MODULE) {
  const providerModule = await import(pathToFileURL(process.env.CONTRACT_PROVIDER_MODULE).href);
  const provider = addProviderTimeouts(await providerModule.createPaymentProvider(process.env));
  defineProviderContract('CONTRACT_PROVIDER_MODULE', provider, providerModule);
}
