import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { getYear } from '../../domain/calendarDate';
import { ABROAD_LABEL } from '../../domain/calendarText';
import { forecastFill, listFillSuggestions, type SuggestionReason } from '../../domain/gapFill';
import type { Gap } from '../../domain/gaps';
import { STATUS_LABELS } from '../../domain/residencyStatus';
import { STATE_NAMES } from '../../domain/states';
import { useRecords } from '../../hooks/useTraveler';
import { statusTones } from '../../theme';
import { useCalendarActions } from './useCalendarActions';

const REASON_LABELS: Record<SuggestionReason, string> = {
  before: 'Previous trip',
  after: 'Next trip',
  home: 'Home',
};

interface FillOptionsProps {
  gap: Gap;
  onChooseState(): void;
  onFilled(): void;
}

export function FillOptions({ gap, onChooseState, onFilled }: FillOptionsProps): ReactElement {
  const records = useRecords();
  const { fillRanges, addAbroadPeriod } = useCalendarActions(onFilled);
  const suggestions = listFillSuggestions(gap, records.homeState);
  return (
    <List>
      {suggestions.map(({ state, reasons }) => {
        const { dayCount, status } = forecastFill(records, [gap], state, getYear(gap.startDate));
        return (
          <ListRow
            key={state}
            leading={<Badge content={state} tone={statusTones[status]} />}
            title={STATE_NAMES[state]}
            description={reasons.map(reason => REASON_LABELS[reason]).join(' · ')}
            caption={`New total ${dayCount} · ${STATUS_LABELS[status]}`}
            onPress={() => fillRanges([gap], state)}
          />
        );
      })}
      <ListRow
        leading={<Badge content={Search} tone="neutral" />}
        title={suggestions.length > 0 ? 'Another state' : 'Choose a state'}
        onPress={onChooseState}
      />
      <ListRow
        leading={<Badge content={Globe} tone="neutral" />}
        title={ABROAD_LABEL}
        description="Counts for no state"
        onPress={() => addAbroadPeriod(gap)}
      />
    </List>
  );
}
