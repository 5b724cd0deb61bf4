import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useRuntime } from '../../hooks/useRuntime';
import { LaunchLayout } from './LaunchLayout';

export function StorageErrorScreen(): ReactElement {
  const { auth } = useRuntime();
  return (
    <LaunchLayout>
      <EmptyState
        icon={HardDrive}
        tone="warning"
        title="Can't open your records"
        message="Stayline couldn't use this phone's storage. Nothing was overwritten. Free up some space if the phone is full, then try again."
        action={{ label: 'Retry', onPress: auth.restoreSession }}
      />
    </LaunchLayout>
  );
}
