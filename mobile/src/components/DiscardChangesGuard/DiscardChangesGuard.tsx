import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ConfirmSheet } from '../ConfirmSheet';

interface DiscardChangesGuardProps {
  hasChanges: boolean;
  /** Names what will be lost. */
  message: string;
}

/** Asks before a button, a gesture or Android's Back closes a screen that has unsaved input. */
export function DiscardChangesGuard({
  hasChanges,
  message,
}: DiscardChangesGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmSheet
        title="Discard changes?"
        message={message}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
