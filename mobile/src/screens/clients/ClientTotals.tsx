import type { ReactElement } from 'react';
import type { ClientSummary } from '../../api/types';
import { type Stat, StatRow } from '../../components/StatRow';
import { countClientsByStatus } from '../../domain/clientList';
import { useIsCompact } from '../../hooks/useIsCompact';
import { statusTones } from '../../theme';

const LISTED_STATUSES = ['reached', 'approaching', 'safe'] as const;

export function ClientTotals({ clients }: { clients: readonly ClientSummary[] }): ReactElement {
  const isCompact = useIsCompact();
  const counts = countClientsByStatus(clients);
  const stats: Stat[] = LISTED_STATUSES.map(status => ({
    label: status,
    value: String(counts[status]),
    tone: counts[status] > 0 ? statusTones[status] : 'neutral',
  }));
  if (counts.noTrips > 0) {
    stats.push({ label: 'no trips', value: String(counts.noTrips) });
  }
  return <StatRow stats={stats} isDense={counts.noTrips > 0 && !isCompact} />;
}
