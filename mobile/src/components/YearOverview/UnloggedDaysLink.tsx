import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../domain/text';
import { sizes, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface UnloggedDaysLinkProps {
  dayCount: number;
  onPress(): void;
}

export function UnloggedDaysLink({ dayCount, onPress }: UnloggedDaysLinkProps): ReactElement {
  const color = useTheme().tones.success.text;
  const label = dayCount > 0 ? `${formatCount(dayCount, 'day')} not logged` : 'No days missing';
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityHint="Opens the calendar"
      onPress={onPress}
      style={styles.link}>
      <Text variant="label" color={color}>
        {label}
      </Text>
      <Icon icon={ChevronRight} color={color} size={sizes.iconSmall} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    // The touch target extends into the gaps around the heading.
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
});
