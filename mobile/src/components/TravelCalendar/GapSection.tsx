import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { type CalendarDate, compareDates, getYear } from '../../domain/calendarDate';
import { filterByYear } from '../../domain/dayCounts';
import { type Gap, getLogCoverage } from '../../domain/gaps';
import type { TravelLog } from '../../domain/travelLog';
import type { Stay } from '../../domain/trip';
import { Badge } from '../Badge';
import { List } from '../List';
import { ListRow } from '../ListRow';
import { SectionHeading } from '../SectionHeading';
import { Text } from '../Text';
import { ExpandableList } from './ExpandableList';
import { DetectedStayRow, GapRow } from './RangeRows';

interface GapSectionProps {
  travelLog: TravelLog;
  detectedStays: readonly Stay[];
  gaps: readonly Gap[];
  year: number;
  today: CalendarDate;
  onFillGap?(gap: Gap): void;
  onAddStay?(stay: Stay): void;
  /** Shown between the heading and the list. */
  children?: ReactNode;
}

/** Lists the year's gaps and detected stays, newest first. A future year has none. */
export function GapSection({
  travelLog,
  detectedStays,
  gaps,
  year,
  today,
  onFillGap,
  onAddStay,
  children,
}: GapSectionProps): ReactElement | null {
  const { elapsedDayCount, unloggedDayCount } = useMemo(
    () => getLogCoverage(travelLog, year, today),
    [travelLog, year, today],
  );
  if (elapsedDayCount === 0) {
    return null;
  }

  const coverageText = `${elapsedDayCount - unloggedDayCount} of ${elapsedDayCount} logged`;
  const rows = [...gaps, ...filterByYear(detectedStays, year)]
    .sort((first, second) => compareDates(second.endDate, first.endDate))
    .map(item =>
      'state' in item ? (
        <DetectedStayRow
          key={`${item.startDate}:${item.state}`}
          stay={item}
          today={today}
          onAdd={onAddStay}
        />
      ) : (
        <GapRow key={item.startDate} gap={item} today={today} onFill={onFillGap} />
      ),
    );

  return (
    <>
      <SectionHeading
        title="Days not logged"
        trailing={<Text variant="caption">{coverageText}</Text>}
      />
      {children}
      {rows.length > 0 ? (
        <ExpandableList key={year} rows={rows} />
      ) : (
        <List>
          <ListRow
            leading={<Badge content={CalendarCheck} tone="success" />}
            title="Every day is logged"
            description={
              year === getYear(today) ? `No gaps in ${year} so far.` : `No gaps in ${year}.`
            }
          />
        </List>
      )}
    </>
  );
}
