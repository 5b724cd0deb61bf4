import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useRuntime } from '../../hooks/useRuntime';
import { describeTimeout, type TrackingProblem } from '../../tracking/trackingStatus';
import { BACKGROUND_PERMISSION_LABEL } from './permissionLabel';
import { useTrackingState } from './useTrackingState';

interface TrackingProblemBannerProps {
  problem: TrackingProblem;
  onDismiss?(): void;
}

export function TrackingProblemBanner({
  problem,
  onDismiss,
}: TrackingProblemBannerProps): ReactElement {
  const { location } = useRuntime().services;
  const tracking = useTrackingState();
  const { title, message } = {
    permissionDenied: {
      title: 'Tracking has stopped',
      message: 'Allow location access and turn on precise location.',
    },
    positionTimeout: {
      title: 'Tracking has stopped',
      message: `${describeTimeout(tracking)}. Check that location is on.`,
    },
    foregroundOnly: {
      title: 'Days can be missed',
      message: `Set location access to “${BACKGROUND_PERMISSION_LABEL}.”`,
    },
  }[problem];

  return (
    <Banner
      tone="warning"
      icon={LocateOff}
      title={title}
      message={message}
      action={{
        label: 'Open settings',
        accessibilityLabel: 'Open location settings',
        onPress: location.openSystemSettings,
      }}
      onDismiss={onDismiss}
    />
  );
}
