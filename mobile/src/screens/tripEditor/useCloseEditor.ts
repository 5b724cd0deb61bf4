import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { StackNavigation, TabParams } from '../routes';

type TripsParams = NonNullable<TabParams['Trips']>;

interface EditorExit {
  isClosing: boolean;
  closeEditor(tripsParams: TripsParams): void;
}

/** Returns to Trips after the render in which `isClosing` turns the discard guard off. */
export function useCloseEditor(): EditorExit {
  const navigation = useNavigation<StackNavigation>();
  const [tripsParams, setTripsParams] = useState<TripsParams | null>(null);

  useEffect(() => {
    if (!tripsParams) {
      return;
    }
    const { routes, index } = navigation.getState();
    // Links can open a second editor above one that still holds unsaved input.
    const previousEditorIndex = routes
      .map(route => route.name)
      .lastIndexOf('TripEditor', index - 1);
    if (previousEditorIndex !== -1) {
      navigation.pop(index - previousEditorIndex);
      return;
    }
    // Merging keeps the calendar open for a user who came from it.
    const merge = getFocusedRouteNameFromRoute(routes[0]) === 'Trips';
    navigation.popTo('Tabs', { screen: 'Trips', params: tripsParams, merge });
  }, [navigation, tripsParams]);

  return { isClosing: tripsParams !== null, closeEditor: setTripsParams };
}
