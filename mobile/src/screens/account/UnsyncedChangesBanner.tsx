import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { formatCount } from '../../domain/text';
import { useSyncState } from '../../hooks/useSyncState';
import { useTraveler } from '../../hooks/useTraveler';
import type { StackNavigation } from '../routes';

interface UnsyncedChangesBannerProps {
  /** Called before another screen opens, so that the enclosing sheet can close. */
  onNavigate(): void;
}

/** Offers the step that gets a traveler's unsynced changes to the server. */
export function UnsyncedChangesBanner({ onNavigate }: UnsyncedChangesBannerProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { syncWorker } = useTraveler();
  const { isOnline, unsyncedChangeCount, rejectedChangeCount } = useSyncState();
  const title = `${formatCount(unsyncedChangeCount, 'change')} not synced`;
  const bannerProps = { tone: 'warning', icon: CloudAlert, title } as const;

  function openFailedChanges(): void {
    onNavigate();
    navigation.navigate('FailedChanges');
  }

  if (rejectedChangeCount > 0) {
    return (
      <Banner
        {...bannerProps}
        message="Fix or discard what didn't sync first."
        action={{ label: 'Review', onPress: openFailedChanges }}
      />
    );
  }
  return (
    <Banner
      {...bannerProps}
      message={
        isOnline
          ? 'Sync first, so that nothing is lost.'
          : 'Reconnect first, so that nothing is lost.'
      }
      action={{ label: 'Sync now', isDisabled: !isOnline, onPress: syncWorker.syncNow }}
    />
  );
}
