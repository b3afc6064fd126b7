import type { PaymentMethod } from '@reach/contracts/payment-methods';

export function formatCardLabel({ brand, lastFour }: PaymentMethod): string {
  return `${brand} ····\u00a0${lastFour}`;
}

/** The label for sentences and screen readers. */
export function formatCardDescription({ brand, lastFour }: PaymentMethod): string {
  return `${brand} ending in ${lastFour}`;
}
