import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import type { Action } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useRuntime';
import { Banner } from '../Banner';

/** Marks data whose refresh failed. It renders nothing offline, where Screen has its own banner. */
export function RefreshErrorBanner({ onRetry }: { onRetry: Action }): ReactElement | null {
  return useIsOnline() ? (
    <Banner
      tone="warning"
      icon={CloudAlert}
      message="Couldn't refresh, so this may be out of date."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  ) : null;
}
