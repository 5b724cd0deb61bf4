import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import { ApiError, type ApiErrorBody, createUnreachableError } from './apiError';

const REQUEST_TIMEOUT_MS = 20_000;

/** Resolves to the response body, or rejects with an ApiError. */
export type SendRequest = <Body>(config: AxiosRequestConfig) => Promise<Body>;

function convertError(error: unknown): unknown {
  if (!isAxiosError<ApiErrorBody | undefined>(error)) {
    return error;
  }
  const { status = null, data } = error.response ?? {};
  return data?.code ? new ApiError(status, data) : createUnreachableError(status);
}

export function createRequestSender(apiUrl: string): SendRequest {
  const httpClient = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  return async config => {
    try {
      return (await httpClient.request(config)).data;
    } catch (error) {
      throw convertError(error);
    }
  };
}
