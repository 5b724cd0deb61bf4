import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Action, useAction } from '../../hooks/useAction';
import { sizes, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { List } from '../List';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  caption?: string;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value?: Value;
  onSelect: Action<[value: Value]>;
}

export function OptionList<Value>({
  options,
  value,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  const selectedColor = useTheme().tones.success.text;
  const { runAction } = useAction(onSelect);
  return (
    <View role="radiogroup">
      <List>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={option.label}
              onPress={() => runAction(option.value)}
              style={styles.option}>
              <Text
                variant="rowTitle"
                color={isSelected ? selectedColor : undefined}
                style={styles.label}>
                {option.label}
              </Text>
              {isSelected && <Icon icon={Check} color={selectedColor} />}
              {option.caption !== undefined && <Text variant="caption">{option.caption}</Text>}
            </Touchable>
          );
        })}
      </List>
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
