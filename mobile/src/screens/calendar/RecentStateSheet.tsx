import { type ReactElement, useMemo } from 'react';
import { StateSheet } from '../../components/StateSheet';
import type { StateCode } from '../../domain/states';
import { listRecentStates } from '../../domain/tripHistory';
import type { Action } from '../../hooks/useAction';
import { useRecords } from '../../hooks/useTraveler';

interface RecentStateSheetProps {
  title: string;
  onSelect: Action<[state: StateCode]>;
  onClose(): void;
}

/** Lists every state, those of the traveler's latest trips first. */
export function RecentStateSheet(props: RecentStateSheetProps): ReactElement {
  const { trips } = useRecords();
  const recentStates = useMemo(() => listRecentStates(trips), [trips]);
  return <StateSheet value={null} priorityStates={recentStates} {...props} />;
}
