import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useRuntime';
import { Banner } from '../Banner';

/** Says why a sheet's action is disabled while offline. A Screen has `offlineHint` for this. */
export function ReconnectBanner({ message }: { message: string }): ReactElement | null {
  return useIsOnline() ? null : <Banner tone="info" icon={CloudOff} message={message} />;
}
