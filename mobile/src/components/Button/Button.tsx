import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type Action, useAction } from '../../hooks/useAction';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createStyleHook, radii, sizes, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending the button is busy. A rejection is shown as a toast. */
  onPress: Action;
  variant?: 'primary' | 'secondary' | 'tonal' | 'danger' | 'link' | 'dangerLink';
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  accessibilityLabel = label,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { runAction, isRunning } = useAction(onPress);
  const showsSpinner = isBusy || isRunning;
  const color = {
    primary: colors.onPrimary,
    secondary: colors.textPrimary,
    tonal: tones.success.text,
    danger: tones.danger.onSolid,
    link: tones.success.text,
    dangerLink: tones.danger.text,
  }[variant];

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={showsSpinner}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => runAction()}
      style={[styles.button, styles[size], styles[variant], isCompact && styles.compact, style]}>
      <View
        style={[
          styles.content,
          size === 'small' && styles.smallContent,
          showsSpinner && styles.hidden,
        ]}>
        {icon && (
          <Icon icon={icon} color={color} size={size === 'small' ? sizes.iconSmall : sizes.icon} />
        )}
        <Text
          variant={size === 'small' ? 'label' : 'rowTitle'}
          color={color}
          align="center"
          style={styles.label}>
          {label}
        </Text>
      </View>
      {showsSpinner && (
        <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  button: { borderRadius: radii.pill, justifyContent: 'center', paddingVertical: spacing.sm },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  compact: { paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
  tonal: { backgroundColor: tones.success.background },
  danger: { backgroundColor: tones.danger.solid },
  link: { minHeight: sizes.touchTarget },
  dangerLink: { minHeight: sizes.touchTarget },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  smallContent: { gap: spacing.xs },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
}));
