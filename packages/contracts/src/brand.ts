// The values are JSON so that the Expo configuration, which cannot import TypeScript, reads the same ones.
import brand from './brand.json';

export const APP_NAME: string = brand.APP_NAME;
export const APP_SCHEME: string = brand.APP_SCHEME;
