import { type ReactElement, useState } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { countStayDays } from '../../domain/detectedStays';
import type { ConfirmationPlan } from '../../domain/stayConfirmation';
import { formatCount } from '../../domain/text';
import { PURPOSE_OPTIONS, type TripPurpose } from '../../domain/trip';
import { useShowToast } from '../../hooks/useToast';
import { useTraveler } from '../../hooks/useTraveler';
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
  const [purpose, setPurpose] = useState<TripPurpose>('business');
  const { newStays, extensions } = plan;
  const dayCount = countStayDays([...newStays, ...extensions.flatMap(({ stays }) => stays)]);

  async function savePlan(): Promise<void> {
    await createTrips(newStays, purpose);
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
      {newStays.length > 0 && (
        <Field label={`Purpose of the new ${newStays.length === 1 ? 'trip' : 'trips'}`}>
          <SegmentedControl<TripPurpose>
            accessibilityLabel="Purpose"
            options={PURPOSE_OPTIONS}
            value={purpose}
            onChange={setPurpose}
          />
        </Field>
      )}
    </ConfirmSheet>
  );
}
