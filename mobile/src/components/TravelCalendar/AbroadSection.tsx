import type { ReactElement } from 'react';
import { type CalendarDate, compareDates } from '../../domain/calendarDate';
import { countDistinctDays, getYearRange } from '../../domain/dateRange';
import { filterByYear } from '../../domain/dayCounts';
import { formatCount } from '../../domain/text';
import type { AbroadPeriod } from '../../domain/travelLog';
import type { Action } from '../../hooks/useAction';
import { SectionHeading } from '../SectionHeading';
import { Text } from '../Text';
import { ExpandableList } from './ExpandableList';
import { AbroadRow } from './RangeRows';

interface AbroadSectionProps {
  abroadPeriods: readonly AbroadPeriod[];
  year: number;
  today: CalendarDate;
  onRemove?: Action<[period: AbroadPeriod]>;
}

/** Lists the year's periods abroad, newest first. Renders nothing when there is none. */
export function AbroadSection({
  abroadPeriods,
  year,
  today,
  onRemove,
}: AbroadSectionProps): ReactElement | null {
  const rows = filterByYear(abroadPeriods, year)
    .sort((first, second) => compareDates(second.startDate, first.startDate))
    .map(period => <AbroadRow key={period.id} period={period} today={today} onRemove={onRemove} />);
  if (rows.length === 0) {
    return null;
  }

  const dayCount = countDistinctDays(abroadPeriods, getYearRange(year));
  return (
    <>
      <SectionHeading
        title="Days abroad"
        trailing={<Text variant="caption">{`${formatCount(dayCount, 'day')} in ${year}`}</Text>}
      />
      <ExpandableList key={year} rows={rows} />
    </>
  );
}
