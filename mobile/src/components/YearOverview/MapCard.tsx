import type { ReactElement } from 'react';
import type { StateCode } from '../../domain/states';
import { formatCount } from '../../domain/text';
import type { YearSummary } from '../../domain/yearSummary';
import { Card } from '../Card';
import { Text } from '../Text';
import { TileMap } from '../TileMap';

interface MapCardProps {
  summary: YearSummary;
  onPressState(state: StateCode): void;
}

export function MapCard({ summary, onPressState }: MapCardProps): ReactElement | null {
  const { states, plannedDayCount, abroadDayCount } = summary;
  const statuses = new Map(
    states.filter(({ dayCount }) => dayCount > 0).map(({ state, status }) => [state, status]),
  );
  if (statuses.size === 0) {
    return null;
  }
  const totals = [
    formatCount(statuses.size, 'state'),
    plannedDayCount > 0 && `${formatCount(plannedDayCount, 'day')} planned`,
    abroadDayCount > 0 && `${formatCount(abroadDayCount, 'day')} abroad`,
  ];
  return (
    <Card>
      <TileMap statuses={statuses} onPressState={onPressState} />
      <Text variant="caption" align="center">
        {totals.filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}
