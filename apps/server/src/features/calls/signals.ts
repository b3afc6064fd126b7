import { randomUUID } from 'node:crypto';
import type { Signal } from '@reach/contracts/calls';
import { eq, lt, sql } from 'drizzle-orm';
import type { Database } from '../../infrastructure/database/database';
import { Topic } from '../../infrastructure/database/pubsub';
import { callSignals } from '../../infrastructure/database/schema/calls';

interface SignalRecipient {
  requestId: string;
  presenceId: string;
}

export const signalTopic = new Topic<SignalRecipient & { signalId: string }>('call-signal');

export async function publishSignal(database: Database, recipient: SignalRecipient, signal: Signal): Promise<void> {
  const signalId = randomUUID();
  await database.insert(callSignals).values({ id: signalId, signal });
  await signalTopic.publishMessage(database, { ...recipient, signalId });
}

/** Deletes the signal and returns it. */
export async function consumeSignal(database: Database, signalId: string): Promise<Signal | undefined> {
  const [row] = await database.delete(callSignals).where(eq(callSignals.id, signalId)).returning();
  return row?.signal;
}

/** Deletes the signals whose recipient disconnected before delivery. */
export async function deleteUndeliveredSignals(database: Database): Promise<void> {
  await database.delete(callSignals).where(lt(callSignals.createdAt, sql`now() - interval '1 minute'`));
}
