import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { useShowToast } from '../../hooks/useToast';
import { useTraveler } from '../../hooks/useTraveler';
import type { Operation } from '../../stores/operations';
import { ConflictSheet } from './ConflictSheet';
import { useFailedChanges } from './useFailedChanges';

interface FailureSheetProps {
  operation: Operation;
  onClose(): void;
}

/** Resolves a failed operation: a choice of version for a conflict, otherwise a discard. */
export function FailureSheet({ operation, onClose }: FailureSheetProps): ReactElement | null {
  const { actions } = useTraveler();
  const showToast = useShowToast();
  const change = useFailedChanges().find(item => item.operation.sequence === operation.sequence);
  if (!change) {
    return null;
  }
  const { title, subject, trip } = change;
  if (trip?.sync?.status === 'conflict') {
    return <ConflictSheet localTrip={trip} serverTrip={trip.sync.serverTrip} onClose={onClose} />;
  }

  async function discardChange(): Promise<void> {
    await (trip ? actions.discardTripChanges(trip.id) : actions.discardFailedOperation(operation));
    onClose();
    showToast({ message: 'Change discarded' });
  }

  return (
    <ConfirmSheet
      title="Discard this change?"
      message="It is only on this phone and will be lost. Your account stays as it was before."
      confirmLabel="Discard change"
      isDestructive
      onConfirm={discardChange}
      onClose={onClose}>
      <List>
        <ListRow title={title} description={subject} />
      </List>
    </ConfirmSheet>
  );
}
