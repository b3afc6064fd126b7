import { APP_NAME } from '@reach/contracts/brand';
import type { FastifyReply } from 'fastify';
import type { ComponentChildren, VNode } from 'preact';
import type { ServerContext } from '../../../context';
import { HomeLink } from '../../../infrastructure/web/home-link';
import { sendPage } from '../../../infrastructure/web/send-page';
import { AUDIT_ACTION_LABELS } from '../audit-log';
import { CONSOLE_PATH } from '../console-app';
import { getSection, SECTIONS } from '../sections';
import { CsrfTokenContext, PostButton } from './forms';
import { CONSOLE_STYLES } from './styles';

interface ConsolePage {
  title: string;
  description: ComponentChildren;
  /** Shown beside the title. */
  accessory?: ComponentChildren;
  content: ComponentChildren;
}

async function renderSectionLinks({ database, clock }: ServerContext, url: string): Promise<VNode[]> {
  return Promise.all(
    SECTIONS.map(async (section) => {
      const itemCount = (await section.countItems?.(database, clock.getNow())) ?? 0;
      return (
        <a href={section.path} aria-current={section === getSection(url) ? 'page' : undefined}>
          {section.label} {itemCount > 0 && <span class="count">{itemCount}</span>}
        </a>
      );
    }),
  );
}

/** Returns the label of the action that `redirectAfterAction` named in `url`. */
function findCompletedActionLabel(url: string): string | undefined {
  const completedAction = new URLSearchParams(url.split('?')[1]).get('completed');
  return Object.entries(AUDIT_ACTION_LABELS).find(([action]) => action === completedAction)?.[1];
}

export async function sendConsolePage(
  context: ServerContext,
  reply: FastifyReply,
  page: ConsolePage,
): Promise<FastifyReply> {
  const { url, operatorEmail } = reply.request;
  const sectionLinks = await renderSectionLinks(context, url);
  const completedActionLabel = findCompletedActionLabel(url);
  return sendPage(reply, {
    title: `${page.title} · ${APP_NAME} Operator`,
    styles: CONSOLE_STYLES,
    content: (
      <CsrfTokenContext.Provider value={reply.generateCsrf()}>
        <header>
          <div class="masthead">
            <HomeLink href={CONSOLE_PATH} />
            <span class="badge accent">Operator</span>
            <span class="caption">{operatorEmail}</span>
            <PostButton action="/operator/sign-out" label="Sign out" />
          </div>
          <nav class="sections" aria-label="Sections">
            {sectionLinks}
          </nav>
        </header>
        <main>
          {completedActionLabel && (
            <p class="notice success" role="status">
              {completedActionLabel}
            </p>
          )}
          <div class="page-heading row spread">
            <div>
              <h1>{page.title}</h1>
              <p class="muted">{page.description}</p>
            </div>
            {page.accessory}
          </div>
          {page.content}
        </main>
      </CsrfTokenContext.Provider>
    ),
  });
}
