import { type ReactElement, useState } from 'react';
import { BottomSheet } from '../BottomSheet';
import { Chip } from '../Chip';
import { OptionList } from '../OptionList';

interface YearPickerProps<Year extends number | null> {
  /** null stands for "All years". */
  years: readonly Year[];
  year: Year;
  onChange(year: Year): void;
}

function formatYear(year: number | null): string {
  return year === null ? 'All years' : String(year);
}

export function YearPicker<Year extends number | null>({
  years,
  year,
  onChange,
}: YearPickerProps<Year>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectYear(selectedYear: Year): void {
    setIsOpen(false);
    onChange(selectedYear);
  }

  return (
    <>
      <Chip name="Year" value={formatYear(year)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title="Tax year" onClose={() => setIsOpen(false)}>
          <OptionList
            options={years.map(value => ({ value, label: formatYear(value) }))}
            value={year}
            onSelect={selectYear}
          />
        </BottomSheet>
      )}
    </>
  );
}
