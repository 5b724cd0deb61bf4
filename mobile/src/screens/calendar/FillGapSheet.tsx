import { type ReactElement, useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { formatDateRange } from '../../domain/dateFormat';
import { countDays } from '../../domain/dateRange';
import type { Gap } from '../../domain/gaps';
import { FillOptions } from './FillOptions';
import { RecentStateSheet } from './RecentStateSheet';
import { useCalendarActions } from './useCalendarActions';

interface FillGapSheetProps {
  gap: Gap;
  onChooseDates(): void;
  onClose(): void;
}

export function FillGapSheet({ gap, onChooseDates, onClose }: FillGapSheetProps): ReactElement {
  const { fillRanges } = useCalendarActions(onClose);
  const [isChoosingState, setIsChoosingState] = useState(false);
  const title = `Fill in ${formatDateRange(gap)}`;
  const dayCount = countDays(gap);

  if (isChoosingState) {
    return (
      <RecentStateSheet
        title={title}
        onSelect={state => fillRanges([gap], state)}
        onClose={() => setIsChoosingState(false)}
      />
    );
  }
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        dayCount > 1 && (
          <Button label="Fill in only some days" variant="secondary" onPress={onChooseDates} />
        )
      }>
      <Text variant="secondary">{`Where were you ${dayCount > 1 ? `for these ${dayCount} days` : 'on this day'}?`}</Text>
      <FillOptions gap={gap} onChooseState={() => setIsChoosingState(true)} onFilled={onClose} />
    </BottomSheet>
  );
}
