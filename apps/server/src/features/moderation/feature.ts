import type { Feature } from '../../context';

export const moderationFeature: Feature = {};
