import { type ReactElement, useMemo } from 'react';
import { CardList } from '../../components/CardList';
import type { Stay } from '../../domain/trip';
import { useToday } from '../../hooks/useToday';
import { useTraveler } from '../../hooks/useTraveler';
import { StayListHeader } from './StayListHeader';
import { StayRow } from './StayRow';
import { useConfirmationPlan } from './useConfirmationPlan';
import { useStayActions } from './useStayActions';
import { getStayKey, type StaySelection } from './useStaySelection';

interface StayListProps {
  stays: readonly Stay[];
  selection: StaySelection;
}

export function StayList({ stays, selection }: StayListProps): ReactElement {
  const { syncWorker } = useTraveler();
  const today = useToday();
  const { openEditor } = useStayActions();
  const { extensions } = useConfirmationPlan(stays);
  const items = useMemo(() => stays.map(stay => ({ id: getStayKey(stay), stay })), [stays]);

  return (
    <CardList
      items={items}
      header={<StayListHeader stays={stays} selection={selection} today={today} />}
      onRefresh={syncWorker.syncNow}
      renderRow={({ stay }) => (
        <StayRow
          stay={stay}
          extendedTrip={extensions.find(extension => extension.stays.includes(stay))?.trip}
          today={today}
          isSelected={selection.selectedStays.includes(stay)}
          onToggle={() => selection.toggleStay(stay)}
          onEdit={() => openEditor(stay)}
        />
      )}
    />
  );
}
