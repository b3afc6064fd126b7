import { createHmac, hkdfSync, timingSafeEqual } from 'node:crypto';

/** One key for each purpose, so that a value signed for one purpose is worthless for another. */
export interface Keys {
  sessionToken: Buffer;
  signInCode: Buffer;
  signedUrl: Buffer;
  requestInput: Buffer;
  cookie: Buffer;
  payoutEncryption: Buffer;
}

function deriveKey(secret: string, purpose: keyof Keys): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
}

export function deriveKeys(secrets: { signingSecret: string; encryptionSecret: string }): Keys {
  return {
    sessionToken: deriveKey(secrets.signingSecret, 'sessionToken'),
    signInCode: deriveKey(secrets.signingSecret, 'signInCode'),
    signedUrl: deriveKey(secrets.signingSecret, 'signedUrl'),
    requestInput: deriveKey(secrets.signingSecret, 'requestInput'),
    cookie: deriveKey(secrets.signingSecret, 'cookie'),
    payoutEncryption: deriveKey(secrets.encryptionSecret, 'payoutEncryption'),
  };
}

export function computeHmac(key: Buffer, text: string): string {
  return createHmac('sha256', key).update(text).digest('base64url');
}

/** Compares `hmac` with the HMAC of `text` in constant time. */
export function verifyHmac(key: Buffer, text: string, hmac: string): boolean {
  const expected = Buffer.from(computeHmac(key, text));
  const actual = Buffer.from(hmac);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
