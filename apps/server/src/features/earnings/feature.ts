import type { Feature } from '../../context';

export const earningsFeature: Feature = {};
