import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, type Tone, useTheme } from '../../theme';
import { Button, type ButtonProps } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface EmptyStateProps {
  icon?: LucideIcon;
  illustration?: ReactNode;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** The card for an empty, failed or finished state: a picture, a sentence and a next step. */
export function EmptyState({
  icon,
  illustration,
  tone = 'success',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Card>
      {illustration}
      {icon && (
        <View style={[styles.icon, { backgroundColor: tones[tone].background }]}>
          <Icon icon={icon} color={tones[tone].text} size={sizes.iconLarge} />
        </View>
      )}
      <View style={styles.text}>
        <Text role="heading" variant="figure" align="center">
          {title}
        </Text>
        <Text color={colors.textSecondary} align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  icon: {
    alignSelf: 'center',
    borderRadius: radii.card,
    padding: spacing.screen,
    marginTop: spacing.lg,
  },
  text: { gap: spacing.sm, padding: spacing.sm },
});
