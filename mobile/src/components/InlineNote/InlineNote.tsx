import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, type Tone, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface InlineNoteProps {
  tone: Tone;
  icon: LucideIcon;
  message: string;
}

/** Qualifies the figures of the card or row that contains it. */
export function InlineNote({ tone, icon, message }: InlineNoteProps): ReactElement {
  const { text, background } = useTheme().tones[tone];
  return (
    <View style={[styles.note, { backgroundColor: background }]}>
      <Icon icon={icon} color={text} size={sizes.iconSmall} />
      <Text variant="tag" color={text} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.badge,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1 },
});
