import { MASK_TEXT } from '@reach/contact-masking';
import { Fragment, type ReactNode } from 'react';
import { Text } from './text';
import { createThemedStyles } from './theme';
import type { TextVariant } from './tokens';

interface MessageTextProps {
  text: string;
  variant?: TextVariant;
  numberOfLines?: number;
}

/** A message body in which each masked contact detail is drawn as a tag. */
export function MessageText({ text, ...textProps }: MessageTextProps): ReactNode {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {text.split(MASK_TEXT).map((segment, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text variant="captionStrong" color="textSecondary" style={styles.mask}>
              {MASK_TEXT}
            </Text>
          )}
          {segment}
        </Fragment>
      ))}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // An undefined `lineHeight` inherits the paragraph's, which keeps the line spacing even.
  mask: {
    lineHeight: undefined,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 6,
    backgroundColor: colors.surfaceRaised,
  },
}));
