import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { Text } from '../../components/Text';
import { fonts, radii, spacing, useTheme } from '../../theme';
import type { StackNavigation } from '../routes';
import type { FailedChange } from './failedChanges';

const MIN_BUTTON_WIDTH = 88;
const BUTTON_PROPS = { variant: 'secondary', size: 'small' } as const;

interface FailureNoticeProps {
  change: FailedChange;
  /** Opens the FailureSheet of `change`. */
  onOpenSheet(): void;
}

/** The reason why a change failed, and the ways to resolve it. */
export function FailureNotice({ change, onOpenSheet }: FailureNoticeProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { trip, reason } = change;
  const isConflict = trip?.sync?.status === 'conflict';
  const { text, background } = useTheme().tones[isConflict ? 'warning' : 'danger'];

  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <Text variant="secondary" color={text} style={styles.reason}>
        {isConflict ? 'This trip was also changed on another device.' : reason}
      </Text>
      {isConflict ? (
        <Button {...BUTTON_PROPS} label="Compare versions" onPress={onOpenSheet} />
      ) : (
        <Columns minColumnWidth={MIN_BUTTON_WIDTH}>
          {trip && (
            <Button
              {...BUTTON_PROPS}
              label="Edit"
              onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}
            />
          )}
          <Button {...BUTTON_PROPS} label="Discard" onPress={onOpenSheet} />
        </Columns>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, borderRadius: radii.banner, padding: spacing.md },
  reason: { fontFamily: fonts.medium, marginHorizontal: spacing.xs },
});
