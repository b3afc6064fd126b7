import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS } from '@reach/contracts/durations';
import { formatAmount } from '@reach/contracts/money';
import { and, gt, min } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { VNode } from 'preact';
import { z } from 'zod';
import { getOnlyRow } from '../src/infrastructure/database/database';
import { isScheduledCall, requests } from '../src/infrastructure/database/schema/requests';
import { sendPage } from '../src/infrastructure/web/send-page';
import type { DevContext } from './dev-context';
import { DEMO_EMAILS } from './dev-settings';
import { runDueJobs } from './run-jobs';

const MAX_ROW_COUNT = 20;

async function advanceClock({ clock }: DevContext, durationMs: number): Promise<void> {
  await clock.setNow(addDuration(clock.getNow(), durationMs));
}

async function moveClockToNextCall({ clock, database }: DevContext): Promise<void> {
  const { callStart } = getOnlyRow(
    await database
      .select({ callStart: min(requests.callStart) })
      .from(requests)
      .where(and(isScheduledCall, gt(requests.callStart, addDuration(clock.getNow(), MINUTE_MS)))),
  );
  if (callStart) await clock.setNow(addDuration(callStart, -MINUTE_MS));
}

const ACTIONS_BY_LABEL: Record<string, (context: DevContext) => Promise<void>> = {
  '+15 minutes': (context) => advanceClock(context, 15 * MINUTE_MS),
  '+1 hour': (context) => advanceClock(context, HOUR_MS),
  '+1 day': (context) => advanceClock(context, DAY_MS),
  '+7 days': (context) => advanceClock(context, 7 * DAY_MS),
  'Go to the next call': moveClockToNextCall,
  'Back to real time': (context) => context.clock.setNow(new Date()),
  'Run scheduled jobs': (context) => runDueJobs(context),
};

function TableSection({ title, columns, rows }: { title: string; columns: string[]; rows: string[][] }): VNode {
  return (
    <section class="card">
      <h2>{title}</h2>
      {rows.length === 0 ? (
        <p class="muted">None yet.</p>
      ) : (
        <table>
          <thead>
            <tr>
              {columns.map((column) => (
                <th>{column}</th>
              ))}
            </tr>
          </thead>
          <tbody>
            {rows.map((cells) => (
              <tr>
                {cells.map((cell) => (
                  <td>{cell}</td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      )}
    </section>
  );
}

async function renderDevPage(context: DevContext): Promise<VNode> {
  const mailMessages = await context.outbox.mailMessages.listValues({}, MAX_ROW_COUNT);
  const pushMessages = await context.outbox.pushMessages.listValues({}, MAX_ROW_COUNT);
  const holds = (await context.paymentGateway.listHolds()).slice(0, MAX_ROW_COUNT);
  return (
    <main>
      <h1>Development tools</h1>
      <p class="muted">
        Demo accounts: {DEMO_EMAILS.seeker}, {DEMO_EMAILS.creator}, and {DEMO_EMAILS.operator} for the{' '}
        <a href="/operator">Operator console</a>. Sign-in codes appear under Mail.
      </p>
      <form method="post" class="card">
        <h2>Clock: {context.clock.getNow().toUTCString()}</h2>
        <div class="row">
          {Object.keys(ACTIONS_BY_LABEL).map((label) => (
            <button name="label" value={label} class="secondary compact">
              {label}
            </button>
          ))}
        </div>
      </form>
      <TableSection
        title="Mail"
        columns={['To', 'Subject', 'Text']}
        rows={mailMessages.map(({ to, subject, text }) => [to, subject, text])}
      />
      <TableSection
        title="Push messages"
        columns={['Title', 'Body']}
        rows={pushMessages.map(({ title, body }) => [title, body])}
      />
      <TableSection
        title="Gateway holds"
        columns={['Reference', 'Amount', 'Status']}
        rows={holds.map((hold) => [hold.reference, formatAmount(hold.amount), hold.status])}
      />
    </main>
  );
}

export function registerDevPage(app: FastifyInstance, context: DevContext): void {
  app.get('/', async (_request, reply) =>
    sendPage(reply, {
      title: 'Development tools',
      content: await renderDevPage(context),
      styles: 'main { max-width: 1040px; }',
    }),
  );
  app.post<{ Body: { label: string } }>(
    '/',
    { schema: { body: z.object({ label: z.enum(Object.keys(ACTIONS_BY_LABEL)) }) } },
    async (request, reply) => {
      await ACTIONS_BY_LABEL[request.body.label]?.(context);
      return reply.redirect('/dev', 303);
    },
  );
}
