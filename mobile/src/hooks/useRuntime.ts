import { createContext } from 'react';
import { useStore } from 'zustand';
import type { AppRuntime } from '../runtime/appRuntime';
import type { AuthState } from '../runtime/authController';
import { useRequiredContext } from './useRequiredContext';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useAuthState(): AuthState {
  return useStore(useRuntime().auth.store);
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().deviceStore, state => state.isOnline);
}

export function usePendingLink(): string | null {
  return useStore(useRuntime().deviceStore, state => state.pendingLink);
}
