import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ToggleRow } from '../../components/ToggleRow';
import { useToday } from '../../hooks/useToday';
import { useTraveler } from '../../hooks/useTraveler';
import { spacing } from '../../theme';
import { describeTracking, findTrackingProblem } from '../../tracking/trackingStatus';
import { TrackingProblemBanner } from './TrackingProblemBanner';
import { TrackingSetupSheet } from './TrackingSetupSheet';
import { useTrackingState } from './useTrackingState';

/** One row of a List. */
export function TrackingSettingsRow(): ReactElement {
  const { tracker } = useTraveler();
  const tracking = useTrackingState();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const problem = findTrackingProblem(tracking);

  return (
    <>
      <ToggleRow
        icon={LocateFixed}
        title="Location tracking"
        description={describeTracking(tracking, today)}
        isOn={tracking.enabledAtMs !== null}
        onChange={isOn => (isOn ? setIsSheetOpen(true) : tracker.disableTracking())}
      />
      {problem && (
        <View style={styles.problem}>
          <TrackingProblemBanner problem={problem} />
        </View>
      )}
      {isSheetOpen && <TrackingSetupSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
