import { randomUUID } from 'node:crypto';
import type { Invoice } from '@reach/contracts/earnings';
import { extractText } from 'unpdf';
import { recordPayout } from '../src/features/earnings/payouts';
import { settlePayment } from '../src/features/settlement/settle-payment';
import { runTransaction } from '../src/infrastructure/database/database';
import { fetchResult } from './api-client';
import {
  createPendingDm,
  markDelivered,
  VALID_ABN,
  type TestCreator,
  type TestRequest,
  type TestSeeker,
} from './factories';
import type { TestContext } from './test-context';

export const REGISTERED_PROFILE = {
  gstRegistered: true,
  gstNumber: VALID_ABN,
  sellerLegalName: 'Example Coaching Pty Ltd',
  dmFee: 11_000,
};

/** Creates an answered DM and captures its payment, which issues an invoice. */
export async function createSale(context: TestContext, parties: { creator: TestCreator; seeker?: TestSeeker }) {
  const request = await createPendingDm(context, parties);
  await markDelivered(context, request);
  await settlePayment(context, { requestId: request.id });
  return request;
}

/** Refunds a captured payment as its Creator, which issues a credit note. */
export async function refundSale(context: TestContext, request: TestRequest) {
  await fetchResult(context, request.creator, `POST /v1/requests/${request.id}/refund`);
  await settlePayment(context, { requestId: request.id });
}

export async function listDocuments(context: TestContext, creator: TestCreator): Promise<Invoice[]> {
  return (await fetchResult(context, creator, 'GET /v1/invoices?limit=100')).items;
}

/** Returns the text of each page, with every run of whitespace as one space. */
export async function readPdfPages(pdf: ArrayBuffer | Buffer) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

export function payCreator(context: TestContext, creator: TestCreator, amount: number, id: string = randomUUID()) {
  const payout = { id, creatorId: creator.id, amount, reference: 'January', paidAt: context.clock.getNow() };
  return runTransaction(context.database, (transaction) => recordPayout(transaction, payout));
}
