import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { ReconnectBanner } from '../../components/ReconnectBanner';
import { Text } from '../../components/Text';
import { getYear } from '../../domain/calendarDate';
import { listClientYears } from '../../domain/clientYears';
import { useFileExports } from '../../hooks/useFileExports';
import { useIsOnline } from '../../hooks/useRuntime';
import { useToday } from '../../hooks/useToday';
import { useTheme } from '../../theme';

/** Stays open after an export, because a professional who is leaving needs several years. */
export function ExportClientsSheet({ onClose }: { onClose(): void }): ReactElement {
  const { colors } = useTheme();
  const { shareAllClientsCsv } = useFileExports();
  const isOnline = useIsOnline();
  const currentYear = getYear(useToday());

  return (
    <BottomSheet title="Export all clients" onClose={onClose}>
      <Text color={colors.textSecondary}>
        One spreadsheet a year, with each client's days per state. To export a client's trips, open
        that client.
      </Text>
      <ReconnectBanner message="Reconnect to export your clients." />
      <List>
        {listClientYears(currentYear).map(year => (
          <ListRow
            key={year}
            title={`Export ${year}`}
            trailing={<Icon icon={Download} />}
            isDisabled={!isOnline}
            onPress={() => shareAllClientsCsv(year)}
          />
        ))}
      </List>
    </BottomSheet>
  );
}
