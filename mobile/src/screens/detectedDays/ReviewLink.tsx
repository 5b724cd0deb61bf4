import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../domain/text';
import { createStyleHook, sizes, spacing, useTheme } from '../../theme';

interface ReviewLinkProps {
  dayCount: number;
  onPress(): void;
}

/** The last row of DetectedDaysBanner. */
export function ReviewLink({ dayCount, onPress }: ReviewLinkProps): ReactElement {
  const color = useTheme().tones.info.text;
  const styles = useStyles();
  const label = `Review all ${formatCount(dayCount, 'detected day')}`;
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.link}>
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      <Icon icon={ChevronRight} color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopColor: colors.surface,
    borderTopWidth: 1,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
}));
