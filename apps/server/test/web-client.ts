import { createOperatorSession } from '../src/features/operator/operator-sessions';
import type { TestContext } from './test-context';

const OPERATOR_EMAIL = 'operator@example.com';

/** Returns the text of a page's body, with one space between elements. */
function extractText(html: string) {
  return html
    .replace(/^.*<body>/s, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}

/** Opens server-rendered pages as a browser does: it keeps cookies, follows redirects and sends the CSRF token. */
export class WebClient {
  readonly cookies: Record<string, string> = {};
  private readonly context: Pick<TestContext, 'app'>;
  private html = '';

  constructor(context: Pick<TestContext, 'app'>) {
    this.context = context;
  }

  /** Returns the value of the first field called `name` on the last page. */
  getFieldValue(name: string) {
    return this.html.match(new RegExp(`name="${name}"[^>]* value="([^"]*)"`))?.[1] ?? '';
  }

  openPage(path: string) {
    return this.sendRequest(path);
  }

  submitForm(path: string, fields: Record<string, string> = {}) {
    return this.sendRequest(path, new URLSearchParams({ _csrf: this.getFieldValue('_csrf'), ...fields }));
  }

  private async sendRequest(
    path: string,
    form?: URLSearchParams,
  ): Promise<{ status: number; path: string; source: string; text: string }> {
    const response = await this.context.app.inject({
      url: path,
      cookies: this.cookies,
      ...(form && {
        method: 'POST',
        payload: String(form),
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
      }),
    });
    for (const { name, value } of response.cookies) this.cookies[name] = value;
    if (response.headers.location) return this.sendRequest(String(response.headers.location));
    this.html = response.body;
    return { status: response.statusCode, path, source: response.body, text: extractText(response.body) };
  }
}

/** Completes the email and code forms at `path`, and returns the page that follows. */
export async function verifyEmail(context: TestContext, client: WebClient, path: string, email: string) {
  await client.openPage(path);
  await client.submitForm(path, { email });
  const normalizedEmail = client.getFieldValue('email');
  return client.submitForm(`${path}/code`, {
    email: normalizedEmail,
    code: context.mailer.getLatestCode(normalizedEmail),
  });
}

/** Returns a client on the report queue. It skips the code, of which an address gets only five an hour. */
export async function openConsole(context: TestContext) {
  const client = new WebClient(context);
  client.cookies.operator_session = await createOperatorSession(context, OPERATOR_EMAIL);
  await client.openPage('/operator');
  return client;
}

export async function openConsolePage(context: TestContext, path: string) {
  return (await openConsole(context)).openPage(path);
}

export async function submitConsoleForm(context: TestContext, path: string, fields: Record<string, string> = {}) {
  return (await openConsole(context)).submitForm(path, fields);
}
