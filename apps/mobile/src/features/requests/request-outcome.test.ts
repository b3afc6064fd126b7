import { buildRequest } from '../../../test/build-request';
import { describeOutcome } from './request-outcome';

test.each([
  ['declined', 'held', "Mia Runs couldn't take this DM, so we're releasing your $50.00 in full."],
  ['expired', 'voided', "Mia Runs didn't reply within 7 days, so we released your $50.00 in full."],
  ['creator_no_show', 'voided', "Mia Runs didn't join the call, so we released your $50.00 in full."],
  ['call_failed', 'voided', "The call didn't work, so we released your $50.00 in full."],
  ['payment_failed', 'voided', 'Your card was declined, so we released your $50.00 in full.'],
  ['creator_refund', 'captured', "Mia Runs chose not to keep the fee, so we're refunding your $50.00 in full."],
  ['operator_refund', 'refunded', 'Our support team reviewed this DM, so we refunded your $50.00 in full.'],
])('explains the refund reason %s with the payment status %s', (refundReason, paymentStatus, expectedMessage) => {
  expect(describeOutcome(buildRequest({ refundReason, paymentStatus })).seeker.message).toBe(expectedMessage);
});
