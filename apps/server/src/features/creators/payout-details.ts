import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { PayoutDetails } from '@reach/contracts/seller-details';
import type { Keys } from '../../infrastructure/keys';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Returns the nonce, the ciphertext and the authentication tag, concatenated and in base64. */
export function encryptPayoutDetails(keys: Keys, payoutDetails: PayoutDetails): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, keys.payoutEncryption, nonce);
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(payoutDetails)), cipher.final()]);
  return Buffer.concat([nonce, ciphertext, cipher.getAuthTag()]).toString('base64');
}

export function decryptPayoutDetails(keys: Keys, payoutRef: string): PayoutDetails {
  const bytes = Buffer.from(payoutRef, 'base64');
  const decipher = createDecipheriv(ALGORITHM, keys.payoutEncryption, bytes.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const plaintext = Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
  return JSON.parse(plaintext.toString()) as PayoutDetails;
}

/** Returns the end of the account number, which is all that the app and the console's pages show. */
export function getPayoutLastDigits(keys: Keys, payoutRef: string): string {
  return decryptPayoutDetails(keys, payoutRef).accountNumber.slice(-3);
}
