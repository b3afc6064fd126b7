import type { Feature } from './context';
import { accountFeature } from './features/account/feature';
import { accountDeletionFeature } from './features/account-deletion/feature';
import { authFeature } from './features/auth/feature';
import { availabilityFeature } from './features/availability/feature';
import { avatarsFeature } from './features/avatars/feature';
import { callsFeature } from './features/calls/feature';
import { checkoutFeature } from './features/checkout/feature';
import { creatorsFeature } from './features/creators/feature';
import { discoveryFeature } from './features/discovery/feature';
import { earningsFeature } from './features/earnings/feature';
import { eventsFeature } from './features/events/feature';
import { legalFeature } from './features/legal/feature';
import { moderationFeature } from './features/moderation/feature';
import { notificationsFeature } from './features/notifications/feature';
import { operatorFeature } from './features/operator/feature';
import { paymentsFeature } from './features/payments/feature';
import { promotionFeature } from './features/promotion/feature';
import { repliesFeature } from './features/replies/feature';
import { requestsFeature } from './features/requests/feature';
import { retentionFeature } from './features/retention/feature';
import { settlementFeature } from './features/settlement/feature';

export const FEATURES: Feature[] = [
  accountFeature,
  accountDeletionFeature,
  authFeature,
  availabilityFeature,
  avatarsFeature,
  callsFeature,
  checkoutFeature,
  creatorsFeature,
  discoveryFeature,
  earningsFeature,
  eventsFeature,
  legalFeature,
  moderationFeature,
  notificationsFeature,
  operatorFeature,
  paymentsFeature,
  promotionFeature,
  repliesFeature,
  requestsFeature,
  retentionFeature,
  settlementFeature,
];
