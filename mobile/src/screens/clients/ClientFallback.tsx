import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { LoadError } from '../../components/LoadError';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { StackNavigation } from '../routes';
import type { Client } from './clientCache';

interface ClientFallbackProps {
  title: string;
  query: UseQueryResult<Client | null>;
}

/** The screen for a query without a client: loading, failed, or with its link removed. */
export function ClientFallback({ title, query }: ClientFallbackProps): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  return (
    <Screen
      title={title}
      subtitle={query.data === null ? 'Not linked' : 'Read-only'}
      onBack={navigation.goBack}>
      {query.isPending && <Skeleton accessibilityLabel="Loading this client" hasSummaryCard />}
      {query.isLoadingError && <LoadError subject="this client" onRetry={query.refetch} />}
      {query.data === null && (
        <EmptyState
          icon={Unlink}
          tone="neutral"
          title="Link removed"
          message="This client's trips are no longer shared with you. To see them again, send a new invite."
          action={{ label: 'Back to Clients', onPress: navigation.popToTop }}
        />
      )}
    </Screen>
  );
}
