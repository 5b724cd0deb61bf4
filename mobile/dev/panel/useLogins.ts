import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type DevLogin, fetchLogins } from './devApi';

const RETRY_DELAY_MS = 1000;

/** Retries without limit, because the preview can load before the server has started. */
export function useLogins(): UseQueryResult<DevLogin[]> {
  return useQuery({
    queryKey: ['logins'],
    queryFn: fetchLogins,
    retry: true,
    retryDelay: RETRY_DELAY_MS,
  });
}
