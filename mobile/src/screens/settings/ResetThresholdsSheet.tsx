import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { DEFAULT_THRESHOLD_DAYS, getThresholdDays } from '../../domain/settings';
import { STATE_NAMES } from '../../domain/states';
import { formatCount } from '../../domain/text';
import { listCustomizedStates } from '../../domain/thresholdTable';
import { useShowToast } from '../../hooks/useToast';
import { useRecords, useTraveler } from '../../hooks/useTraveler';

export function ResetThresholdsSheet({ onClose }: { onClose(): void }): ReactElement {
  const { actions } = useTraveler();
  const { thresholds } = useRecords();
  const showToast = useShowToast();
  const states = listCustomizedStates(thresholds);

  async function resetThresholds(): Promise<void> {
    await actions.updateThresholds(states.map(state => ({ state, days: DEFAULT_THRESHOLD_DAYS })));
    onClose();
    showToast({ message: `All thresholds set to ${DEFAULT_THRESHOLD_DAYS} days` });
  }

  return (
    <ConfirmSheet
      title="Reset all thresholds?"
      message={`${formatCount(states.length, 'threshold')} that you changed will go back to ${DEFAULT_THRESHOLD_DAYS} days.`}
      confirmLabel="Reset all"
      isDestructive
      onConfirm={resetThresholds}
      onClose={onClose}>
      <List>
        {states.map(state => (
          <ListRow
            key={state}
            title={STATE_NAMES[state]}
            value={formatCount(getThresholdDays(thresholds, state), 'day')}
          />
        ))}
      </List>
    </ConfirmSheet>
  );
}
