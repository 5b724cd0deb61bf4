import type { ReactElement } from 'react';
import { RefreshErrorBanner } from '../../components/RefreshErrorBanner';
import { Screen } from '../../components/Screen';
import { StateDetail } from '../../components/StateDetail';
import { STATE_NAMES } from '../../domain/states';
import { useToday } from '../../hooks/useToday';
import type { StackScreenProps } from '../routes';
import { ClientFallback } from './ClientFallback';
import { useClientQuery } from './clientQueries';

export function ClientStateDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ClientStateDetail'>): ReactElement {
  const { clientId, state, year } = route.params;
  const query = useClientQuery(clientId);
  const today = useToday(query.data?.timeZone);
  if (!query.data) {
    return <ClientFallback title={STATE_NAMES[state]} query={query} />;
  }
  const { displayName, travelLog } = query.data;
  const clientParams = { clientId, displayName, year };

  return (
    <Screen
      title={STATE_NAMES[state]}
      subtitle={`${year} · ${displayName}`}
      onBack={navigation.goBack}
      onRefresh={query.refetch}>
      {query.isRefetchError && <RefreshErrorBanner onRetry={query.refetch} />}
      <StateDetail
        travelLog={travelLog}
        state={state}
        year={year}
        today={today}
        isClientView
        onPressTrips={() => navigation.popTo('Client', { ...clientParams, view: 'trips', state })}
        onPressUnloggedDays={() =>
          navigation.popTo('Client', { ...clientParams, view: 'calendar' })
        }
      />
    </Screen>
  );
}
