import type { Feature } from '../../context';
import { sendSitePage } from '../../infrastructure/web/site-page';
import { PRIVACY_CONTENT } from './privacy-content';
import { renderSupportContent } from './support-content';
import { TERMS_CONTENT } from './terms-content';

export const legalFeature: Feature = {
  registerRoutes(app, { settings }) {
    const pages = [
      { path: '/terms', title: 'Terms of use', content: TERMS_CONTENT },
      { path: '/privacy', title: 'Privacy', content: PRIVACY_CONTENT },
      { path: '/support', title: 'Support', content: renderSupportContent(settings.SUPPORT_EMAIL) },
    ];
    for (const { path, title, content } of pages) {
      app.get(path, { schema: { hide: true } }, async (_request, reply) => sendSitePage(reply, title, content));
    }
  },
};
