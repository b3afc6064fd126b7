import type { Feature } from '../../context';

export const operatorFeature: Feature = {};
