import { type ReactElement, useMemo } from 'react';
import { StateSheet } from '../../components/StateSheet';
import { STATE_NAMES, type StateCode } from '../../domain/states';
import { listOwnStates } from '../../domain/thresholdTable';
import { useShowToast } from '../../hooks/useToast';
import { useRecords, useTraveler } from '../../hooks/useTraveler';

export function HomeStateSheet({ onClose }: { onClose(): void }): ReactElement {
  const { actions } = useTraveler();
  const records = useRecords();
  const showToast = useShowToast();
  const ownStates = useMemo(() => listOwnStates(records), [records]);

  async function saveHomeState(homeState: StateCode | null): Promise<void> {
    await actions.updateSettings({ homeState });
    onClose();
    showToast({
      message: homeState
        ? `${STATE_NAMES[homeState]} is your home state. Its threshold is now a milestone.`
        : 'You have no home state set',
    });
  }

  return (
    <StateSheet
      title="Home state"
      value={records.homeState}
      priorityStates={ownStates}
      emptyOption={{ label: 'No home state', onSelect: () => saveHomeState(null) }}
      onSelect={saveHomeState}
      onClose={onClose}
    />
  );
}
