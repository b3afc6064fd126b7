import type { Feature } from '../../context';

export const repliesFeature: Feature = {};
