import type { ReactNode } from 'react';
import { Text } from './text';
import { splitTextByRanges, type TextRange } from './text-segments';
import { useTheme } from './theme';

interface HighlightLayerProps {
  text: string;
  ranges: readonly TextRange[];
}

/**
 * Lays out `text` behind a multiline input, to tint `ranges` and to set the input's height.
 * Glyphs take their background color, so only the input's own glyphs are visible.
 * The trailing line prevents clipping when the input wraps earlier than this layer.
 */
export function HighlightLayer({ text, ranges }: HighlightLayerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text aria-hidden variant="bodyLarge" color="surface" textBreakStrategy="simple">
      {splitTextByRanges(text, ranges).map((segment, index) =>
        segment.isHighlighted ? (
          <Text
            key={index}
            variant="bodyLarge"
            color="highlight"
            style={{ borderRadius: 4, backgroundColor: colors.highlight }}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
      {'\n '}
    </Text>
  );
}
