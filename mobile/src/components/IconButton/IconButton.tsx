import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type Action, useAction } from '../../hooks/useAction';
import { createStyleHook, radii, sizes, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: Action;
  variant?: 'filled' | 'plain';
  color?: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'filled',
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { runAction } = useAction(onPress);
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => runAction()}
      style={[styles.button, variant === 'filled' && styles.filled]}>
      <Icon icon={icon} color={color ?? colors.textPrimary} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.surface },
}));
