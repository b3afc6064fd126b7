import type { CreatorSummary } from '@reach/contracts/creators';
import type { IconName } from '../../infrastructure/web/icons';

export type ModeSettings = Pick<CreatorSummary, 'dmEnabled' | 'callEnabled' | 'dmFee' | 'callFee'>;

export interface Offer {
  type: 'dm' | 'call';
  fee: number;
}

export const OFFER_LABELS: Record<Offer['type'], { title: string; iconName: IconName }> = {
  dm: { title: 'Video reply', iconName: 'message' },
  call: { title: '15-minute call', iconName: 'video' },
};

/** Returns one offer for each mode that is switched on, the DM first. */
export function listOpenOffers({ dmEnabled, callEnabled, dmFee, callFee }: ModeSettings): Offer[] {
  const offers: Offer[] = [];
  if (dmEnabled) offers.push({ type: 'dm', fee: dmFee });
  if (callEnabled) offers.push({ type: 'call', fee: callFee });
  return offers;
}
