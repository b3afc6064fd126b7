import type { PaymentMethod } from '@reach/contracts/payment-methods';

export function formatCardLabel({ brand, lastFour }: PaymentMethod): string {
  return `${brand} ···· ${lastFour}`;
}

/** The label for sentences and screen readers. */
export function formatCardDescription({ brand, lastFour }: PaymentMethod): string {
  return `${brand} ending in ${lastFour}`;
}
