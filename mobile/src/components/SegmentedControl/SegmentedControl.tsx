import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii, shadows, sizes, spacing, useTheme } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text
                variant="label"
                color={isSelected ? tones.success.text : colors.textSecondary}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { flexDirection: 'row', backgroundColor: colors.border, borderRadius: radii.pill },
  segment: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  pill: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  selectedPill: { backgroundColor: colors.surface, boxShadow: shadows.card },
}));
