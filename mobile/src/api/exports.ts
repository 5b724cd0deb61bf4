import type { AxiosResponseHeaders } from 'axios';
import { Buffer } from 'buffer';
import type { SendRequest } from './request';

const DOWNLOAD_TIMEOUT_MS = 90_000;

export interface ExportsApi {
  downloadClientCsv(year: number, clientId: string): Promise<string>;
  downloadAllClientsCsv(year: number): Promise<string>;
  /** Resolves to the PDF as base64. Without `clientId` it is the caller's own report. */
  downloadReport(year: number, clientId?: string): Promise<string>;
}

function decodeFileOrError(data: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  const bytes = Buffer.from(data);
  return headers['content-type'] === 'application/json' ? JSON.parse(bytes.toString()) : bytes;
}

export function createExportsApi(sendRequest: SendRequest): ExportsApi {
  // A text response would lose the CSV's byte order mark, which Excel needs to show accents.
  async function downloadFile(
    url: string,
    encoding: 'utf8' | 'base64',
    clientId?: string,
  ): Promise<string> {
    const bytes = await sendRequest<Buffer>({
      url,
      params: { clientId },
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
      transformResponse: decodeFileOrError,
    });
    return bytes.toString(encoding);
  }

  return {
    downloadClientCsv: (year, clientId) => downloadFile(`/export/${year}.csv`, 'utf8', clientId),
    downloadAllClientsCsv: year => downloadFile(`/export/clients/${year}.csv`, 'utf8'),
    downloadReport: (year, clientId) => downloadFile(`/export/${year}.pdf`, 'base64', clientId),
  };
}
