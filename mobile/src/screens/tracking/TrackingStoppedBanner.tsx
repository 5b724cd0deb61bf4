import { type ReactElement, useState } from 'react';
import { findTrackingProblem } from '../../tracking/trackingStatus';
import { TrackingProblemBanner } from './TrackingProblemBanner';
import { useTrackingState } from './useTrackingState';

/** Renders nothing while tracking works or is off. */
export function TrackingStoppedBanner(): ReactElement | null {
  const problem = findTrackingProblem(useTrackingState());
  const [isDismissed, setIsDismissed] = useState(false);
  // Foreground-only access can be the traveler's choice. Settings keeps showing it.
  const isDismissible = problem === 'foregroundOnly';

  if (!problem || (isDismissible && isDismissed)) {
    return null;
  }
  return (
    <TrackingProblemBanner
      problem={problem}
      onDismiss={isDismissible ? () => setIsDismissed(true) : undefined}
    />
  );
}
