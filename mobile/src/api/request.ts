import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';
import { ApiError, type ApiErrorBody, createUnreachableError } from './apiError';

const REQUEST_TIMEOUT_MS = 20_000;
const EMPTY_BODY_STATUSES = [202, 204];

/** Resolves to the response body, or rejects with an ApiError. */
export type SendRequest = <Body>(config: AxiosRequestConfig) => Promise<Body>;

function convertError(error: unknown): unknown {
  if (!isAxiosError<ApiErrorBody | undefined>(error)) {
    return error;
  }
  const { status = null, data } = error.response ?? {};
  return typeof data?.code === 'string'
    ? new ApiError(status, data)
    : createUnreachableError(status);
}

/** A proxy's page and a truncated body can arrive with status 200. Neither confirms a write. */
function isApiResponse({ status, data }: AxiosResponse): boolean {
  return EMPTY_BODY_STATUSES.includes(status) || (typeof data === 'object' && data !== null);
}

export function createRequestSender(apiUrl: string): SendRequest {
  const httpClient = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  return async config => {
    const response = await httpClient.request(config).catch(error => {
      throw convertError(error);
    });
    if (!isApiResponse(response)) {
      throw createUnreachableError(response.status);
    }
    return response.data;
  };
}
