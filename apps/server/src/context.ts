import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import type { CallRoom } from './features/calls/call-room';
import type { PushSender } from './features/notifications/push-sender';
import type { CardTokenizer, PaymentGateway } from './features/payments/payment-provider';
import type { Clock } from './infrastructure/clock';
import type { Database } from './infrastructure/database/database';
import type { Subscriber } from './infrastructure/database/pubsub';
import type { JobPayloads, ScheduledJobName } from './infrastructure/jobs/job-names';
import type { Keys } from './infrastructure/keys';
import type { Mailer } from './infrastructure/mail/mailer';
import type { MediaStore } from './infrastructure/media/media-store';
import type { Settings } from './settings';

/** Everything that services depend on. Each entry point builds one and passes it in. */
export interface ServerContext {
  settings: Settings;
  keys: Keys;
  logger: Logger;
  clock: Clock;
  database: Database;
  mediaStore: MediaStore;
  mailer: Mailer;
  pushSender: PushSender;
  paymentGateway: PaymentGateway;
  cardTokenizer: CardTokenizer;
  callRoom: CallRoom;
}

export type JobHandlers = {
  [Name in keyof JobPayloads]: (context: ServerContext, payload: JobPayloads[Name]) => Promise<void>;
};

/** A scheduled job returns the number of items that it processed. */
export type ScheduledJobHandlers = Record<ScheduledJobName, (context: ServerContext) => Promise<number>>;

/** What one feature contributes to the API process and to the worker process. */
export interface Feature {
  /** `app` is the feature's own plugin scope, so its hooks and body parsers affect no other feature. */
  registerRoutes?: (app: FastifyInstance, context: ServerContext, subscriber: Subscriber) => void | Promise<void>;
  jobs?: Partial<JobHandlers>;
  scheduledJobs?: Partial<ScheduledJobHandlers>;
}
