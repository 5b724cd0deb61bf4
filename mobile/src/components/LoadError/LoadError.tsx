import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import type { Action } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useRuntime';
import { EmptyState } from '../EmptyState';

interface LoadErrorProps {
  /** What failed to load, such as "your clients". */
  subject: string;
  onRetry: Action;
}

export function LoadError({ subject, onRetry }: LoadErrorProps): ReactElement {
  return useIsOnline() ? (
    <EmptyState
      icon={CloudAlert}
      tone="warning"
      title={`Couldn't load ${subject}`}
      message="Stayline isn't answering. Check your connection and try again."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  ) : (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title="No connection"
      message={`Reconnect to see ${subject}.`}
      action={{ label: 'Retry', variant: 'secondary', onPress: onRetry }}
    />
  );
}
