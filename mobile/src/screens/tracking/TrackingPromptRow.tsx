import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useState } from 'react';
import { ListRow } from '../../components/ListRow';
import { useToday } from '../../hooks/useToday';
import { describeTracking } from '../../tracking/trackingStatus';
import type { TabScreenProps } from '../routes';
import { TrackingSetupSheet } from './TrackingSetupSheet';
import { useTrackingState } from './useTrackingState';

/** One row of a List on the Dashboard. Once tracking is on, it leads to Settings. */
export function TrackingPromptRow(): ReactElement {
  const navigation = useNavigation<TabScreenProps<'Dashboard'>['navigation']>();
  const tracking = useTrackingState();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isEnabled = tracking.enabledAtMs !== null;

  return (
    <>
      <ListRow
        icon={LocateFixed}
        title={isEnabled ? 'Tracking days automatically' : 'Track days automatically'}
        description={describeTracking(tracking, today)}
        onPress={() => (isEnabled ? navigation.navigate('Settings') : setIsSheetOpen(true))}
      />
      {isSheetOpen && <TrackingSetupSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
