import type { Feature } from '../../context';

export const accountDeletionFeature: Feature = {};
