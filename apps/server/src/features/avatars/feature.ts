import type { Feature } from '../../context';

export const avatarsFeature: Feature = {};
