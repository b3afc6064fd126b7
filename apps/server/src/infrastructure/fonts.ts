import { createRequire } from 'node:module';

const { resolve: resolveModulePath } = createRequire(import.meta.url);

/** Paths of the TrueType files for the app's typography. */
export const FONT_PATHS = {
  heading: resolveModulePath('@expo-google-fonts/bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf'),
  body: resolveModulePath('@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf'),
  bodyBold: resolveModulePath('@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf'),
};

/** Fonts for the scripts that the app's fonts lack, such as Cyrillic and Greek. */
export const FALLBACK_FONT_PATHS = {
  regular: resolveModulePath('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  bold: resolveModulePath('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
};
