import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type Action, useAction } from '../../hooks/useAction';
import { sizes, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ListRowProps {
  title: string;
  /** A sentence under the title. */
  description?: string;
  /** Monospace details under the title. */
  caption?: string;
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron. Put a control here only in a row that has no `onPress`. */
  trailing?: ReactNode;
  onPress?: Action;
  accessibilityLabel?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  description,
  caption,
  value,
  icon,
  leading,
  trailing,
  onPress,
  accessibilityLabel,
  isDestructive = false,
  isDisabled = false,
}: ListRowProps): ReactElement {
  const { colors, tones } = useTheme();
  const { runAction, isRunning } = useAction(() => onPress?.());
  const destructiveColor = isDestructive ? tones.danger.text : undefined;
  const chevron = onPress && !isDestructive && <Icon icon={ChevronRight} />;
  const content = (
    <>
      {icon ? <Icon icon={icon} color={destructiveColor} /> : leading}
      <View style={styles.body}>
        <View style={styles.labels}>
          <Text variant="rowTitle" color={destructiveColor}>
            {title}
          </Text>
          {description !== undefined && <Text variant="secondary">{description}</Text>}
          {caption !== undefined && <Text variant="caption">{caption}</Text>}
        </View>
        {value !== undefined && <Text color={colors.textSecondary}>{value}</Text>}
      </View>
      {isRunning ? <ActivityIndicator aria-hidden color={colors.primary} /> : (trailing ?? chevron)}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      accessibilityLabel={
        accessibilityLabel ?? [title, description, caption, value].filter(Boolean).join(', ')
      }
      aria-busy={isRunning}
      disabled={isDisabled}
      onPress={() => runAction()}
      style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  labels: { flexShrink: 1, gap: spacing.xxs },
});
