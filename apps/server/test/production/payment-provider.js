/** A `PAYMENT_PROVIDER_MODULE` for the processor in payment-processor.ts, which outlives the server's processes. */
export function createPaymentProvider({ TEST_PROCESSOR_URL: processorUrl }) {
  async function callProcessor(methodName, input) {
    const response = await fetch(`${processorUrl}/${methodName}`, { method: 'POST', body: JSON.stringify(input) });
    if (!response.ok) throw new Error(`Processor call failed: method=${methodName}, status=${response.status}`);
    return (await response.json()).result;
  }

  return {
    paymentGateway: {
      async authorize(input) {
        const result = await callProcessor('authorize', input);
        return result.outcome === 'approved' ? { ...result, expiresAt: new Date(result.expiresAt) } : result;
      },
      capture: (input) => callProcessor('capture', input),
      void: (input) => callProcessor('void', input),
      refund: (input) => callProcessor('refund', input),
    },
    cardTokenizer: {
      createCardSetup: (input) => callProcessor('createCardSetup', input),
      getSavedCard: (setupRef) => callProcessor('getSavedCard', setupRef),
    },
  };
}
