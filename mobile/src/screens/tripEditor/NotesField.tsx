import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { countCharacters, formatInteger } from '../../domain/text';
import { MAX_NOTES_LENGTH } from '../../domain/tripValidation';
import { spacing, useTheme } from '../../theme';
import type { TripForm } from './useTripForm';

export function NotesField({ control }: Pick<TripForm, 'control'>): ReactElement {
  const { tones } = useTheme();
  const characterCount = countCharacters(useWatch({ control, name: 'notes' }).trim());
  return (
    <>
      <FormTextField control={control} name="notes" label="Notes (optional)" multiline />
      <Text
        variant="caption"
        align="right"
        color={characterCount > MAX_NOTES_LENGTH ? tones.danger.text : undefined}
        style={styles.counter}>
        {formatInteger(characterCount)} / {MAX_NOTES_LENGTH}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  counter: { marginHorizontal: spacing.xs },
});
