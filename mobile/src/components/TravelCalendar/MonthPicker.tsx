import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { buildDate, type CalendarDate, getYear } from '../../domain/calendarDate';
import { getMonthRange } from '../../domain/calendarMonth';
import { MONTH_NAMES } from '../../domain/dateFormat';
import { containsDate, type DateRange, getYearRange } from '../../domain/dateRange';
import { sizes, spacing } from '../../theme';
import { BottomSheet } from '../BottomSheet';
import { Icon } from '../Icon';
import { OptionList } from '../OptionList';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Stepper } from './Stepper';

interface MonthPickerProps {
  year: number;
  month: number;
  allowedRange: DateRange;
  /** Receives a date in the selected month. */
  onChange(date: CalendarDate): void;
}

function MonthSheet({
  year,
  month,
  allowedRange,
  onChange,
  onClose,
}: MonthPickerProps & { onClose(): void }): ReactElement {
  const [listedYear, setListedYear] = useState(year);
  const options = MONTH_NAMES.map((label, index) => ({
    label,
    value: buildDate(listedYear, index + 1, 1),
  }));

  function selectMonth(date: CalendarDate): void {
    onClose();
    onChange(date);
  }

  return (
    <BottomSheet title="Go to month" onClose={onClose}>
      <Stepper
        unit="year"
        range={getYearRange(listedYear)}
        allowedRange={allowedRange}
        onStep={date => setListedYear(getYear(date))}>
        <Text variant="heading">{listedYear}</Text>
      </Stepper>
      <OptionList
        options={options.filter(option => containsDate(allowedRange, option.value))}
        value={buildDate(year, month, 1)}
        onSelect={selectMonth}
      />
    </BottomSheet>
  );
}

export function MonthPicker(props: MonthPickerProps): ReactElement {
  const { year, month, allowedRange, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const title = `${MONTH_NAMES[month - 1]} ${year}`;
  return (
    <>
      <Stepper
        unit="month"
        range={getMonthRange(year, month)}
        allowedRange={allowedRange}
        onStep={onChange}>
        <Touchable
          accessibilityLabel={`Month: ${title}`}
          onPress={() => setIsOpen(true)}
          style={styles.button}>
          <Text variant="heading" align="center" style={styles.title}>
            {title}
          </Text>
          <Icon icon={ChevronDown} size={sizes.iconSmall} />
        </Touchable>
      </Stepper>
      {isOpen && <MonthSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
