import type { LucideIcon } from 'lucide-react-native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plane from 'lucide-react-native/icons/plane';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Role } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Columns } from '../../components/Columns';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ROLE_LABELS } from '../../domain/roles';
import { createStyleHook, radii, shadows, spacing, useTheme } from '../../theme';

const ROLE_OPTIONS: { role: Role; description: string; icon: LucideIcon }[] = [
  { role: 'traveler', description: 'Track my own days', icon: Plane },
  { role: 'professional', description: 'Follow my clients', icon: BriefcaseBusiness },
];

interface RoleChoiceProps {
  value: Role;
  onChange(role: Role): void;
}

export function RoleChoice({ value, onChange }: RoleChoiceProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="I am a" style={styles.group}>
      <Text variant="caption" style={styles.label}>
        I am a
      </Text>
      <Columns>
        {ROLE_OPTIONS.map(({ role, description, icon }) => {
          const isSelected = role === value;
          return (
            <Touchable
              key={role}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={ROLE_LABELS[role]}
              accessibilityHint={description}
              onPress={() => onChange(role)}
              style={[styles.card, isSelected && styles.selectedCard]}>
              <View style={styles.icons}>
                <Badge content={icon} tone={isSelected ? 'success' : 'neutral'} />
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  color={isSelected ? colors.primary : undefined}
                />
              </View>
              <Text variant="rowTitle">{ROLE_LABELS[role]}</Text>
              <Text variant="secondary">{description}</Text>
            </Touchable>
          );
        })}
      </Columns>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  group: { gap: spacing.sm },
  label: { marginHorizontal: spacing.xs },
  card: {
    flexGrow: 1,
    gap: spacing.xxs,
    backgroundColor: colors.surface,
    borderColor: colors.surface,
    borderWidth: 2,
    borderRadius: radii.card,
    boxShadow: shadows.card,
    padding: spacing.md + spacing.xxs,
  },
  selectedCard: { borderColor: colors.primary },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.sm },
}));
