import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useIsOnline } from '../../hooks/useRuntime';

interface ReconnectBannerProps {
  /** The action that needs the server, such as "change your role". */
  purpose: string;
}

/** Says why an action is disabled while the phone is offline. */
export function ReconnectBanner({ purpose }: ReconnectBannerProps): ReactElement | null {
  return useIsOnline() ? null : (
    <Banner tone="info" icon={CloudOff} message={`Reconnect to ${purpose}.`} />
  );
}
