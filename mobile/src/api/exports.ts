import { Buffer } from 'buffer';
import type { SendRequest } from './request';

// The server allows 120 seconds to render a report, and the transfer follows that.
const DOWNLOAD_TIMEOUT_MS = 180_000;

interface FileFormat {
  mimeType: string;
  encoding: 'utf8' | 'base64';
}

const CSV_FORMAT: FileFormat = { mimeType: 'text/csv', encoding: 'utf8' };
const PDF_FORMAT: FileFormat = { mimeType: 'application/pdf', encoding: 'base64' };

export interface ExportsApi {
  downloadClientCsv(year: number, clientId: string): Promise<string>;
  downloadAllClientsCsv(year: number): Promise<string>;
  /** Resolves to the PDF as base64. Without `clientId` it is the caller's own report. */
  downloadReport(year: number, clientId?: string): Promise<string>;
}

/** Returns the file's bytes, an error body, or null for any other content. */
function decodeBody(bytes: Buffer, contentType: string, mimeType: string): unknown {
  if (contentType.startsWith('application/json')) {
    return JSON.parse(bytes.toString());
  }
  return contentType.startsWith(mimeType) ? bytes : null;
}

export function createExportsApi(sendRequest: SendRequest): ExportsApi {
  // A text response would lose the CSV's byte order mark, which Excel needs to show accents.
  async function downloadFile(
    url: string,
    { mimeType, encoding }: FileFormat,
    clientId?: string,
  ): Promise<string> {
    const bytes = await sendRequest<Buffer>({
      url,
      params: { clientId },
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
      transformResponse: (data: ArrayBuffer, headers) =>
        decodeBody(Buffer.from(data), String(headers['content-type']), mimeType),
    });
    return bytes.toString(encoding);
  }

  return {
    downloadClientCsv: (year, clientId) =>
      downloadFile(`/export/${year}.csv`, CSV_FORMAT, clientId),
    downloadAllClientsCsv: year => downloadFile(`/export/clients/${year}.csv`, CSV_FORMAT),
    downloadReport: (year, clientId) => downloadFile(`/export/${year}.pdf`, PDF_FORMAT, clientId),
  };
}
