import { type ReactElement, useState } from 'react';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { formatDateRange } from '../../domain/dateFormat';
import type { StackScreenProps } from '../routes';
import { DateRangeScreen } from './DateRangeScreen';
import { FillOptions } from './FillOptions';
import { RecentStateSheet } from './RecentStateSheet';
import { useCalendarActions } from './useCalendarActions';
import { useDateRangeForm } from './useDateRangeForm';

export function PartialFillScreen({ route }: StackScreenProps<'PartialFill'>): ReactElement {
  const { gap } = route.params;
  const form = useDateRangeForm(gap);
  const { fillRanges } = useCalendarActions(form.markSaved);
  const [isChoosingState, setIsChoosingState] = useState(false);

  return (
    <DateRangeScreen title="Fill in days" form={form} allowedRange={gap}>
      <Text variant="secondary">{`Choose days within ${formatDateRange(gap)}. You can fill in the rest afterward.`}</Text>
      <SectionHeading title="Where were you?" />
      <FillOptions
        gap={{ ...gap, ...form.range }}
        onChooseState={() => setIsChoosingState(true)}
        onFilled={form.markSaved}
      />
      {isChoosingState && (
        <RecentStateSheet
          title={`Fill in ${formatDateRange(form.range)}`}
          onSelect={state => {
            setIsChoosingState(false);
            return fillRanges([form.range], state);
          }}
          onClose={() => setIsChoosingState(false)}
        />
      )}
    </DateRangeScreen>
  );
}
