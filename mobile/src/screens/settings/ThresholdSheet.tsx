import type { ReactElement } from 'react';
import { DEFAULT_THRESHOLD_DAYS, getThresholdDays, THRESHOLD_LIMITS } from '../../domain/settings';
import { STATE_NAMES, type StateCode } from '../../domain/states';
import { useRecords, useTraveler } from '../../hooks/useTraveler';
import { DayCountSheet } from './DayCountSheet';

interface ThresholdSheetProps {
  state: StateCode;
  onClose(): void;
}

export function ThresholdSheet({ state, onClose }: ThresholdSheetProps): ReactElement {
  const { actions } = useTraveler();
  const { thresholds } = useRecords();
  return (
    <DayCountSheet
      title={`${STATE_NAMES[state]} threshold`}
      label="Days in a year"
      hint={`${STATE_NAMES[state]} shows Reached once you have this many days there in one year.`}
      dayCount={getThresholdDays(thresholds, state)}
      defaultDayCount={DEFAULT_THRESHOLD_DAYS}
      limits={THRESHOLD_LIMITS}
      onSave={days => actions.updateThresholds([{ state, days }])}
      onClose={onClose}
    />
  );
}
