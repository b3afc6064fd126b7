import type { Feature } from '../../context';
import { deleteExpiredContent } from './delete-expired-content';

export const retentionFeature: Feature = {
  scheduledJobs: { 'delete-expired-content': deleteExpiredContent },
};
