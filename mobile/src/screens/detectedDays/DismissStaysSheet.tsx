import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { sumDays } from '../../domain/dateRange';
import { formatCount } from '../../domain/text';
import type { Stay } from '../../domain/trip';
import { useShowToast } from '../../hooks/useToast';
import { useToday } from '../../hooks/useToday';
import { useTraveler } from '../../hooks/useTraveler';
import { describeStay } from './stayText';

interface DismissStaysSheetProps {
  /** The stays as they were when the sheet opened, so that a day detected since then is kept. */
  stays: readonly Stay[];
  onClose(): void;
}

export function DismissStaysSheet({ stays, onClose }: DismissStaysSheetProps): ReactElement {
  const { actions } = useTraveler();
  const showToast = useShowToast();
  const today = useToday();
  const dayCount = sumDays(stays);
  const subject =
    stays.length === 1 ? describeStay(stays[0], today) : formatCount(stays.length, 'stay');

  async function dismissStays(): Promise<void> {
    await actions.confirmLocationDays(stays);
    onClose();
    showToast({ message: `${formatCount(dayCount, 'day')} dismissed` });
  }

  return (
    <ConfirmSheet
      title={`Dismiss ${formatCount(dayCount, 'detected day')}?`}
      message={`${subject} won't be counted or offered again. This can't be undone, but you can still add a trip yourself.`}
      confirmLabel={`Dismiss ${formatCount(dayCount, 'day')}`}
      isDestructive
      onConfirm={dismissStays}
      onClose={onClose}
    />
  );
}
