import type { User } from '../api/types';
import { getAllClientsCsvFileName, getReportFileName } from '../domain/exportFileNames';
import type { TravelLog } from '../domain/travelLog';
import { buildTripsCsv, getTripsCsvFileName } from '../domain/tripExport';
import { flushQueue } from '../sync/flushQueue';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';

/** Each function resolves when the system share sheet has closed. */
interface FileExports {
  /** Builds the file on the device. */
  shareTripsCsv(travelLog: TravelLog, year: number): Promise<void>;
  /** Rejects with UnsyncedChangesError when the server lacks one of the traveler's changes. */
  shareOwnReport(year: number): Promise<void>;
  shareClientCsv(clientId: string, year: number): Promise<void>;
  shareClientReport(client: Pick<User, 'id' | 'displayName'>, year: number): Promise<void>;
  shareAllClientsCsv(year: number): Promise<void>;
}

export function useFileExports(): FileExports {
  const { fileSharing } = useRuntime().services;
  const { api, user, traveler } = useSession();

  function shareCsv(fileName: string, content: string): Promise<void> {
    return fileSharing.shareFile({ fileName, content, mimeType: 'text/csv', encoding: 'utf8' });
  }

  async function shareReport(personName: string, year: number, clientId?: string): Promise<void> {
    await fileSharing.shareFile({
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
      await shareReport(user.displayName, year);
    },
    shareClientCsv: async (clientId, year) =>
      shareCsv(getTripsCsvFileName(year), await api.exports.downloadClientCsv(year, clientId)),
    shareClientReport: (client, year) => shareReport(client.displayName, year, client.id),
    shareAllClientsCsv: async year =>
      shareCsv(getAllClientsCsvFileName(year), await api.exports.downloadAllClientsCsv(year)),
  };
}
