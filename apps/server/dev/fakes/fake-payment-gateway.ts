import { DAY_MS } from '@reach/contracts/durations';
import type {
  AuthorizeInput,
  AuthorizeResult,
  CaptureResult,
  PaymentGateway,
  SettleInput,
  VoidInput,
} from '../../src/features/payments/payment-provider';
import type { Clock } from '../../src/infrastructure/clock';
import { getCardBehavior } from './test-cards';

const HOLD_LIFETIME_MS = 7 * DAY_MS;
const ABSENT_CARDHOLDER_HOLD_LIFETIME_MS = 3 * DAY_MS;
const PAYMENT_REF_PREFIX = 'hold_';

type StoredStatus = 'absent' | 'held' | 'captured' | 'voided' | 'refunded';

/** Everything that the gateway knows about one reference. `cardToken` is set once a hold has been placed. */
export interface HoldRecord {
  reference: string;
  status: StoredStatus;
  cardToken?: string;
  amount: number;
  expiresAtMs: number;
  resultsByKey: Record<string, unknown>;
}

export interface HoldStore {
  updateValue(reference: string, computeRecord: (record: HoldRecord | undefined) => HoldRecord): Promise<HoldRecord>;
  listValues(filter: { cardToken?: string }): Promise<HoldRecord[]>;
}

export interface HoldSummary {
  reference: string;
  amount: number;
  status: StoredStatus | 'expired';
}

function assertHoldCovers(hold: HoldRecord, expectedStatus: StoredStatus, amount: number): void {
  if (hold.status !== expectedStatus || amount > hold.amount) {
    throw new Error(`Invalid gateway operation: reference=${hold.reference}, status=${hold.status}, amount=${amount}`);
  }
}

/** Simulates a card processor: holds expire, and a known idempotency key replays its first result. */
export class FakePaymentGateway implements PaymentGateway {
  constructor(
    private readonly clock: Clock,
    private readonly holds: HoldStore,
  ) {}

  async authorize(input: AuthorizeInput): Promise<AuthorizeResult> {
    const { cardToken, amount, reference } = input;
    const behavior = getCardBehavior(cardToken);
    const isDeclined =
      behavior === 'decline' || (behavior === 'decline_after_first' && (await this.listHolds(cardToken)).length > 0);
    const lifetimeMs = input.isCardholderPresent ? HOLD_LIFETIME_MS : ABSENT_CARDHOLDER_HOLD_LIFETIME_MS;

    let isReplay = true;
    const expiresAtMs = await this.applyOperation(reference, input.idempotencyKey, (hold) => {
      isReplay = false;
      if (isDeclined || hold.status !== 'absent') return null;
      Object.assign(hold, {
        status: 'held',
        cardToken,
        amount,
        expiresAtMs: this.clock.getNow().getTime() + lifetimeMs,
      });
      return hold.expiresAtMs;
    });

    // The timeout comes after the hold is placed, which is the case that can orphan one.
    if (behavior === 'timeout_always' || (behavior === 'timeout_once' && !isReplay)) {
      throw new Error(`Gateway timeout: reference=${reference}`);
    }
    if (expiresAtMs === null) return { outcome: 'declined', message: 'Your card was declined.' };
    return { outcome: 'approved', paymentRef: PAYMENT_REF_PREFIX + reference, expiresAt: new Date(expiresAtMs) };
  }

  async capture({ idempotencyKey, paymentRef, amount }: SettleInput): Promise<CaptureResult> {
    return this.applyOperation<CaptureResult>(paymentRef.slice(PAYMENT_REF_PREFIX.length), idempotencyKey, (hold) => {
      assertHoldCovers(hold, 'held', amount);
      if (this.isExpired(hold)) return { outcome: 'hold_expired' };
      hold.status = 'captured';
      return { outcome: 'captured' };
    });
  }

  async void({ idempotencyKey, reference }: VoidInput): Promise<void> {
    await this.applyOperation(reference, idempotencyKey, (hold) => {
      if (hold.status !== 'absent' && hold.status !== 'voided') assertHoldCovers(hold, 'held', 0);
      hold.status = 'voided';
      return null;
    });
  }

  async refund({ idempotencyKey, paymentRef, amount }: SettleInput): Promise<{ refundRef: string }> {
    return this.applyOperation(paymentRef.slice(PAYMENT_REF_PREFIX.length), idempotencyKey, (hold) => {
      assertHoldCovers(hold, 'captured', amount);
      hold.status = 'refunded';
      return { refundRef: `refund_${hold.reference}` };
    });
  }

  /** Returns the holds placed on `cardToken`, or on any card. */
  async listHolds(cardToken?: string): Promise<HoldSummary[]> {
    const records = await this.holds.listValues({ cardToken });
    return records
      .filter((hold) => hold.cardToken)
      .map((hold) => ({
        reference: hold.reference,
        amount: hold.amount,
        status: this.isExpired(hold) ? 'expired' : hold.status,
      }));
  }

  /** Applies `changeHold` once for each idempotency key, and returns that first result every time. */
  protected async applyOperation<Result>(
    reference: string,
    idempotencyKey: string,
    changeHold: (hold: HoldRecord) => Result,
  ): Promise<Result> {
    const absentHold: HoldRecord = { reference, status: 'absent', amount: 0, expiresAtMs: 0, resultsByKey: {} };
    const { resultsByKey } = await this.holds.updateValue(reference, (hold = absentHold) => {
      if (!(idempotencyKey in hold.resultsByKey)) hold.resultsByKey[idempotencyKey] = changeHold(hold);
      return hold;
    });
    return resultsByKey[idempotencyKey] as Result;
  }

  private isExpired(hold: HoldRecord): boolean {
    return hold.status === 'held' && this.clock.getNow().getTime() >= hold.expiresAtMs;
  }
}
