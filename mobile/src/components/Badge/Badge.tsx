import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, type Tone, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface BadgeProps {
  /** An icon, or two letters such as a state code. */
  content: string | LucideIcon;
  tone: Tone;
  shape?: 'square' | 'circle';
}

/** Decorative: the row beside it carries the same information as text. */
export function Badge({ content, tone, shape = 'square' }: BadgeProps): ReactElement {
  const { text, background } = useTheme().tones[tone];
  return (
    <View aria-hidden style={[styles.badge, styles[shape], { backgroundColor: background }]}>
      {typeof content === 'string' ? (
        <Text variant="heading" color={text} allowFontScaling={false}>
          {content}
        </Text>
      ) : (
        <Icon icon={content} color={text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: sizes.badge,
    height: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { borderRadius: radii.badge },
  circle: { borderRadius: radii.pill },
});
