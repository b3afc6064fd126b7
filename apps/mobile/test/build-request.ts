import type { PaidRequest } from '@reach/contracts/requests';

/** Returns a pending $50 DM, for tests that need no server. */
export function buildRequest(overrides: Partial<PaidRequest> = {}): PaidRequest {
  return {
    id: 'request',
    type: 'dm',
    status: 'pending',
    body: 'How do I pace a marathon?',
    fee: 5000,
    currency: 'AUD',
    gstAmount: 0,
    createdAt: '2027-01-10T00:00:00.000Z',
    expiresAt: '2027-01-17T00:00:00.000Z',
    callStart: null,
    paymentStatus: 'held',
    needsAnotherCard: false,
    paymentDeadline: null,
    declinedPaymentMethodId: null,
    refundReason: null,
    refundAmount: null,
    statusHistory: [{ status: 'pending', changedAt: '2027-01-10T00:00:00.000Z' }],
    creator: { handle: 'mia_runs', displayName: 'Mia Runs', avatarUrl: null, isDeleted: false },
    seeker: { displayName: 'trailkid' },
    reply: null,
    call: null,
    ...overrides,
  };
}
