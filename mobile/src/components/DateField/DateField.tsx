import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, type Ref, useImperativeHandle, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { CalendarDate } from '../../domain/calendarDate';
import { formatDate } from '../../domain/dateFormat';
import type { DateRange } from '../../domain/dateRange';
import { useRuntime } from '../../hooks/useRuntime';
import { spacing, useTheme } from '../../theme';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Field, useInputBoxStyle } from '../Field';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export const MIN_DATE_FIELD_WIDTH = 152;

export interface DateFieldHandle {
  openPicker(): void;
}

interface DateFieldProps {
  ref?: Ref<DateFieldHandle>;
  label: string;
  value: CalendarDate;
  allowedRange: DateRange;
  /** The caller shows the message, which can then span a pair of fields. */
  hasError?: boolean;
  onChange(date: CalendarDate): void;
}

/** Its picker is a bottom sheet, so the field cannot be inside one. */
export function DateField({
  ref,
  label,
  value,
  allowedRange,
  hasError = false,
  onChange,
}: DateFieldProps): ReactElement {
  const { DatePicker } = useRuntime().services;
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const boxStyle = useInputBoxStyle({ hasError, isFocused: isOpen });
  const closePicker = (): void => setIsOpen(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDate(date: CalendarDate): void {
    closePicker();
    onChange(date);
  }

  useImperativeHandle(ref, () => ({ openPicker }));

  return (
    <Field label={label}>
      <Touchable
        accessibilityLabel={`${label}: ${formatDate(value)}`}
        onPress={openPicker}
        style={boxStyle}>
        <Icon icon={Calendar} />
        <Text variant="input" style={styles.value}>
          {formatDate(value)}
        </Text>
      </Touchable>
      {isOpen && (
        <DatePicker
          value={value}
          minimumDate={allowedRange.startDate}
          maximumDate={allowedRange.endDate}
          accentColor={colors.primary}
          onSelect={selectDate}
          onDismiss={closePicker}
          renderSheet={(calendar, highlightedDate) => (
            <BottomSheet
              title={label}
              onClose={closePicker}
              footer={<Button label="Done" onPress={() => selectDate(highlightedDate)} />}>
              {calendar}
            </BottomSheet>
          )}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1, paddingVertical: spacing.sm },
});
