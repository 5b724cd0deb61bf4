import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import type { ClientSummary } from '../../api/types';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { SectionHeading } from '../../components/SectionHeading';
import { findClientsWithDuplicateName, searchClients } from '../../domain/clientList';
import { formatCount } from '../../domain/text';
import type { Action } from '../../hooks/useAction';
import { useFileExports } from '../../hooks/useFileExports';
import { useIsOnline } from '../../hooks/useRuntime';
import { ClientRow } from './ClientRow';
import { ClientTotals } from './ClientTotals';

interface ClientListProps {
  clients: readonly ClientSummary[];
  year: number;
  banner: ReactNode;
  searchText: string;
  onSearchTextChange(searchText: string): void;
  onPressClient(client: ClientSummary): void;
  onRefresh: Action;
}

export function ClientList({
  clients,
  year,
  banner,
  searchText,
  onSearchTextChange,
  onPressClient,
  onRefresh,
}: ClientListProps): ReactElement {
  const isOnline = useIsOnline();
  const { shareAllClientsCsv } = useFileExports();
  const matches = useMemo(() => searchClients(clients, searchText), [clients, searchText]);
  const clientsWithDuplicateName = useMemo(() => findClientsWithDuplicateName(clients), [clients]);
  const isSearching = searchText.trim() !== '';

  const header = (
    <>
      {banner}
      {/* Hidden during a search, so that the matches fit above the keyboard. */}
      {!isSearching && <ClientTotals clients={clients} />}
      <SearchField label="Search clients" value={searchText} onChange={onSearchTextChange} />
      <SectionHeading
        title={isSearching ? formatCount(matches.length, 'match', 'matches') : 'Most urgent first'}
        trailing={
          // Hidden during a search, because the file is not limited to the matches.
          !isSearching && (
            <Button
              label="Export all"
              accessibilityLabel={`Export all clients' days for ${year}`}
              icon={Share}
              variant="secondary"
              size="small"
              isDisabled={!isOnline}
              onPress={() => shareAllClientsCsv(year)}
            />
          )
        }
      />
      {matches.length === 0 && (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="No clients match"
          message="Try part of their name or email address."
          action={{
            label: 'Show all clients',
            variant: 'tonal',
            onPress: () => onSearchTextChange(''),
          }}
        />
      )}
    </>
  );

  return (
    <CardList
      header={header}
      items={matches}
      renderRow={client => (
        <ClientRow
          client={client}
          showsEmail={clientsWithDuplicateName.has(client)}
          onPress={() => onPressClient(client)}
        />
      )}
      onRefresh={onRefresh}
    />
  );
}
