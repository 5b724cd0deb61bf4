import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Reloads a query whenever its screen gains focus, unless a request is already in progress. */
export function useRefetchOnFocus(refetch: UseQueryResult['refetch']): void {
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
}
