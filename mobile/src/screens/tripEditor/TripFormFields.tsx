import type { ReactElement, ReactNode, RefObject } from 'react';
import { useController } from 'react-hook-form';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { Field } from '../../components/Field';
import { List } from '../../components/List';
import { SegmentedControl } from '../../components/SegmentedControl';
import { FormTextField } from '../../components/TextField';
import { ToggleRow } from '../../components/ToggleRow';
import type { TravelLog } from '../../domain/travelLog';
import { PURPOSE_OPTIONS } from '../../domain/trip';
import { spacing } from '../../theme';
import { DateFields } from './DateFields';
import { LocationFields } from './LocationFields';
import { NotesField } from './NotesField';
import { TripEffect } from './TripEffect';
import { useScrollToError } from './useScrollToError';
import type { TripForm } from './useTripForm';
import type { WeekdaysOption } from './useWeekdaysOption';

interface TripFormFieldsProps {
  form: TripForm;
  travelLog: TravelLog;
  editedTripId?: string;
  hasInitialEndDate: boolean;
  weekdaysOption: WeekdaysOption;
  scrollViewRef: RefObject<ScrollView | null>;
  banner: ReactNode;
}

export function TripFormFields({
  form,
  travelLog,
  editedTripId,
  hasInitialEndDate,
  weekdaysOption,
  scrollViewRef,
  banner,
}: TripFormFieldsProps): ReactElement {
  const { control } = form;
  const purposeField = useController({ control, name: 'purpose' }).field;
  const { contentRef, registerGroup } = useScrollToError(scrollViewRef, form.formState);

  return (
    <View ref={contentRef} style={styles.content}>
      {banner}
      <View ref={registerGroup('location')} style={styles.group}>
        <LocationFields control={control} trips={travelLog.trips} />
      </View>
      <View ref={registerGroup('dates')} style={styles.group}>
        <DateFields form={form} hasInitialEndDate={hasInitialEndDate} />
      </View>
      {weekdaysOption.isAvailable && (
        <List>
          <ToggleRow
            title="Weekdays only"
            description={
              weekdaysOption.isOn
                ? 'Saves a trip for each week, with any income split by days'
                : 'Skip weekends if you commute'
            }
            isOn={weekdaysOption.isOn}
            onChange={weekdaysOption.setIsOn}
          />
        </List>
      )}
      <TripEffect
        control={control}
        travelLog={travelLog}
        editedTripId={editedTripId}
        isWeekdaysOnly={weekdaysOption.isOn}
      />
      <Field label="Purpose">
        <SegmentedControl
          accessibilityLabel="Purpose"
          options={PURPOSE_OPTIONS}
          value={purposeField.value}
          onChange={purposeField.onChange}
        />
      </Field>
      <View ref={registerGroup('income')}>
        <FormTextField
          control={control}
          name="income"
          label="Income earned (optional)"
          prefix="$"
          suffix="USD"
          inputMode="decimal"
          autoComplete="off"
          enterKeyHint="done"
        />
      </View>
      <View ref={registerGroup('notes')} style={styles.group}>
        <NotesField control={control} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  group: { gap: spacing.sm },
});
