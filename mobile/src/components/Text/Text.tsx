import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type TextVariant, typography, useTheme } from '../../theme';

const SECONDARY_VARIANTS: readonly TextVariant[] = ['secondary', 'caption', 'micro'];
// Large type grows less than body text, as it does in the system's own apps.
const LARGE_VARIANTS: readonly TextVariant[] = ['display', 'headline', 'title', 'figure'];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** A theme color. The default is textSecondary for the small variants, otherwise textPrimary. */
  color?: string;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant)
    ? colors.textSecondary
    : colors.textPrimary;
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.4 : 2}
      style={[typography[variant], { color: color ?? defaultColor, textAlign: align }, style]}
      {...textProps}
    />
  );
}
