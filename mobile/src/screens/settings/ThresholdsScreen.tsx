import { type ReactElement, useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { NoStateMatch } from '../../components/StateSheet';
import { DEFAULT_THRESHOLD_DAYS } from '../../domain/settings';
import { STATE_CODES, type StateCode } from '../../domain/states';
import { matchesStateQuery } from '../../domain/stateSearch';
import { listCustomizedStates, listOwnStates } from '../../domain/thresholdTable';
import { useRecords } from '../../hooks/useTraveler';
import type { StackScreenProps } from '../routes';
import { ResetThresholdsSheet } from './ResetThresholdsSheet';
import { ThresholdList } from './ThresholdList';
import { ThresholdSheet } from './ThresholdSheet';

type OpenSheet = { type: 'edit'; state: StateCode } | { type: 'resetAll' };

export function ThresholdsScreen({ navigation }: StackScreenProps<'Thresholds'>): ReactElement {
  const records = useRecords();
  const [query, setQuery] = useState('');
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const ownStates = useMemo(() => listOwnStates(records), [records]);
  const matchingStates = STATE_CODES.filter(state => matchesStateQuery(state, query));
  const editThreshold = (state: StateCode): void => setOpenSheet({ type: 'edit', state });
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen
      title="Thresholds"
      subtitle={`Default ${DEFAULT_THRESHOLD_DAYS} days`}
      onBack={navigation.goBack}
      actions={
        listCustomizedStates(records.thresholds).length > 0 && (
          <Button
            label="Reset all"
            variant="secondary"
            size="small"
            onPress={() => setOpenSheet({ type: 'resetAll' })}
          />
        )
      }>
      <SearchField label="Search states" value={query} onChange={setQuery} />
      <ThresholdList
        label="Your states"
        states={matchingStates.filter(state => ownStates.includes(state))}
        onSelect={editThreshold}
      />
      <ThresholdList
        label={ownStates.length > 0 ? 'Other states' : 'All states'}
        states={matchingStates.filter(state => !ownStates.includes(state))}
        onSelect={editThreshold}
      />
      {matchingStates.length === 0 && <NoStateMatch />}
      {openSheet?.type === 'edit' && (
        <ThresholdSheet state={openSheet.state} onClose={closeSheet} />
      )}
      {openSheet?.type === 'resetAll' && <ResetThresholdsSheet onClose={closeSheet} />}
    </Screen>
  );
}
