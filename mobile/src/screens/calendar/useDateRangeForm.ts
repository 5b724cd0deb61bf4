import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { DateRange } from '../../domain/dateRange';
import { validateDateRange } from '../../domain/tripValidation';
import { useToday } from '../../hooks/useToday';

export interface DateRangeForm {
  range: DateRange;
  errorMessage: string | undefined;
  hasUnsavedChanges: boolean;
  setRange(range: DateRange): void;
  /** Closes the screen without asking to discard changes. */
  markSaved(): void;
}

export function useDateRangeForm({ startDate, endDate }: DateRange): DateRangeForm {
  const navigation = useNavigation();
  const [range, setRange] = useState({ startDate, endDate });
  const [isSaved, setIsSaved] = useState(false);
  const errors = validateDateRange(range, useToday());

  // DiscardChangesGuard blocks goBack until it has rendered with no unsaved changes.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return {
    range,
    errorMessage: errors.startDate ?? errors.endDate,
    hasUnsavedChanges: !isSaved && (range.startDate !== startDate || range.endDate !== endDate),
    setRange,
    markSaved: () => setIsSaved(true),
  };
}
