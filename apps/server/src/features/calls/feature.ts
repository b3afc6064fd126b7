import type { Feature } from '../../context';

export const callsFeature: Feature = {};
