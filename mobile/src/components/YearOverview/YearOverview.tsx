import { type ReactElement, useMemo } from 'react';
import type { StateProgress, YearQuery } from '../../domain/stateProgress';
import type { StateCode } from '../../domain/states';
import { summarizeYear } from '../../domain/yearSummary';
import { List } from '../List';
import { SectionHeading } from '../SectionHeading';
import { ThresholdCard } from '../ThresholdCard';
import { MapCard } from './MapCard';
import { StateRow } from './StateRow';
import { UnloggedDaysLink } from './UnloggedDaysLink';

interface YearOverviewProps extends YearQuery {
  /** Words the text for a professional who reads a client's log. */
  isClientView?: boolean;
  /** Rendered instead of the overview when `year` has no state to list. */
  emptyState: ReactElement;
  /** Rendered above the counts, and never together with `emptyState`. */
  banner?: ReactElement;
  onPressState(state: StateCode): void;
  onPressUnloggedDays(): void;
}

function getCardLabel({ isHomeState, status }: StateProgress): string {
  if (isHomeState) {
    return 'home state';
  }
  return status === 'reached' ? 'threshold reached' : 'closest to threshold';
}

/** Renders sibling cards, which the parent Screen spaces. */
export function YearOverview({
  travelLog,
  year,
  today,
  detectedStays,
  isClientView = false,
  emptyState,
  banner,
  onPressState,
  onPressUnloggedDays,
}: YearOverviewProps): ReactElement {
  const summary = useMemo(
    () => summarizeYear({ travelLog, year, today, detectedStays }),
    [travelLog, year, today, detectedStays],
  );
  const { states, closestState, unloggedDayCount } = summary;
  if (states.length === 0) {
    return emptyState;
  }
  // Without a closest state, the home state is the only one listed.
  const cardProgress = closestState ?? states[0];

  return (
    <>
      {banner}
      <ThresholdCard
        label={getCardLabel(cardProgress)}
        progress={cardProgress}
        unloggedDayCount={unloggedDayCount}
        isClientView={isClientView}
        onPress={() => onPressState(cardProgress.state)}
      />
      <SectionHeading
        title="Days by state"
        trailing={<UnloggedDaysLink dayCount={unloggedDayCount} onPress={onPressUnloggedDays} />}
      />
      <List>
        {states.map(progress => (
          <StateRow
            key={progress.state}
            progress={progress}
            onPress={() => onPressState(progress.state)}
          />
        ))}
      </List>
      <MapCard summary={summary} onPressState={onPressState} />
    </>
  );
}
