import formBody from '@fastify/formbody';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import type { ServerContext } from '../../context';
import { sendErrorPage, sendSitePage } from '../../infrastructure/web/site-page';
import { addEmailCodePages, type EmailCodeForm } from '../auth/email-code-pages';
import { findSubject } from '../auth/identities';
import { deleteAccount } from './delete-account';

const DELETION_PATH = '/delete-account';

function sendDeletionFormPage(reply: FastifyReply, form: EmailCodeForm): FastifyReply {
  return sendSitePage(
    reply,
    'Delete your account',
    <>
      <p class="muted">This is permanent. Here's what happens.</p>
      <div class="card">
        <ul>
          <li>Your profile, messages, video replies and cards are erased.</li>
          <li>Open requests are refunded, except a call you booked that starts in under 24 hours.</li>
          <li>
            If you're a creator, replies that haven't been watched are refunded, and we still pay what you're owed.
          </li>
          <li>Invoices and payment records are kept. They contain none of your messages.</li>
        </ul>
      </div>
      <form class="stack" method="post" action={form.action}>
        {form.fields}
      </form>
    </>,
  );
}

/** Adds account deletion for people who no longer have the app. No cookie is involved, so no CSRF token is needed. */
export async function registerDeletionPages(app: FastifyInstance, context: ServerContext): Promise<void> {
  await app.register(formBody);
  app.setErrorHandler<FastifyError>((error, _request, reply) => sendErrorPage(reply, error, DELETION_PATH));
  addEmailCodePages(app, context, {
    path: DELETION_PATH,
    submitButton: <button class="danger">Delete my account forever</button>,
    sendFormPage: sendDeletionFormPage,
    async handleVerifiedEmail(reply, email) {
      const subject = await findSubject(context.database, email);
      if (!subject) return sendSitePage(reply, 'No account to delete', <p>There is no account for {email}.</p>);
      await deleteAccount(context, subject);
      return sendSitePage(
        reply,
        'Your account has been deleted',
        <p>
          You're signed out everywhere, and we're erasing your data now. Your bank may take a few days to show a refund.
        </p>,
      );
    },
  });
}
