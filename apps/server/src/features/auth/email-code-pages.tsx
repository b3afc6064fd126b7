import { createSessionEndpoint, sendSignInCodeEndpoint } from '@reach/contracts/auth';
import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from '@reach/contracts/errors';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ComponentChildren, VNode } from 'preact';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { consumeSignInCode, sendSignInCode } from './sign-in-codes';

/** One step's form, which the flow's page wraps in a `<form method="post">`. */
export interface EmailCodeForm {
  action: string;
  fields: VNode;
}

interface EmailCodeFlow {
  path: string;
  /** Submits the code. */
  submitButton: ComponentChildren;
  sendFormPage: (reply: FastifyReply, form: EmailCodeForm) => FastifyReply;
  handleVerifiedEmail: (reply: FastifyReply, email: string) => Promise<FastifyReply>;
}

interface FieldsProps {
  email?: string;
  error?: string;
}

/** Accepts any text, so that an invalid form can be shown again with what was typed. */
const typedValuesSchema = z.object({ email: z.string().default(''), code: z.string().default('') });
type FormRoute = { Body: z.output<typeof typedValuesSchema> };

function FormError({ error }: FieldsProps): VNode | null {
  return error ? (
    <p class="form-error" role="alert">
      {error}
    </p>
  ) : null;
}

function EmailFields({ email, error }: FieldsProps): VNode {
  return (
    <>
      <label>
        Email
        <input name="email" type="email" autocomplete="email" value={email} required />
      </label>
      <FormError error={error} />
      <button>Email me a code</button>
    </>
  );
}

function CodeFields({ email, error, flow }: FieldsProps & { flow: EmailCodeFlow }): VNode {
  return (
    <>
      <input name="email" type="hidden" value={email} />
      <label>
        6-digit code
        <input name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus />
      </label>
      <FormError error={error} />
      <p class="caption">We sent it to {email}. It works for 10 minutes.</p>
      {flow.submitButton}
      <button class="secondary" formaction={flow.path} formnovalidate>
        Send a new code
      </button>
    </>
  );
}

/** Sets the status of `reply` and returns the message to show in the form. Rethrows an unexpected error. */
function applyFormError(reply: FastifyReply, error: unknown): string | undefined {
  if (error instanceof z.ZodError) {
    reply.code(HTTP_STATUS_BY_ERROR_CODE.validation_failed);
    return error.issues[0]?.message;
  }
  if (!(error instanceof ApiError)) throw error;
  reply.code(HTTP_STATUS_BY_ERROR_CODE[error.code]);
  return error.message;
}

/**
 * Adds the two web pages that verify an email address. Every address is sent a code, so the pages reveal nothing
 * about an address to anyone who cannot read its mail. `app` must parse form bodies.
 */
export function addEmailCodePages(app: FastifyInstance, context: ServerContext, flow: EmailCodeFlow): void {
  const codePath = `${flow.path}/code`;
  const formOptions = { schema: { hide: true, body: typedValuesSchema } };
  const sendEmailForm = (reply: FastifyReply, props: FieldsProps): FastifyReply =>
    flow.sendFormPage(reply, { action: flow.path, fields: <EmailFields {...props} /> });
  const sendCodeForm = (reply: FastifyReply, props: FieldsProps): FastifyReply =>
    flow.sendFormPage(reply, { action: codePath, fields: <CodeFields {...props} flow={flow} /> });

  app.get(flow.path, { schema: { hide: true } }, async (_request, reply) => sendEmailForm(reply, {}));
  app.get(codePath, { schema: { hide: true } }, async (_request, reply) => reply.redirect(flow.path));

  app.post<FormRoute>(flow.path, formOptions, async ({ body, ip }, reply) => {
    try {
      const { email } = sendSignInCodeEndpoint.body.parse(body);
      await sendSignInCode(context, email, ip);
      return sendCodeForm(reply, { email });
    } catch (error) {
      return sendEmailForm(reply, { email: body.email, error: applyFormError(reply, error) });
    }
  });

  app.post<FormRoute>(codePath, formOptions, async ({ body }, reply) => {
    let verifiedEmail: string;
    try {
      const { email, code } = createSessionEndpoint.body.parse(body);
      await consumeSignInCode(context, email, code);
      verifiedEmail = email;
    } catch (error) {
      return sendCodeForm(reply, { email: body.email, error: applyFormError(reply, error) });
    }
    return flow.handleVerifiedEmail(reply, verifiedEmail);
  });
}
