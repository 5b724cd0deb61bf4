import { useQueryClient } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { useAction } from '../../hooks/useAction';
import { useFileExports } from '../../hooks/useFileExports';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsOnline } from '../../hooks/useRuntime';
import { type Client, evictIfNotFound } from './clientCache';

// Two stacked buttons would leave little room for the content at large text sizes.
const MIN_BUTTON_WIDTH = 80;

interface ClientExportButtonsProps {
  client: Client;
  year: number;
}

export function ClientExportButtons({ client, year }: ClientExportButtonsProps): ReactElement {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isCompact = useIsCompact();
  const { shareClientCsv, shareClientReport } = useFileExports();
  const reportExport = useAction(() =>
    evictIfNotFound(queryClient, client.id, shareClientReport(client, year)),
  );
  const csvExport = useAction(() =>
    evictIfNotFound(queryClient, client.id, shareClientCsv(client.id, year)),
  );

  return (
    <Columns minColumnWidth={MIN_BUTTON_WIDTH}>
      <Button
        label="Report"
        icon={isCompact ? undefined : FileText}
        variant="secondary"
        isDisabled={!isOnline || csvExport.isRunning}
        onPress={reportExport.runAction}
        style={styles.button}
      />
      <Button
        label="Export CSV"
        icon={isCompact ? undefined : Share}
        isDisabled={!isOnline || reportExport.isRunning}
        onPress={csvExport.runAction}
        style={styles.button}
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
