import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook, radii, shadows, spacing } from '../../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    boxShadow: shadows.card,
    padding: spacing.lg,
    gap: spacing.md,
  },
}));
