import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ListCell } from '../../components/List';
import { useScrollProps } from '../../components/Screen';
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
  const scrollProps = useScrollProps(useTraveler().syncWorker.syncNow);
  const today = useToday();
  const { openEditor } = useStayActions();
  const { extensions } = useConfirmationPlan(stays);

  return (
    <FlashList
      {...scrollProps}
      data={stays}
      keyExtractor={getStayKey}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<StayListHeader stays={stays} selection={selection} today={today} />}
      renderItem={({ item: stay, index }) => (
        <ListCell isFirst={index === 0} isLast={index === stays.length - 1}>
          <StayRow
            stay={stay}
            extendedTrip={extensions.find(extension => extension.stays.includes(stay))?.trip}
            today={today}
            isSelected={selection.selectedStays.includes(stay)}
            onToggle={() => selection.toggleStay(stay)}
            onEdit={() => openEditor(stay)}
          />
        </ListCell>
      )}
    />
  );
}
