import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { sizes, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function FieldError({ message }: { message: string }): ReactElement {
  const { tones } = useTheme();
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.error}>
      <Icon icon={CircleAlert} color={tones.danger.text} size={sizes.iconSmall} />
      <Text variant="secondary" color={tones.danger.text} style={styles.errorMessage}>
        {message}
      </Text>
    </View>
  );
}

export interface FieldProps {
  label: string;
  /** Shows `label` as written instead of in lowercase, for one that contains a proper noun. */
  preservesLabelCase?: boolean;
  /** Replaces the hint while it is set. */
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** The label above a form control, and its hint or error below. */
export function Field({
  label,
  preservesLabelCase,
  error,
  hint,
  children,
}: FieldProps): ReactElement {
  const hintText = hint !== undefined && (
    <Text variant="secondary" style={styles.hint}>
      {hint}
    </Text>
  );
  return (
    <View style={styles.field}>
      <Text
        aria-hidden
        variant="caption"
        style={[styles.label, !preservesLabelCase && styles.lowercase]}>
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : hintText}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + spacing.xxs },
  label: { marginHorizontal: spacing.xs },
  lowercase: { textTransform: 'lowercase' },
  hint: { marginHorizontal: spacing.xs },
  error: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.xs,
  },
  errorMessage: { flex: 1 },
});
