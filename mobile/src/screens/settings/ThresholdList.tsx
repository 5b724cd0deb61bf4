import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { DEFAULT_THRESHOLD_DAYS, getThresholdDays } from '../../domain/settings';
import { STATE_NAMES, type StateCode } from '../../domain/states';
import { formatCount } from '../../domain/text';
import { useRecords } from '../../hooks/useTraveler';

interface ThresholdListProps {
  label: string;
  states: readonly StateCode[];
  onSelect(state: StateCode): void;
}

export function ThresholdList({
  label,
  states,
  onSelect,
}: ThresholdListProps): ReactElement | null {
  const { thresholds } = useRecords();
  if (states.length === 0) {
    return null;
  }
  return (
    <Section label={label}>
      <List>
        {states.map(state => {
          const thresholdDays = getThresholdDays(thresholds, state);
          const isCustomized = thresholdDays !== DEFAULT_THRESHOLD_DAYS;
          return (
            <ListRow
              key={state}
              leading={<Badge content={state} tone={isCustomized ? 'info' : 'neutral'} />}
              title={STATE_NAMES[state]}
              description={isCustomized ? 'Changed' : undefined}
              value={formatCount(thresholdDays, 'day')}
              onPress={() => onSelect(state)}
            />
          );
        })}
      </List>
    </Section>
  );
}
