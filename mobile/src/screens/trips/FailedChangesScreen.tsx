import { FlashList } from '@shopify/flash-list';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen, useScrollProps } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useRuntime';
import { useShowToast } from '../../hooks/useToast';
import { useTraveler } from '../../hooks/useTraveler';
import type { Operation } from '../../stores/operations';
import { spacing } from '../../theme';
import type { StackScreenProps } from '../routes';
import { FailureNotice } from './FailureNotice';
import { FailureSheet } from './FailureSheet';
import { useFailedChanges } from './useFailedChanges';

export function FailedChangesScreen({
  navigation,
}: StackScreenProps<'FailedChanges'>): ReactElement {
  const { recordStore, retryFailedOperations } = useTraveler();
  const changes = useFailedChanges();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const scrollProps = useScrollProps();
  const [sheetOperation, setSheetOperation] = useState<Operation | null>(null);
  const { runAction: retryChanges, isRunning: isRetrying } = useAction(async () => {
    await retryFailedOperations();
    if (recordStore.getState().operations.some(operation => operation.failure)) {
      showToast({
        message: "That still didn't sync. Edit or discard what is listed.",
        isError: true,
      });
    }
  });

  const footer = (changes.length > 0 || isRetrying) && (
    <>
      {!isOnline && (
        <Text variant="secondary" align="center">
          Reconnect to retry.
        </Text>
      )}
      <Button
        label={changes.length > 1 ? 'Retry all' : 'Retry'}
        isBusy={isRetrying}
        isDisabled={!isOnline}
        onPress={retryChanges}
      />
    </>
  );

  return (
    <Screen title="Failed changes" onBack={navigation.goBack} isScrollable={false} footer={footer}>
      <FlashList
        data={changes}
        keyExtractor={change => String(change.operation.sequence)}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: change }) => (
          <Card role="group" aria-label={change.title} style={styles.card}>
            <View style={styles.labels}>
              <Text variant="rowTitle">{change.title}</Text>
              {change.subject !== undefined && <Text variant="secondary">{change.subject}</Text>}
            </View>
            <FailureNotice
              change={change}
              onOpenSheet={() => setSheetOperation(change.operation)}
            />
          </Card>
        )}
        ListEmptyComponent={
          isRetrying ? (
            <Skeleton accessibilityLabel="Sending your changes" rowCount={2} />
          ) : (
            <EmptyState
              icon={CloudCheck}
              title="No failed changes"
              message="Nothing needs your attention."
              action={{ label: 'Done', onPress: navigation.goBack }}
            />
          )
        }
        {...scrollProps}
      />
      {sheetOperation && (
        <FailureSheet operation={sheetOperation} onClose={() => setSheetOperation(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  labels: { gap: spacing.xxs },
});
