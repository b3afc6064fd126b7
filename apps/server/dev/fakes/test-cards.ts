import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { SavedCard } from '../../src/features/payments/payment-provider';

export const cardBehaviorSchema = z.enum([
  'approve',
  'decline',
  'timeout_once',
  'timeout_always',
  'decline_after_first',
]);
export type CardBehavior = z.output<typeof cardBehaviorSchema>;

export const TEST_CARDS: Record<CardBehavior, { brand: string; lastFour: string; description: string }> = {
  approve: { brand: 'Visa', lastFour: '4242', description: 'Approves' },
  decline: { brand: 'Visa', lastFour: '0002', description: 'Declines' },
  timeout_once: { brand: 'Mastercard', lastFour: '0101', description: 'Times out once' },
  timeout_always: { brand: 'Mastercard', lastFour: '0119', description: 'Always times out' },
  decline_after_first: { brand: 'Amex', lastFour: '0341', description: 'Declines later authorizations' },
};

export function createTestCard(behavior: CardBehavior): SavedCard {
  const { brand, lastFour } = TEST_CARDS[behavior];
  return { cardToken: `${behavior}:${randomUUID()}`, brand, lastFour };
}

export function getCardBehavior(cardToken: string): CardBehavior {
  return cardBehaviorSchema.parse(cardToken.split(':')[0]);
}
