import { deleteAccountEndpoint } from '@reach/contracts/users';
import type { Feature } from '../../context';
import { addRoute } from '../../infrastructure/http/add-route';
import { deleteAccount } from './delete-account';
import { registerDeletionPages } from './deletion-pages';
import { eraseAccount, resumeErasures } from './erase-account';

export const accountDeletionFeature: Feature = {
  async registerRoutes(app, context) {
    addRoute(app, deleteAccountEndpoint, ({ session }) => deleteAccount(context, session.subject));
    await app.register((pageScope) => registerDeletionPages(pageScope, context));
  },
  jobs: { 'erase-account': eraseAccount },
  scheduledJobs: { 'resume-erasures': resumeErasures },
};
