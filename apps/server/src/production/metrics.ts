import { SECOND_MS } from '@reach/contracts/durations';
import { CONTENT_LIFETIME_MS } from '@reach/contracts/limits';
import { isNotNull, isNull, min, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, register } from 'prom-client';
import type { ServerContext } from '../context';
import { getOnlyRow } from '../infrastructure/database/database';
import { replies } from '../infrastructure/database/schema/replies';
import { requests } from '../infrastructure/database/schema/requests';

/** Returns the seconds since the earliest instant in `column` among rows that match `condition`, or 0 without one. */
async function getOldestAgeSeconds(
  { database, clock }: ServerContext,
  column: PgColumn,
  condition: SQL,
): Promise<number> {
  const { earliest } = getOnlyRow(
    await database
      .select({ earliest: min(column) })
      .from(column.table)
      .where(condition),
  );
  return earliest instanceof Date ? (clock.getNow().getTime() - earliest.getTime()) / SECOND_MS : 0;
}

function defineGauge(name: string, help: string, getValue: () => Promise<number>): void {
  const gauge: Gauge = new Gauge({ name, help, collect: async () => gauge.set(await getValue()) });
}

/** Records the duration of each of `app`'s responses. */
export async function registerHttpMetrics(app: FastifyInstance): Promise<void> {
  const histogram = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Response time by route',
    labelNames: ['method', 'route', 'status'],
  });
  app.addHook('onResponse', (request, reply, done) => {
    const labels = { method: request.method, route: request.routeOptions.url ?? 'unknown', status: reply.statusCode };
    histogram.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });
}

/** Serves Prometheus metrics on a listener of its own, so that the public one never exposes them. */
export async function startMetricsServer(
  context: ServerContext,
  address: { host: string; port: number },
): Promise<FastifyInstance> {
  collectDefaultMetrics();
  defineGauge('oldest_unsettled_payment_age_seconds', 'How long a capture, void or refund has been due', () =>
    getOldestAgeSeconds(context, requests.unsettledSince, isNotNull(requests.unsettledSince)),
  );
  defineGauge(
    'oldest_overdue_deletion_age_seconds',
    'How long a reply or message has been due for deletion',
    async () => {
      const replyOverdueSeconds = await getOldestAgeSeconds(context, replies.deleteAt, isNull(replies.removedAt));
      const messageAgeSeconds = await getOldestAgeSeconds(context, requests.createdAt, isNotNull(requests.body));
      return Math.max(0, replyOverdueSeconds, messageAgeSeconds - CONTENT_LIFETIME_MS / SECOND_MS);
    },
  );

  const metricsServer = fastify();
  metricsServer.get('/metrics', async (_request, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
  await metricsServer.listen(address);
  return metricsServer;
}
