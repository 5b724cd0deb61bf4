import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { listYears } from '../../domain/dateRange';
import type { Stay } from '../../domain/trip';

interface NoClientTripsProps {
  trips: readonly Stay[];
  year: number;
  onYearChange(year: number): void;
}

export function NoClientTrips({ trips, year, onYearChange }: NoClientTripsProps): ReactElement {
  const latestYear = listYears(trips).at(0);
  return latestYear === undefined ? (
    <EmptyState
      icon={Route}
      tone="neutral"
      title="No trips yet"
      message="Ask your client to add their trips or import a spreadsheet. Their days will appear here."
    />
  ) : (
    <EmptyState
      icon={Route}
      tone="neutral"
      title={`No trips in ${year}`}
      message={`Their latest trip is in ${latestYear}.`}
      action={{
        label: `Show ${latestYear}`,
        variant: 'tonal',
        onPress: () => onYearChange(latestYear),
      }}
    />
  );
}
