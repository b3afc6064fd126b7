import brand from '@reach/contracts/brand.json';
import type { ExpoConfig } from 'expo/config';

export default {
  name: brand.APP_NAME,
  slug: `${brand.APP_SCHEME}-preview`,
  version: 'preview',
  scheme: brand.APP_SCHEME,
  platforms: ['web'],
  web: { output: 'single', favicon: '../mobile/assets/icons/splash.png' },
} satisfies ExpoConfig;
