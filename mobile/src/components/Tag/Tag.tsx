import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, type Tone, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface TagProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Tag({ label, tone, icon }: TagProps): ReactElement {
  const { text, background } = useTheme().tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: background }]}>
      {icon && <Icon icon={icon} color={text} size={sizes.iconSmall} />}
      <Text variant="tag" color={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
