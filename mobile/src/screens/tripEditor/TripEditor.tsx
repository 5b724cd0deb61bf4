import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import type { TripFields } from '../../domain/trip';
import { formatStay } from '../../domain/tripFormat';
import { buildWeekdayTrips } from '../../domain/weekdayTrips';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { LocalTrip } from '../../stores/localTrips';
import { useTheme } from '../../theme';
import { TripFormFields } from './TripFormFields';
import { useTripForm } from './useTripForm';
import { useTripWrites } from './useTripWrites';
import { useWeekdaysOption } from './useWeekdaysOption';

interface TripEditorProps {
  /** The trip as it was when the editor opened. Absent for a new trip. */
  seenTrip?: LocalTrip;
  initialFields?: Partial<TripFields>;
  onClose(): void;
}

export function TripEditor({ seenTrip, initialFields, onClose }: TripEditorProps): ReactElement {
  const { tones } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const { records, isTripMissing, isClosing, saveTrips, deleteTrip } = useTripWrites(seenTrip);
  const defaultFields = { ...seenTrip, ...initialFields };
  const form = useTripForm(defaultFields);
  const { formState } = form;
  const weekdaysOption = useWeekdaysOption(form.control, seenTrip === undefined);
  const submitForm = useFormSubmit(form, fields =>
    saveTrips(weekdaysOption.isOn ? buildWeekdayTrips(fields) : [fields]),
  );
  const canDelete = seenTrip !== undefined && !isTripMissing;

  const banner = isTripMissing ? (
    <Banner
      tone="warning"
      icon={CircleAlert}
      title="This trip no longer exists"
      message="It was deleted on another device. Save to add it again as it is below."
    />
  ) : (
    seenTrip?.sync?.status === 'failed' && (
      <Banner
        tone="danger"
        icon={CircleAlert}
        title="This trip didn't sync"
        message={seenTrip.sync.message}
      />
    )
  );

  return (
    <>
      <Screen
        title={seenTrip ? 'Edit trip' : 'New trip'}
        scrollViewRef={scrollViewRef}
        actions={
          <>
            {canDelete && (
              <IconButton
                icon={Trash}
                accessibilityLabel="Delete"
                color={tones.danger.text}
                onPress={() => setIsDeleteSheetOpen(true)}
              />
            )}
            <IconButton icon={X} accessibilityLabel="Close editor" onPress={onClose} />
          </>
        }
        footer={
          <SubmitButton
            label="Save trip"
            formState={formState}
            isBusy={formState.isSubmitting || isClosing}
            onPress={submitForm}
          />
        }>
        <TripFormFields
          form={form}
          travelLog={records}
          editedTripId={seenTrip?.id}
          hasInitialEndDate={defaultFields.endDate !== undefined}
          weekdaysOption={weekdaysOption}
          scrollViewRef={scrollViewRef}
          banner={banner}
        />
      </Screen>
      <DiscardChangesGuard
        hasChanges={formState.isDirty && !isClosing}
        message={
          seenTrip
            ? 'Your changes to this trip will be lost.'
            : "This trip hasn't been saved and will be lost."
        }
      />
      {canDelete && isDeleteSheetOpen && !isClosing && (
        <ConfirmSheet
          title="Delete this trip?"
          message={`${formatStay(seenTrip)} will be removed from your history and your day counts.`}
          confirmLabel="Delete trip"
          isDestructive
          onConfirm={() => deleteTrip(seenTrip)}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </>
  );
}
