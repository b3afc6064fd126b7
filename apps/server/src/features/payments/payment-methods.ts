import { ApiError } from '@reach/contracts/errors';
import type { PaymentMethod } from '@reach/contracts/payment-methods';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { getOnlyRow } from '../../infrastructure/database/database';
import { cardSetups, paymentMethods } from '../../infrastructure/database/schema/payments';

export async function listPaymentMethods(context: ServerContext, seekerId: string): Promise<PaymentMethod[]> {
  return context.database
    .select({ id: paymentMethods.id, brand: paymentMethods.brand, lastFour: paymentMethods.lastFour })
    .from(paymentMethods)
    .where(and(eq(paymentMethods.seekerId, seekerId), isNull(paymentMethods.removedAt)))
    .orderBy(desc(paymentMethods.createdAt));
}

export async function createCardSetup(
  context: ServerContext,
  seekerId: string,
  urls: { returnUrl: string; baseUrl: string },
): Promise<{ id: string; url: string }> {
  const { setupRef, url } = await context.cardTokenizer.createCardSetup({ customerId: seekerId, ...urls });
  const { id } = getOnlyRow(await context.database.insert(cardSetups).values({ seekerId, setupRef }).returning());
  return { id, url };
}

/** Repeating the call returns the same payment method. */
export async function completeCardSetup(
  context: ServerContext,
  seekerId: string,
  setupId: string,
): Promise<PaymentMethod> {
  const [setup] = await context.database
    .select()
    .from(cardSetups)
    .where(and(eq(cardSetups.id, setupId), eq(cardSetups.seekerId, seekerId)));
  const card = setup && (await context.cardTokenizer.getSavedCard(setup.setupRef));
  if (!card) throw new ApiError('not_found', 'No card was added');

  await context.database
    .insert(paymentMethods)
    .values({ id: setupId, seekerId, ...card, createdAt: context.clock.getNow() })
    .onConflictDoNothing();
  return { id: setupId, brand: card.brand, lastFour: card.lastFour };
}

export async function removePaymentMethod(
  context: ServerContext,
  seekerId: string,
  paymentMethodId: string,
): Promise<void> {
  const { rowCount } = await context.database
    .update(paymentMethods)
    .set({ removedAt: context.clock.getNow() })
    .where(and(eq(paymentMethods.id, paymentMethodId), eq(paymentMethods.seekerId, seekerId)));
  if (rowCount === 0) throw new ApiError('not_found', "We couldn't find this card");
}
