import type { Schemas } from './types';

// A 401 concerns the sign-in, and 408 and 429 the moment. None of them judges the request itself.
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

export type ApiErrorBody = Pick<Schemas['ErrorResponse'], 'code' | 'message'> &
  Partial<Schemas['TripConflictResponse']>;

/** A failed request. `message` is text for the user. */
export class ApiError extends Error {
  /** null when no response arrived. */
  readonly status: number | null;
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly currentTrip?: Schemas['TripResponse'];

  constructor(status: number | null, body: ApiErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.currentTrip = body.currentTrip;
  }
}

/** The error for a timeout, a network failure, or a response that is not from the Stayline API. */
export function createUnreachableError(status: number | null = null): ApiError {
  return new ApiError(status, {
    code: 'unreachable',
    message: "Can't reach Stayline. Check your connection and try again.",
  });
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the server refused the request, so that sending it again would not help. */
export function isRejection(error: unknown): error is ApiError {
  const status = error instanceof ApiError ? error.status : null;
  return (
    status !== null && status >= 400 && status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(status)
  );
}
