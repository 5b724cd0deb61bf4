import { type ReactElement, useMemo } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { FormTextField } from '../../components/TextField';
import { STATE_NAMES } from '../../domain/states';
import type { Stay } from '../../domain/trip';
import { listRecentStates } from '../../domain/tripHistory';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { spacing } from '../../theme';
import { ScreenReaderStatePicker } from './ScreenReaderStatePicker';
import { StatePicker } from './StatePicker';
import type { TripForm } from './useTripForm';

const MAX_RECENT_STATE_COUNT = 5;

interface LocationFieldsProps {
  control: TripForm['control'];
  trips: readonly Stay[];
}

export function LocationFields({ control, trips }: LocationFieldsProps): ReactElement {
  const isCompact = useIsCompact();
  const Picker = useIsScreenReaderEnabled() ? ScreenReaderStatePicker : StatePicker;
  const { field, fieldState } = useController({ control, name: 'state' });
  const recentStates = useMemo(
    () => listRecentStates(trips).slice(0, MAX_RECENT_STATE_COUNT),
    [trips],
  );

  const cityField = (
    <FormTextField
      control={control}
      name="city"
      label="City (optional)"
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
  const recentStateButtons = field.value === null && recentStates.length > 0 && (
    <View role="group" aria-label="Recent states" style={styles.recentStates}>
      {recentStates.map(state => (
        <Button
          key={state}
          label={STATE_NAMES[state]}
          accessibilityLabel={`Choose ${STATE_NAMES[state]}`}
          variant="secondary"
          size="small"
          onPress={() => field.onChange(state)}
        />
      ))}
    </View>
  );

  return (
    <>
      <Columns>
        <Picker
          value={field.value}
          recentStates={recentStates}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
        {!isCompact && cityField}
      </Columns>
      {recentStateButtons}
      {isCompact && cityField}
    </>
  );
}

const styles = StyleSheet.create({
  recentStates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
