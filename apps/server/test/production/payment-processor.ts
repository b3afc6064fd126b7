import fastify from 'fastify';
import { FakeCardTokenizer, type CardSetupRecord } from '../../dev/fakes/fake-card-tokenizer';
import { systemClock } from '../../src/infrastructure/clock';
import { MemoryCollection, TestPaymentGateway } from '../fakes';

/** Serves the fake gateway and tokenizer over HTTP on 127.0.0.1. */
export async function startPaymentProcessor() {
  const gateway = new TestPaymentGateway(systemClock);
  const tokenizer = new FakeCardTokenizer(new MemoryCollection<CardSetupRecord>());
  const app = fastify({ forceCloseConnections: true });
  app.post<{ Params: { methodName: string }; Body: string }>(
    '/:methodName',
    async ({ params: { methodName }, body }) => {
      const target = methodName in gateway ? gateway : tokenizer;
      return { result: await Reflect.get(target, methodName).call(target, JSON.parse(body)) };
    },
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    gateway,
    tokenizer,
    /** Returns the status of every hold, oldest first. */
    listHoldStatuses: async () => (await gateway.listHolds()).map((hold) => hold.status),
    stopServer: () => app.close(),
  };
}
