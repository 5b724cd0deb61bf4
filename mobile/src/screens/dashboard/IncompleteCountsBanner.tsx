import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useRecords, useTraveler } from '../../hooks/useTraveler';

export function IncompleteCountsBanner(): ReactElement | null {
  const { syncWorker } = useTraveler();
  if (useRecords().hasCompletedFirstSync) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={CloudAlert}
      title="Counts may be too low"
      message="Your earlier trips haven't loaded on this phone yet."
      action={{ label: 'Retry', onPress: syncWorker.syncNow }}
    />
  );
}
