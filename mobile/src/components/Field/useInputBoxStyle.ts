import type { StyleProp, ViewStyle } from 'react-native';
import { createStyleHook, radii, sizes, spacing } from '../../theme';

interface InputBoxState {
  hasError: boolean;
  isFocused?: boolean;
}

/** The outlined box that text, date and state inputs share. */
export function useInputBoxStyle({
  hasError,
  isFocused = false,
}: InputBoxState): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, isFocused && styles.focused, hasError && styles.invalid];
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1.5,
    borderRadius: radii.input,
    paddingHorizontal: spacing.md,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: tones.danger.fill },
}));
