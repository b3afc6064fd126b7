import { FontScaleContext } from '@reach/mobile/src/ui/font-scale';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext, type Rect } from 'react-native-safe-area-context';

const TALL_PHONE_MIN_HEIGHT = 780;
const TALL_PHONE_INSETS = { top: 59, right: 0, bottom: 34, left: 0 };
const SHORT_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** `public/index.html` sizes the body as a phone screen. */
function measureFrame(): Rect {
  return { x: 0, y: 0, width: document.body.clientWidth, height: document.body.clientHeight };
}

/** A browser has no text size setting. The screenshots simulate one, and set this attribute before they resize. */
function readFontScale(): number {
  return Number(document.body.dataset.fontScale ?? 1);
}

/** Provides the safe area of a phone whose screen has the size of the page body. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactElement {
  const [frame, setFrame] = useState(measureFrame);
  const insets = frame.height >= TALL_PHONE_MIN_HEIGHT ? TALL_PHONE_INSETS : SHORT_PHONE_INSETS;

  return (
    <View style={StyleSheet.absoluteFill} onLayout={() => setFrame(measureFrame())}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>
          <FontScaleContext value={readFontScale()}>{children}</FontScaleContext>
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}
