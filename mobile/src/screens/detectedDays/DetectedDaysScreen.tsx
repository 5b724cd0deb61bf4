import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { sumDays } from '../../domain/dateRange';
import type { ConfirmationPlan } from '../../domain/stayConfirmation';
import { formatCount } from '../../domain/text';
import type { Stay } from '../../domain/trip';
import { useDetectedStays } from '../../hooks/useDetectedStays';
import type { LocalTrip } from '../../stores/localTrips';
import { spacing } from '../../theme';
import type { StackScreenProps } from '../routes';
import { ConfirmStaysSheet } from './ConfirmStaysSheet';
import { DismissStaysSheet } from './DismissStaysSheet';
import { StayList } from './StayList';
import { useConfirmationPlan } from './useConfirmationPlan';
import { useStaySelection } from './useStaySelection';

const TITLE = 'Detected days';

type OpenSheet =
  { type: 'confirm'; plan: ConfirmationPlan<LocalTrip> } | { type: 'dismiss'; stays: Stay[] };

export function DetectedDaysScreen({ navigation }: StackScreenProps<'DetectedDays'>): ReactElement {
  const stays = useDetectedStays();
  const selection = useStaySelection(stays);
  const plan = useConfirmationPlan(selection.selectedStays);
  const selectedDayCount = sumDays(selection.selectedStays);
  const hasSelection = selectedDayCount > 0;
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const footer = (
    <View style={styles.buttons}>
      <Button
        label="Dismiss"
        accessibilityLabel="Dismiss selected days"
        variant="secondary"
        isDisabled={!hasSelection}
        style={styles.button}
        onPress={() => setOpenSheet({ type: 'dismiss', stays: selection.selectedStays })}
      />
      <Button
        label={hasSelection ? `Confirm ${formatCount(selectedDayCount, 'day')}` : 'Confirm'}
        isDisabled={!hasSelection}
        style={styles.button}
        onPress={() => setOpenSheet({ type: 'confirm', plan })}
      />
    </View>
  );

  return (
    <>
      {stays.length > 0 ? (
        <Screen
          title={TITLE}
          subtitle="Not counted until confirmed"
          onBack={navigation.goBack}
          isScrollable={false}
          footer={footer}>
          <StayList stays={stays} selection={selection} />
        </Screen>
      ) : (
        <Screen title={TITLE} onBack={navigation.goBack}>
          <EmptyState
            icon={MapPinCheck}
            title="Nothing to review"
            message="When location tracking finds a day that isn't in your trips, it shows up here."
            action={{
              label: 'Go to Dashboard',
              onPress: () => navigation.popTo('Tabs', { screen: 'Dashboard' }),
            }}
          />
        </Screen>
      )}
      {openSheet?.type === 'confirm' && (
        <ConfirmStaysSheet plan={openSheet.plan} onClose={closeSheet} />
      )}
      {openSheet?.type === 'dismiss' && (
        <DismissStaysSheet stays={openSheet.stays} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
