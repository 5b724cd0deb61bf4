import { createContext } from 'react';
import type { UserSession } from '../runtime/userSession';
import { useRequiredContext } from './useRequiredContext';

export const SessionContext = createContext<UserSession | null>(null);

export function useSession(): UserSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}
