import type { FastifyReply } from 'fastify';
import type { ComponentChildren } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { BASE_STYLES } from './base-styles';
import { APP_ICON_URL } from './icons';

// No page runs a script or loads anything from another origin.
const CONTENT_SECURITY_POLICY =
  "default-src 'self'; img-src 'self' data:; script-src 'none'; style-src 'unsafe-inline'; base-uri 'none'";

interface Page {
  title: string;
  content: ComponentChildren;
  /** Extra elements for the document's head. */
  head?: ComponentChildren;
  /** A constant style sheet, which is not escaped. */
  styles?: string;
  /** Lets other origins show the page in a frame. */
  isEmbeddable?: boolean;
}

/** Sends an HTML document. Preact escapes text and attribute values, but does not refuse `javascript:` URLs. */
export function sendPage(
  reply: FastifyReply,
  { title, content, head, styles = '', isEmbeddable = false }: Page,
): FastifyReply {
  const html = renderToString(
    <html lang="en-AU">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="referrer" content="same-origin" />
        <title>{title}</title>
        <link rel="icon" href={APP_ICON_URL} />
        {head}
        <style dangerouslySetInnerHTML={{ __html: BASE_STYLES + styles }} />
      </head>
      <body>{content}</body>
    </html>,
  );
  if (!isEmbeddable) reply.header('x-frame-options', 'DENY');
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', CONTENT_SECURITY_POLICY)
    .send(`<!doctype html>${html}`);
}
