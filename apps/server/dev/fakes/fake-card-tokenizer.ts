import { randomUUID } from 'node:crypto';
import type { CardTokenizer, SavedCard } from '../../src/features/payments/payment-provider';
import { createTestCard, type CardBehavior } from './test-cards';

export const CARD_PAGE_PATH = '/test-cards';

export interface CardSetupRecord {
  returnUrl: string;
  card?: SavedCard;
}

interface CardSetupStore {
  getValue(setupRef: string): Promise<CardSetupRecord | undefined>;
  setValue(setupRef: string, record: CardSetupRecord): Promise<void>;
}

export class FakeCardTokenizer implements CardTokenizer {
  constructor(private readonly setups: CardSetupStore) {}

  async createCardSetup({
    returnUrl,
    baseUrl,
  }: {
    returnUrl: string;
    baseUrl: string;
  }): Promise<{ setupRef: string; url: string }> {
    const setupRef = randomUUID();
    await this.setups.setValue(setupRef, { returnUrl });
    return { setupRef, url: `${baseUrl}${CARD_PAGE_PATH}/${setupRef}` };
  }

  async getSavedCard(setupRef: string): Promise<SavedCard | undefined> {
    return (await this.setups.getValue(setupRef))?.card;
  }

  /** Does what submitting the card page does. Returns the URL to redirect to, or undefined for an unknown `setupRef`. */
  async enterCard(setupRef: string, behavior: CardBehavior): Promise<string | undefined> {
    const setup = await this.setups.getValue(setupRef);
    if (setup) await this.setups.setValue(setupRef, { ...setup, card: createTestCard(behavior) });
    return setup?.returnUrl;
  }
}
