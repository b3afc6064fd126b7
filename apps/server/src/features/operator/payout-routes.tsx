import { randomUUID } from 'node:crypto';
import { idParamsSchema } from '@reach/contracts/endpoint';
import { feeTextSchema, formatAmount } from '@reach/contracts/money';
import { pageQuerySchema } from '@reach/contracts/pagination';
import { createRequiredTextSchema } from '@reach/contracts/text';
import type { VNode } from 'preact';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { CSV_CONTENT_TYPE } from '../../infrastructure/csv';
import { getPayoutLastDigits } from '../creators/payout-details';
import { listPayableCreators, type PayableCreator } from '../earnings/payable-creators';
import { sendConsolePage } from './components/console-page';
import { ConfirmButton, PostButton } from './components/forms';
import { PagedTable } from './components/tables';
import { redirectAfterAction, type ConsoleApp } from './console-app';
import { exportPayouts, getAccountStatus, markAsPaid } from './payouts';

const PAYOUTS_PATH = '/operator/payouts';
const MAX_REFERENCE_LENGTH = 60;

/** Parses dollars as a fee is parsed, without the limits of a fee. */
const amountTextSchema = feeTextSchema.in;

const payoutSchema = {
  params: idParamsSchema,
  body: z.object({
    id: z.uuid(),
    amount: amountTextSchema,
    reference: createRequiredTextSchema(MAX_REFERENCE_LENGTH, 'Enter the bank reference'),
  }),
};

function renderCreatorLabel(creator: PayableCreator): VNode {
  const status = getAccountStatus(creator);
  return (
    <>
      <strong class="user-text">{creator.displayName}</strong>{' '}
      {status !== 'active' && <span class="badge danger">{status}</span>}
      <p class="caption">@{creator.handle}</p>
    </>
  );
}

function renderMarkAsPaidButton(creator: PayableCreator): VNode {
  return (
    <ConfirmButton
      action={`${PAYOUTS_PATH}/${creator.id}`}
      label="Mark as paid"
      question={`Have you paid ${creator.displayName}?`}
      consequence="Enter what you transferred. This moves no money, and can't be undone."
    >
      <input type="hidden" name="id" value={randomUUID()} />
      <label>
        Amount
        <input
          name="amount"
          inputmode="decimal"
          autocomplete="off"
          value={formatAmount(creator.payableAmount)}
          required
        />
      </label>
      <label>
        Bank reference
        <input
          name="reference"
          autocomplete="off"
          maxlength={MAX_REFERENCE_LENGTH}
          placeholder="The creator sees this"
          required
        />
      </label>
    </ConfirmButton>
  );
}

export function registerPayoutRoutes(app: ConsoleApp, context: ServerContext): void {
  app.get(PAYOUTS_PATH, { schema: { querystring: pageQuerySchema } }, async ({ query, url }, reply) => {
    const page = await listPayableCreators(context.database, query);
    return sendConsolePage(context, reply, {
      title: 'Payouts owed',
      description: 'Export the bank details, make the transfers at your bank, then mark each one as paid.',
      accessory: page.items.length > 0 && <PostButton action={`${PAYOUTS_PATH}/export`} label="Export CSV" />,
      content: (
        <PagedTable
          page={page}
          url={url}
          empty={{ title: 'Everyone is paid', message: 'A creator shows here once a reply or call is charged.' }}
          columns={{
            Creator: renderCreatorLabel,
            Account: ({ payoutRef }) => payoutRef && `Ending in ${getPayoutLastDigits(context.keys, payoutRef)}`,
            Owed: ({ payableAmount }) => <strong class="amount">{formatAmount(payableAmount)}</strong>,
          }}
          renderActions={renderMarkAsPaidButton}
        />
      ),
    });
  });

  app.post(`${PAYOUTS_PATH}/export`, async ({ operatorEmail }, reply) => {
    const csvStream = await exportPayouts(context, operatorEmail);
    const fileName = `payouts-${context.clock.getNow().toISOString().slice(0, 10)}.csv`;
    return reply
      .type(CSV_CONTENT_TYPE)
      .header('content-disposition', `attachment; filename="${fileName}"`)
      .send(csvStream);
  });

  app.post(`${PAYOUTS_PATH}/:id`, { schema: payoutSchema }, async ({ params, body, operatorEmail }, reply) => {
    await markAsPaid(context, { ...body, creatorId: params.id }, operatorEmail);
    return redirectAfterAction(reply, PAYOUTS_PATH, 'record-payout');
  });
}
