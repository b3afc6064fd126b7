import type { Feature } from '../../context';

export const retentionFeature: Feature = {};
