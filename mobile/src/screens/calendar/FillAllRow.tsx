import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { type DateRange, sumDays } from '../../domain/dateRange';
import { STATE_NAMES } from '../../domain/states';
import { formatCount } from '../../domain/text';
import { useRecords } from '../../hooks/useTraveler';

interface FillAllRowProps {
  gaps: readonly DateRange[];
  onPress(): void;
}

export function FillAllRow({ gaps, onPress }: FillAllRowProps): ReactElement {
  const { homeState } = useRecords();
  return (
    <List>
      <ListRow
        icon={House}
        title={`Fill all gaps with ${homeState ? STATE_NAMES[homeState] : 'your home state'}`}
        description={`${formatCount(sumDays(gaps), 'day')} in ${formatCount(gaps.length, 'gap')}`}
        onPress={onPress}
      />
    </List>
  );
}
