import MailPlus from 'lucide-react-native/icons/mail-plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { LoadError } from '../../components/LoadError';
import { RefreshErrorBanner } from '../../components/RefreshErrorBanner';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { YearPicker } from '../../components/YearPicker';
import { getYear } from '../../domain/calendarDate';
import { MAX_CLIENT_COUNT } from '../../domain/clientList';
import { listClientYears } from '../../domain/clientYears';
import { useToday } from '../../hooks/useToday';
import type { TabScreenProps } from '../routes';
import { ClientList } from './ClientList';
import { useClientListQuery } from './clientQueries';

export function ClientsScreen({ navigation, route }: TabScreenProps<'Clients'>): ReactElement {
  const currentYear = getYear(useToday());
  const year = route.params?.year ?? currentYear;
  const {
    data: clients,
    isPending,
    isLoadingError,
    isRefetchError,
    refetch,
  } = useClientListQuery(year);
  const [searchText, setSearchText] = useState('');
  const hasClients = clients !== undefined && clients.length > 0;
  const banner = isRefetchError && <RefreshErrorBanner onRetry={refetch} />;

  return (
    <Screen
      title="Clients"
      subtitle={clients ? `${clients.length} of ${MAX_CLIENT_COUNT} linked` : 'Shared with you'}
      offlineHint="Reconnect to open or export clients."
      actions={
        <YearPicker
          years={listClientYears(currentYear)}
          year={year}
          onChange={selectedYear => navigation.setParams({ year: selectedYear })}
        />
      }
      isScrollable={!hasClients}
      onRefresh={refetch}>
      {isPending && <Skeleton accessibilityLabel="Loading your clients" hasSummaryCard />}
      {isLoadingError && <LoadError subject="your clients" onRetry={refetch} />}
      {clients?.length === 0 && (
        <>
          {banner}
          <EmptyState
            icon={Users}
            title="Invite your first client"
            message="Once they accept, you'll see their trips and days in each state, and who is close to a threshold."
            action={{
              label: 'Invite a client',
              icon: MailPlus,
              onPress: () => navigation.navigate('Invite'),
            }}
          />
        </>
      )}
      {hasClients && (
        <ClientList
          clients={clients}
          year={year}
          banner={banner}
          searchText={searchText}
          onSearchTextChange={setSearchText}
          onPressClient={({ id, displayName }) =>
            navigation.navigate('Client', { clientId: id, displayName, year })
          }
          onRefresh={refetch}
        />
      )}
    </Screen>
  );
}
