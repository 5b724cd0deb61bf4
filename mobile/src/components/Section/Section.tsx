import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, spacing, useTheme } from '../../theme';
import { Text } from '../Text';

export function SectionLabel({ text }: { text: string }): ReactElement {
  const { tones } = useTheme();
  return (
    <Text role="heading" variant="caption" color={tones.success.text} style={styles.label}>
      {text}
    </Text>
  );
}

interface SectionProps {
  label: string;
  children: ReactNode;
}

/** A group of cards under a green monospace label. */
export function Section({ label, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel text={label} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  label: {
    fontFamily: fonts.monoMedium,
    letterSpacing: 0.3,
    textTransform: 'lowercase',
    marginTop: spacing.xs,
    marginHorizontal: spacing.xs,
  },
});
