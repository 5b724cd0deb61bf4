import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Field, useInputBoxStyle } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { StateSheet } from '../../components/StateSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { STATE_NAMES, type StateCode } from '../../domain/states';
import type { StatePickerProps } from './StatePicker';

/**
 * Replaces StatePicker while a screen reader is on. react-native-element-dropdown wraps its modal
 * in accessible touchables, so VoiceOver merges the search field and every state into one element.
 */
export function ScreenReaderStatePicker({
  value,
  recentStates,
  error,
  onChange,
}: StatePickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const boxStyle = useInputBoxStyle({ hasError: Boolean(error) });
  const valueText = value ? STATE_NAMES[value] : 'Choose';

  function selectState(state: StateCode): void {
    setIsOpen(false);
    onChange(state);
  }

  return (
    <Field label="State" error={error}>
      <Touchable
        accessibilityLabel={`State: ${valueText}`}
        onPress={() => setIsOpen(true)}
        style={boxStyle}>
        <Text variant="input" style={styles.value}>
          {valueText}
        </Text>
        <Icon icon={ChevronDown} />
      </Touchable>
      {isOpen && (
        <StateSheet
          title="State"
          value={value}
          priorityStates={recentStates}
          onSelect={selectState}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
