import { createThemedStyles } from './theme';
import { RADII, TEXT_STYLES } from './tokens';

/** The frame and input styles that all text inputs share. */
export const useFieldStyles = createThemedStyles(({ colors }) => ({
  frame: {
    borderWidth: 1,
    borderRadius: RADII.field,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 0.5px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 0.5px ${colors.danger}` },
  // `lineHeight` is omitted because it misaligns a single-line input on iOS. The frame draws the focus ring.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontFamily: TEXT_STYLES.bodyLarge.fontFamily,
    fontSize: TEXT_STYLES.bodyLarge.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
