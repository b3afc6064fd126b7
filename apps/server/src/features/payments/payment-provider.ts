export interface AuthorizeInput {
  idempotencyKey: string;
  /** Our own name for the hold, by which `void` finds it even if this call's response is lost. */
  reference: string;
  cardToken: string;
  amount: number;
  currency: string;
  isCardholderPresent: boolean;
}

export interface Hold {
  paymentRef: string;
  expiresAt: Date;
}

/** The `message` of a decline is shown to the Seeker. */
export type AuthorizeResult = ({ outcome: 'approved' } & Hold) | { outcome: 'declined'; message: string };

export interface SettleInput {
  idempotencyKey: string;
  paymentRef: string;
  amount: number;
}

export interface VoidInput {
  idempotencyKey: string;
  reference: string;
}

export interface CaptureResult {
  outcome: 'captured' | 'hold_expired';
}

/**
 * Amounts are in minor units. A repeated `idempotencyKey` returns the first call's result.
 * A method rejects when its outcome is unknown, as after a timeout, and must settle within 30 seconds.
 */
export interface PaymentGateway {
  authorize(input: AuthorizeInput): Promise<AuthorizeResult>;
  capture(input: SettleInput): Promise<CaptureResult>;
  /** Succeeds when the hold has expired or does not exist, and makes a later `authorize` of `reference` decline. */
  void(input: VoidInput): Promise<void>;
  refund(input: SettleInput): Promise<{ refundRef: string }>;
}

export interface SavedCard {
  cardToken: string;
  brand: string;
  lastFour: string;
}

/** Card numbers are entered on the processor's own page, and never reach the app or the server. */
export interface CardTokenizer {
  /** The page at `url` redirects to `returnUrl` when it is done. `baseUrl` is this server's origin. */
  createCardSetup(input: {
    customerId: string;
    returnUrl: string;
    baseUrl: string;
  }): Promise<{ setupRef: string; url: string }>;
  /** Returns undefined until a card has been entered. */
  getSavedCard(setupRef: string): Promise<SavedCard | undefined>;
}

export interface PaymentProvider {
  paymentGateway: PaymentGateway;
  cardTokenizer: CardTokenizer;
}

/** The exports of the module that `PAYMENT_PROVIDER_MODULE` names. */
export interface PaymentProviderModule {
  createPaymentProvider(environment: NodeJS.ProcessEnv): PaymentProvider | Promise<PaymentProvider>;
}
