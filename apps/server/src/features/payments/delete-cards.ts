import { and, eq, inArray, isNotNull, notExists } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/database';
import { cardSetups, paymentAttempts, paymentMethods } from '../../infrastructure/database/schema/payments';
import { requests } from '../../infrastructure/database/schema/requests';

/** Marks every card of the Seeker as removed, and deletes the setups from which one could be added again. */
export async function removeAllCards(executor: Executor, seekerId: string, now: Date): Promise<void> {
  await executor.delete(cardSetups).where(eq(cardSetups.seekerId, seekerId));
  await executor.update(paymentMethods).set({ removedAt: now }).where(eq(paymentMethods.seekerId, seekerId));
}

/**
 * Deletes the removed cards, of one Seeker or of all, and returns how many. A card stays while a payment on it is
 * held or in flight, because an expired hold is authorized again.
 */
export async function deleteRemovedCards(executor: Executor, seekerId?: string): Promise<number> {
  const isRemoved = and(
    isNotNull(paymentMethods.removedAt),
    seekerId ? eq(paymentMethods.seekerId, seekerId) : undefined,
  );
  const removedCardIds = executor.select({ id: paymentMethods.id }).from(paymentMethods).where(isRemoved);
  const heldPayments = executor
    .select({ id: requests.id })
    .from(requests)
    .where(
      and(
        eq(requests.seekerId, paymentMethods.seekerId),
        eq(requests.paymentMethodId, paymentMethods.id),
        eq(requests.paymentStatus, 'held'),
      ),
    );
  const inFlightAttempts = executor
    .select({ id: paymentAttempts.id })
    .from(paymentAttempts)
    .where(and(eq(paymentAttempts.paymentMethodId, paymentMethods.id), eq(paymentAttempts.status, 'in_flight')));

  await executor.delete(cardSetups).where(inArray(cardSetups.id, removedCardIds));
  const { rowCount } = await executor
    .delete(paymentMethods)
    .where(and(isRemoved, notExists(heldPayments), notExists(inFlightAttempts)));
  return rowCount ?? 0;
}
