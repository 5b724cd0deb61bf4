import { type ReactElement, useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { sumDays } from '../../domain/dateRange';
import { STATE_NAMES, type StateCode } from '../../domain/states';
import { type ConfirmationPlan, getDefaultPurpose } from '../../domain/stayConfirmation';
import { formatCount } from '../../domain/text';
import { PURPOSE_OPTIONS, type TripPurpose } from '../../domain/trip';
import { listRecentStates } from '../../domain/tripHistory';
import { useShowToast } from '../../hooks/useToast';
import { useRecords, useTraveler } from '../../hooks/useTraveler';
import type { LocalTrip } from '../../stores/localTrips';
import { useStayActions } from './useStayActions';

interface ConfirmStaysSheetProps {
  plan: ConfirmationPlan<LocalTrip>;
  onClose(): void;
}

function describePlan({ newStays, extensions }: ConfirmationPlan<LocalTrip>): string {
  const effects = [
    newStays.length > 0 && `adds ${formatCount(newStays.length, 'new trip')}`,
    extensions.length > 0 && `extends ${formatCount(extensions.length, 'trip')}`,
  ];
  return `This ${effects.filter(Boolean).join(' and ')}. You can edit any trip later.`;
}

export function ConfirmStaysSheet({ plan, onClose }: ConfirmStaysSheetProps): ReactElement {
  const { alertNotifier } = useTraveler();
  const { createTrips, extendTrip } = useStayActions();
  const showToast = useShowToast();
  const { homeState } = useRecords();
  const [purposesByState, setPurposesByState] = useState<Partial<Record<StateCode, TripPurpose>>>(
    {},
  );
  const { newStays, extensions } = plan;
  const dayCount = sumDays([...newStays, ...extensions.flatMap(({ stays }) => stays)]);

  function getPurpose(state: StateCode): TripPurpose {
    return purposesByState[state] ?? getDefaultPurpose(state, homeState);
  }

  async function savePlan(): Promise<void> {
    await createTrips(newStays, getPurpose);
    for (const extension of extensions) {
      await extendTrip(extension);
    }
  }

  async function confirmStays(): Promise<void> {
    // The sheet closes on failure too: repeating a partly saved `plan` would duplicate its trips.
    await alertNotifier.batchAlerts(savePlan).finally(onClose);
    showToast({ message: `${formatCount(dayCount, 'day')} added to your trips` });
  }

  return (
    <ConfirmSheet
      title={`Confirm ${formatCount(dayCount, 'day')}`}
      message={describePlan(plan)}
      confirmLabel="Add to my trips"
      onConfirm={confirmStays}
      onClose={onClose}>
      {listRecentStates(newStays).map(state => (
        <Field key={state} label={`purpose in ${STATE_NAMES[state]}`} preservesLabelCase>
          <SegmentedControl
            accessibilityLabel={`Purpose in ${STATE_NAMES[state]}`}
            options={PURPOSE_OPTIONS}
            value={getPurpose(state)}
            onChange={purpose => setPurposesByState({ ...purposesByState, [state]: purpose })}
          />
        </Field>
      ))}
    </ConfirmSheet>
  );
}
