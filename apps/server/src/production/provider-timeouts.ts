import { SECOND_MS } from '@reach/contracts/durations';
import type { PaymentProvider } from '../features/payments/payment-provider';
import { applyTimeout } from './timeout';

const PROVIDER_TIMEOUT_MS = 30 * SECOND_MS;

function limitCall<Result>(methodName: string, call: Promise<Result>): Promise<Result> {
  return applyTimeout(call, { operation: `payment provider ${methodName}`, timeoutMs: PROVIDER_TIMEOUT_MS });
}

/** Rejects a call that the processor never answers, which would otherwise occupy a worker or a request forever. */
export function addProviderTimeouts({ paymentGateway, cardTokenizer }: PaymentProvider): PaymentProvider {
  return {
    paymentGateway: {
      authorize: (input) => limitCall('authorize', paymentGateway.authorize(input)),
      capture: (input) => limitCall('capture', paymentGateway.capture(input)),
      void: (input) => limitCall('void', paymentGateway.void(input)),
      refund: (input) => limitCall('refund', paymentGateway.refund(input)),
    },
    cardTokenizer: {
      createCardSetup: (input) => limitCall('createCardSetup', cardTokenizer.createCardSetup(input)),
      getSavedCard: (setupRef) => limitCall('getSavedCard', cardTokenizer.getSavedCard(setupRef)),
    },
  };
}
