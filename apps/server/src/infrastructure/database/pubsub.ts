import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Executor } from './database';
import { definePreparedQuery } from './prepared-query';

const CHANNEL = 'messages';
const RECONNECT_DELAY_MS = 500;
const CONNECTION_TIMEOUT_MS = 10_000;
/** This connection sends nothing, so only keep-alive probes reveal a dead server. Linux waits 2 hours by default. */
const KEEP_ALIVE_DELAY_MS = 10_000;
const RECONNECT_EVENT = Symbol('reconnect');

const getNotifyQuery = definePreparedQuery((executor) =>
  executor
    .select({ result: sql`pg_notify(${CHANNEL}, envelope)` })
    .from(sql`json_array_elements_text(${sql.placeholder('envelopes')}) as envelope`),
);

/** Messages between server processes. A message is limited to about 7,900 bytes of JSON. */
export class Topic<Message> {
  constructor(readonly name: string) {}

  /** Inside a transaction, the message is delivered at commit. */
  async publishMessage(executor: Executor, message: Message): Promise<void> {
    await this.publishMessages(executor, [message]);
  }

  async publishMessages(executor: Executor, messages: Message[]): Promise<void> {
    const envelopes = messages.map((message) => ({ topic: this.name, message }));
    await getNotifyQuery(executor).execute({ envelopes: JSON.stringify(envelopes) });
  }
}

/** Receives every topic's messages on a dedicated connection, and reconnects when that is lost. */
export class Subscriber {
  private readonly emitter = new EventEmitter();
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  addMessageListener<Message>(topic: Topic<Message>, listener: (message: Message) => void): void {
    this.emitter.on(topic.name, listener);
  }

  /** Calls `listener` after an outage, during which messages were lost. */
  addReconnectListener(listener: () => void): void {
    this.emitter.on(RECONNECT_EVENT, listener);
  }

  async openConnection(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    this.client = client;
    client.on('error', (err) => this.logger.warn({ err }, 'Subscriber connection lost'));
    client.once('end', () => this.scheduleReconnect());
    client.on('notification', ({ payload = '{}' }) => {
      const { topic, message } = JSON.parse(payload) as { topic: string; message: unknown };
      this.emitter.emit(topic, message);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  async closeConnection(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private scheduleReconnect(): void {
    if (this.isClosed) return;
    // A failed attempt emits `end`, which schedules the next one.
    this.reconnectTimer = setTimeout(() => {
      this.openConnection().then(
        () => this.emitter.emit(RECONNECT_EVENT),
        (err: unknown) => this.logger.warn({ err }, 'Subscriber reconnect failed'),
      );
    }, RECONNECT_DELAY_MS);
  }
}
