import type { ComponentPropsWithRef, ReactElement } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import { createStyleHook, spacing, typography, useTheme } from '../../theme';

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>;

/** Themed text entry with no box of its own. Forms use TextField. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
}));
