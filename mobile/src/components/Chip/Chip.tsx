import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createStyleHook, radii, sizes, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ChipProps {
  /** What is being chosen, such as "Year". */
  name: string;
  value: string;
  onPress(): void;
}

/** Shows the current choice and opens its picker. */
export function Chip({ name, value, onPress }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <Touchable
      accessibilityLabel={`${name}: ${value}`}
      onPress={onPress}
      style={[styles.chip, isCompact && styles.compact]}>
      <Text variant="label" numberOfLines={1} style={styles.value}>
        {value}
      </Text>
      <Icon icon={ChevronDown} color={colors.textPrimary} size={sizes.iconSmall} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.pill,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  compact: { paddingLeft: spacing.md, paddingRight: spacing.sm },
  value: { flexShrink: 1 },
}));
