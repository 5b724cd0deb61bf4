import { ApiError } from '../api/apiError';
import { StorageError } from './jsonStorage';

/** Returns the text that tells the user about `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) {
    return error.message;
  }
  return error instanceof StorageError
    ? "That wasn't saved on this phone. Free up some space and try again."
    : "That didn't work. Please try again.";
}
