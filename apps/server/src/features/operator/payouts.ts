import type { Readable } from 'node:stream';
import { CURRENCY, formatAmount } from '@reach/contracts/money';
import type { PayoutDetails } from '@reach/contracts/seller-details';
import type { ServerContext } from '../../context';
import { createCsvAmount, createCsvStream } from '../../infrastructure/csv';
import { runTransaction } from '../../infrastructure/database/database';
import type { PayoutRow } from '../../infrastructure/database/schema/payouts';
import { decryptPayoutDetails } from '../creators/payout-details';
import { iteratePayableCreators, type PayableCreator } from '../earnings/payable-creators';
import { recordPayout } from '../earnings/payouts';
import { appendAuditEntry } from './audit-log';

export function getAccountStatus({ suspendedAt, deletedAt }: PayableCreator): 'active' | 'suspended' | 'deleted' {
  if (suspendedAt) return 'suspended';
  return deletedAt ? 'deleted' : 'active';
}

async function* iterateExportRows(context: ServerContext): AsyncGenerator<PayableCreator & Partial<PayoutDetails>> {
  for await (const creator of iteratePayableCreators(context.database)) {
    yield creator.payoutRef ? { ...creator, ...decryptPayoutDetails(context.keys, creator.payoutRef) } : creator;
  }
}

/** Streams what each Creator is owed, with their full bank details. */
export async function exportPayouts(context: ServerContext, operatorEmail: string): Promise<Readable> {
  await appendAuditEntry(context.database, { operatorEmail, action: 'export-payouts' }, context.clock.getNow());
  return createCsvStream(iterateExportRows(context), {
    Handle: (row) => row.handle,
    'Display name': (row) => row.displayName,
    Status: getAccountStatus,
    'Account name': (row) => row.accountName ?? null,
    BSB: (row) => row.bsb ?? null,
    'Account number': (row) => row.accountNumber ?? null,
    Amount: (row) => createCsvAmount(row.payableAmount),
    Currency: () => CURRENCY,
  });
}

/** Submitting the same `payout.id` again records and logs nothing. */
export async function markAsPaid(
  context: ServerContext,
  payout: Omit<PayoutRow, 'paidAt'>,
  operatorEmail: string,
): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const now = context.clock.getNow();
    const { isNew } = await recordPayout(transaction, { ...payout, paidAt: now });
    if (!isNew) return;
    const detail = formatAmount(payout.amount);
    await appendAuditEntry(
      transaction,
      { operatorEmail, action: 'record-payout', userId: payout.creatorId, detail },
      now,
    );
  });
}
