import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { PaymentProvider } from '../../src/features/payments/payment-provider';

const AMOUNT = 5000;
const RETURN_URL = 'reach://cards';

/** What a test must do to a processor, but the server never does. */
interface ProviderDriver {
  /** Completes the card page of `setup` with a card that is saved, and whose authorizations then have `behavior`. */
  enterCard(setup: { setupRef: string; url: string }, behavior: 'approve' | 'decline'): Promise<unknown>;
  /** Makes the hold expire. A sandbox that cannot do this omits it, and expiry is then not checked. */
  expireHold?(hold: { paymentRef: string; expiresAt: Date }): unknown;
}

/** Defines the tests that every `PaymentProvider` must pass. */
export function defineProviderContract(name: string, provider: PaymentProvider, driver: ProviderDriver) {
  const { paymentGateway: gateway, cardTokenizer: tokenizer } = provider;

  function createSetup() {
    return tokenizer.createCardSetup({
      customerId: randomUUID(),
      returnUrl: RETURN_URL,
      baseUrl: 'https://127.0.0.1',
    });
  }

  async function buildAuthorization(behavior: 'approve' | 'decline' = 'approve') {
    const setup = await createSetup();
    await driver.enterCard(setup, behavior);
    const { cardToken } = (await tokenizer.getSavedCard(setup.setupRef))!;
    const keys = { idempotencyKey: randomUUID(), reference: randomUUID() };
    return { ...keys, cardToken, amount: AMOUNT, currency: 'AUD', isCardholderPresent: true };
  }

  /** Places a hold. Each of the returned functions uses one idempotency key for all of its calls. */
  async function placeHold() {
    const input = await buildAuthorization();
    const hold = await gateway.authorize(input);
    const { reference } = input;
    const settlement = { paymentRef: hold.paymentRef, amount: AMOUNT };
    return {
      input,
      hold,
      captureHold: () => gateway.capture({ ...settlement, idempotencyKey: `${reference}:capture` }),
      refundCapture: () => gateway.refund({ ...settlement, idempotencyKey: `${reference}:refund` }),
      voidHold: () => gateway.void({ reference, idempotencyKey: `${reference}:void` }),
    };
  }

  describe(`${name}: CardTokenizer`, () => {
    test('gives the absolute URL of a card page', async () => {
      expect(await createSetup()).toEqual({ setupRef: expect.any(String), url: expect.stringMatching(/^https:\/\//) });
    });

    test('has no card until one is entered', async () => {
      const { setupRef } = await createSetup();

      expect(await tokenizer.getSavedCard(setupRef)).toBeUndefined();
    });

    test('returns only the token, brand and last four digits of an entered card', async () => {
      const setup = await createSetup();

      await driver.enterCard(setup, 'approve');

      expect(await tokenizer.getSavedCard(setup.setupRef)).toEqual({
        cardToken: expect.any(String),
        brand: expect.any(String),
        lastFour: expect.stringMatching(/^\d{4}$/),
      });
    });
  });

  describe(`${name}: PaymentGateway`, () => {
    test.each([true, false])('approves a working card with isCardholderPresent=%s', async (isCardholderPresent) => {
      const result = await gateway.authorize({ ...(await buildAuthorization()), isCardholderPresent });

      expect(result).toEqual({ outcome: 'approved', paymentRef: expect.any(String), expiresAt: expect.any(Date) });
    });

    test('reports a decline as a result with a message', async () => {
      const result = await gateway.authorize(await buildAuthorization('decline'));

      expect(result).toEqual({ outcome: 'declined', message: expect.stringMatching(/\S/) });
    });

    test('replays an authorization', async () => {
      const { input, hold } = await placeHold();

      expect(await gateway.authorize(input)).toEqual(hold);
    });

    test('places one hold for concurrent authorizations with one key', async () => {
      const input = await buildAuthorization();

      const results = await Promise.allSettled([1, 2, 3].map(() => gateway.authorize(input)));

      const answeredResults = results.filter((result) => result.status === 'fulfilled');
      expect([...new Set(answeredResults.map((result) => result.value.paymentRef))]).toEqual([expect.any(String)]);
    });

    test('captures a hold', async () => {
      const { captureHold } = await placeHold();

      expect(await captureHold()).toEqual({ outcome: 'captured' });
    });

    test('replays a capture, even after its refund', async () => {
      const { captureHold, refundCapture } = await placeHold();
      await captureHold();
      await refundCapture();

      expect(await captureHold()).toEqual({ outcome: 'captured' });
    });

    test('refuses to capture more than the hold', async () => {
      const { hold } = await placeHold();

      const capture = gateway.capture({
        idempotencyKey: randomUUID(),
        paymentRef: hold.paymentRef,
        amount: AMOUNT * 2,
      });

      await expect(capture).rejects.toThrow();
    });

    test('refuses to capture a voided hold', async () => {
      const { voidHold, captureHold } = await placeHold();

      await voidHold();

      await expect(captureHold()).rejects.toThrow();
    });

    test('replays a void', async () => {
      const { voidHold } = await placeHold();
      await voidHold();

      await expect(voidHold()).resolves.toBeUndefined();
    });

    test('voids the reference of a declined authorization', async () => {
      const input = await buildAuthorization('decline');
      await gateway.authorize(input);

      await expect(gateway.void({ idempotencyKey: randomUUID(), reference: input.reference })).resolves.toBeUndefined();
    });

    test('declines an authorization that arrives after the void of its reference', async () => {
      const input = await buildAuthorization();

      await gateway.void({ idempotencyKey: randomUUID(), reference: input.reference });

      expect(await gateway.authorize(input)).toMatchObject({ outcome: 'declined' });
    });

    test('refuses to void a captured hold', async () => {
      const { captureHold, voidHold } = await placeHold();

      await captureHold();

      await expect(voidHold()).rejects.toThrow();
    });

    test('replays a refund with the same refundRef', async () => {
      const { captureHold, refundCapture } = await placeHold();
      await captureHold();

      const results = [await refundCapture(), await refundCapture()];

      expect(results).toEqual([{ refundRef: expect.any(String) }, results[0]]);
    });

    test('refuses to refund a hold that was not captured', async () => {
      const { refundCapture } = await placeHold();

      await expect(refundCapture()).rejects.toThrow();
    });
  });

  const { expireHold } = driver;
  if (!expireHold) return;

  describe(`${name}: an expired hold`, () => {
    test('answers a capture with hold_expired', async () => {
      const { hold, captureHold } = await placeHold();

      await expireHold(hold);

      expect(await captureHold()).toEqual({ outcome: 'hold_expired' });
    });

    test('replays a capture that preceded the expiry', async () => {
      const { hold, captureHold } = await placeHold();
      await captureHold();

      await expireHold(hold);

      expect(await captureHold()).toEqual({ outcome: 'captured' });
    });

    test('can be voided', async () => {
      const { hold, voidHold } = await placeHold();

      await expireHold(hold);

      await expect(voidHold()).resolves.toBeUndefined();
    });
  });
}
