import type { Feature } from '../../context';

export const promotionFeature: Feature = {};
