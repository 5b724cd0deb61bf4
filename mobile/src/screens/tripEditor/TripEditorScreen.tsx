import RouteOff from 'lucide-react-native/icons/route-off';
import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useRecords } from '../../hooks/useTraveler';
import { findVisibleTrip } from '../../stores/localRecords';
import type { StackScreenProps } from '../routes';
import { TripEditor } from './TripEditor';

export function TripEditorScreen({
  navigation,
  route,
}: StackScreenProps<'TripEditor'>): ReactElement {
  const records = useRecords();
  // A link to a new trip replaces the params of an open editor, so they are read only once.
  const [{ tripId, initialFields }] = useState(route.params ?? {});
  const [seenTrip] = useState(tripId === undefined ? undefined : findVisibleTrip(records, tripId));

  if (tripId !== undefined && !seenTrip) {
    return (
      <Screen title="Edit trip" onBack={navigation.goBack}>
        <EmptyState
          icon={RouteOff}
          tone="neutral"
          title="This trip no longer exists"
          message="It was deleted, on this phone or on another device."
          action={{
            label: 'See your trips',
            onPress: () => navigation.popTo('Tabs', { screen: 'Trips' }),
          }}
        />
      </Screen>
    );
  }
  return (
    <TripEditor seenTrip={seenTrip} initialFields={initialFields} onClose={navigation.goBack} />
  );
}
