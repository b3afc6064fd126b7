import path from 'node:path';
import type { PaymentMethod } from '@reach/contracts/payment-methods';
import type { ServerContext } from '../../src/context';
import { completeCardSetup, createCardSetup } from '../../src/features/payments/payment-methods';
import type { FakeCardTokenizer } from './fake-card-tokenizer';
import type { CardBehavior } from './test-cards';

/** Saves a card for the Seeker without opening the card page. */
export async function saveTestCard(
  context: ServerContext & { cardTokenizer: FakeCardTokenizer },
  seekerId: string,
  behavior: CardBehavior,
): Promise<PaymentMethod> {
  const setup = await createCardSetup(context, seekerId, { returnUrl: '', baseUrl: '' });
  await context.cardTokenizer.enterCard(path.posix.basename(setup.url), behavior);
  return completeCardSetup(context, seekerId, setup.id);
}
