import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { User } from '../api/types';
import { getAllClientsCsvFileName, getReportFileName } from '../domain/exportFileNames';
import type { TravelLog } from '../domain/travelLog';
import { buildTripsCsv, getTripsCsvFileName } from '../domain/tripExport';
import type { SharedFile } from '../platform/services';
import { flushQueue } from '../sync/flushQueue';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';

/** 'canceled' when the calling component was unmounted or unfocused once the file was ready. */
export type ExportResult = 'completed' | 'canceled';

/** A completed export resolves when the system share sheet has closed. */
interface FileExports {
  /** Builds the file on the device. */
  shareTripsCsv(travelLog: TravelLog, year: number): Promise<ExportResult>;
  /** Rejects with UnsyncedChangesError when the server lacks one of the traveler's changes. */
  shareOwnReport(year: number): Promise<ExportResult>;
  shareClientCsv(clientId: string, year: number): Promise<ExportResult>;
  shareClientReport(client: Pick<User, 'id' | 'displayName'>, year: number): Promise<ExportResult>;
  shareAllClientsCsv(year: number): Promise<ExportResult>;
}

export function useFileExports(): FileExports {
  const { fileSharing } = useRuntime().services;
  const { api, user, traveler } = useSession();
  const isFocusedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      return () => {
        isFocusedRef.current = false;
      };
    }, []),
  );

  async function shareFile(file: SharedFile): Promise<ExportResult> {
    // All clients' CSVs have one file name, so one shared over another client could be misfiled.
    if (!isFocusedRef.current) {
      return 'canceled';
    }
    await fileSharing.shareFile(file);
    return 'completed';
  }

  function shareCsv(fileName: string, content: string): Promise<ExportResult> {
    return shareFile({ fileName, content, mimeType: 'text/csv', encoding: 'utf8' });
  }

  async function shareReport(
    personName: string,
    year: number,
    clientId?: string,
  ): Promise<ExportResult> {
    return shareFile({
      fileName: getReportFileName(personName, year),
      content: await api.exports.downloadReport(year, clientId),
      mimeType: 'application/pdf',
      encoding: 'base64',
    });
  }

  return {
    shareTripsCsv: (travelLog, year) =>
      shareCsv(getTripsCsvFileName(year), buildTripsCsv(travelLog, year)),
    async shareOwnReport(year) {
      if (traveler) {
        await flushQueue(traveler.syncWorker, traveler.recordStore);
      }
      return shareReport(user.displayName, year);
    },
    shareClientCsv: async (clientId, year) =>
      shareCsv(getTripsCsvFileName(year), await api.exports.downloadClientCsv(year, clientId)),
    shareClientReport: (client, year) => shareReport(client.displayName, year, client.id),
    shareAllClientsCsv: async year =>
      shareCsv(getAllClientsCsvFileName(year), await api.exports.downloadAllClientsCsv(year)),
  };
}
