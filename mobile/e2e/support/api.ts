import type { components } from '../../src/api/schema';

export type Schemas = components['schemas'];

interface ApiRequest {
  account?: { accessToken: string };
  body?: unknown;
  headers?: Record<string, string>;
}

export function getApiUrl(path: string) {
  return `${process.env.E2E_API_URL}${path}`;
}

/** Calls the server directly, and throws on an error status. */
export async function callApi<Result = null>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  { account, body, headers }: ApiRequest = {},
): Promise<Result> {
  const response = await fetch(getApiUrl(path), {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(account && { Authorization: `Bearer ${account.accessToken}` }),
      ...headers,
    },
    body: JSON.stringify(body),
  });
  const responseText = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${responseText}`);
  }
  return JSON.parse(responseText || 'null');
}
