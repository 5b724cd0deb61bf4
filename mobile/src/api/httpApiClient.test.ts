import { Buffer } from 'node:buffer';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { buildTrip } from '../../test/builders';
import { isRejection } from './apiError';
import { createHttpApiClient } from './httpApiClient';

// The app bundles the npm package, which Node's built-in module of the same name would hide.
jest.mock('buffer', () => jest.requireActual('buffer/'));

const JSON_TYPE = 'application/json';
const HTML_PAGE = '<html>Down for maintenance</html>';

let server: Server;
let client;
let api;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  client = createHttpApiClient(`http://127.0.0.1:${server.address().port}`);
  api = client.createAuthorizedApi(sendRequest => sendRequest('access-token'));
});

afterEach(() => {
  jest.useRealTimers();
  server.close();
  server.closeAllConnections();
});

/** Answers the next request, and resolves to it. */
async function sendResponse(
  status: number,
  contentType: string,
  body: string | Buffer,
  delayMs = 0,
) {
  const [request, response] = await once(server, 'request');
  if (delayMs > 0) {
    jest.advanceTimersByTime(delayMs);
  }
  response.writeHead(status, { 'Content-Type': contentType }).end(body);
  return request;
}

function catchCreateError() {
  return api.trips.createTrip(buildTrip()).catch(error => error);
}

describe('requests', () => {
  test('carry the access token and their query', async () => {
    const request = sendResponse(200, JSON_TYPE, '{}');

    await api.trips.deleteTrip('trip-1', 0);

    const { method, url, headers } = await request;
    expect(`${method} ${url}`).toBe('DELETE /trips/trip-1?baseRevision=0');
    expect(headers.authorization).toBe('Bearer access-token');
  });

  test.each([202, 204])('succeed with status %d and no body', async status => {
    sendResponse(status, JSON_TYPE, '');

    await expect(client.auth.signOut({ refreshToken: 'refresh-token' })).resolves.toBeFalsy();
  });
});

describe('errors', () => {
  test.each([
    [422, { code: 'invalid_fields', message: 'Check the trip.', fields: { city: 'Too long.' } }],
    [409, { code: 'trip_conflict', message: 'Choose a version.', currentTrip: { id: 'trip-1' } }],
  ])('keep the body of status %d', async (status, body) => {
    sendResponse(status, JSON_TYPE, JSON.stringify(body));

    const error = await catchCreateError();

    expect(error).toMatchObject({ status, ...body });
    expect(isRejection(error)).toBe(true);
  });

  test.each([401, 408, 429, 500, 503])('are transient for status %d', async status => {
    sendResponse(status, JSON_TYPE, JSON.stringify({ code: 'failure', message: 'Try again.' }));

    const error = await catchCreateError();

    expect(error.status).toBe(status);
    expect(isRejection(error)).toBe(false);
  });

  test.each<[string, () => unknown]>([
    ["a proxy's error page", () => sendResponse(502, 'text/html', HTML_PAGE)],
    ['a page with status 200', () => sendResponse(200, 'text/html', HTML_PAGE)],
    ['a truncated body', () => sendResponse(201, JSON_TYPE, '{"id": "tr')],
    ['an empty body', () => sendResponse(200, JSON_TYPE, '')],
    ['a dropped connection', () => server.once('request', request => request.socket.destroy())],
  ])('are transient and readable for %s', async (_name, prepareServer) => {
    prepareServer();

    const error = await catchCreateError();

    expect(error.message).toBe("Can't reach Stayline. Check your connection and try again.");
    expect(isRejection(error)).toBe(false);
  });

  test('include a timeout after 20 seconds', async () => {
    jest.useFakeTimers();
    sendResponse(200, JSON_TYPE, '{}', 20_000);

    expect(await catchCreateError()).toMatchObject({ status: null, code: 'unreachable' });
  });
});

describe('downloads', () => {
  test('keep every byte of a PDF', async () => {
    const bytes = Buffer.from(Array.from({ length: 256 }, (_, index) => index));
    sendResponse(200, 'application/pdf', bytes);

    expect(await api.exports.downloadReport(2026)).toBe(bytes.toString('base64'));
  });

  test("keep a CSV's byte order mark, accents and line endings", async () => {
    const csvText = '\uFEFF"city"\r\n"Cañon City 😀"\r\n';
    const request = sendResponse(200, 'text/csv; charset=utf-8', csvText);

    expect(await api.exports.downloadClientCsv(2026, 'client-1')).toBe(csvText);
    expect((await request).url).toBe('/export/2026.csv?clientId=client-1');
  });

  test("report the server's error body", async () => {
    const body = { code: 'client_not_found', message: 'This client no longer shares with you.' };
    sendResponse(404, `${JSON_TYPE}; charset=utf-8`, JSON.stringify(body));

    await expect(api.exports.downloadReport(2026, 'client-1')).rejects.toMatchObject(body);
  });

  test('refuse a page that arrives in place of the file', async () => {
    sendResponse(200, 'text/html', HTML_PAGE);

    await expect(api.exports.downloadReport(2026)).rejects.toMatchObject({ code: 'unreachable' });
  });

  test("outlast the server's 120-second render limit", async () => {
    jest.useFakeTimers();
    sendResponse(200, 'application/pdf', '%PDF', 150_000);

    expect(await api.exports.downloadReport(2026)).toBe(btoa('%PDF'));
  });
});
